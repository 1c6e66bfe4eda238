import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CartAction } from "../../components/cart/CartAction";
import { CartDates } from "../../components/cart/CartDates";
import { CartLineCard } from "../../components/cart/CartLineCard";
import { EmptyCart } from "../../components/cart/EmptyCart";
import { MethodChoice } from "../../components/cart/MethodChoice";
import { PriceSummary } from "../../components/cart/PriceSummary";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { useCart } from "../../hooks/useCart";
import type { ScreenProps } from "../../screenParams";
import { won } from "../../translations/formats";

export function Cart({ navigation }: ScreenProps<"Cart">): ReactNode {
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
