import type { Order } from "@local-courses/core/schemas/order";
import { dateTime, joinFacts, shortDate, won } from "@local-courses/core/wording/formats";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Card } from "../../../components/layout/Card";
import { AppText } from "../../../components/text/AppText";
import { orderNumber } from "../../../translations/orderWording";
import { placeText } from "../addresses/addressText";
import { OrderBadges } from "./OrderBadges";
import { buyerText, isStillComing } from "./orderText";

/** Staff also see who gets the order and where, which is all that packing needs. */
export function OrderCard({ order, staff }: { order: Order; staff?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, items, method, addressSnapshot } = order;
  const day = isStillComing(order) && shortDate(t, order.deliveryDate);
  return (
    <Card>
      <Pressable
        role="button"
        className="gap-1 rounded-md p-3 active:bg-pressed"
        onPress={() => navigate(staff ? "AdminOrder" : "OrderResult", { id })}
      >
        <OrderBadges order={order} />
        {items.map(({ productId, name, qty }) => (
          <AppText key={productId} size={18} bold>
            {name} × {qty}
          </AppText>
        ))}
        <AppText>{joinFacts(won(t, order.total), t(`cart.methods.${method}`), day)}</AppText>
        {staff && <AppText>{buyerText(order) ?? t("orders.buyerLeft")}</AppText>}
        {staff && addressSnapshot && <AppText>{placeText(addressSnapshot)}</AppText>}
        <AppText size={14} tone="inkSoft">
          {joinFacts(orderNumber(id), dateTime(t, order.createdAt))}
        </AppText>
      </Pressable>
    </Card>
  );
}
