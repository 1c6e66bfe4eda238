import type { Product } from "@local-courses/core/schemas/product";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSaleClock } from "../../hooks/useSaleClock";
import { joinFacts, won } from "../../translations/formats";
import { Card } from "../layout/Card";
import { Row } from "../layout/Row";
import { saleState } from "../market/SaleBadge";

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useSaleClock([product.saleDeadline]);
  const { id, name, price, stock, active } = product;
  const state = active ? saleState(t, product, now).label : t("shop.hidden");
  return (
    <Card>
      <Row
        label={name}
        detail={joinFacts(won(t, price), t("market.left", { stock }), state)}
        onPress={() => navigate("AdminProductEdit", { id })}
      />
    </Card>
  );
}
