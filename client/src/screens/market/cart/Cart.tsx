import { won } from "@local-courses/core/wording/formats";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Loaded } from "../../../components/messages/Loaded";
import { CartAction } from "./CartAction";
import { CartDates } from "./CartDates";
import { CartLineCard } from "./CartLineCard";
import { EmptyCart } from "./EmptyCart";
import { MethodChoice } from "./MethodChoice";
import { PriceSummary } from "./PriceSummary";
import { useCart } from "./useCart";

export function Cart(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Loaded query={useCart()}>
      {(cart) => {
        if (!cart) return <EmptyCart />;
        const label = t("cart.toCheckout", { total: won(t, cart.price.total) });
        const open = (): void => navigation.navigate("Checkout");
        return (
          <ScrollPage footer={<CartAction cart={cart} label={label} onPress={open} />}>
            <View className="gap-3">
              {cart.lines.map((line) => (
                <CartLineCard key={line.product.id} line={line} now={cart.now} />
              ))}
            </View>
            <MethodChoice cart={cart} />
            <PriceSummary price={cart.price} />
            <CartDates cart={cart} />
          </ScrollPage>
        );
      }}
    </Loaded>
  );
}
