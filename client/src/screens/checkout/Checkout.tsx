import Science from "@material-design-icons/svg/filled/science.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressChoice } from "../../components/addresses/AddressChoice";
import { ContactFields } from "../../components/addresses/ContactFields";
import { CartAction } from "../../components/cart/CartAction";
import { CartDates } from "../../components/cart/CartDates";
import { priceChange } from "../../components/cart/CartLineCard";
import { EmptyCart } from "../../components/cart/EmptyCart";
import { MethodChoice } from "../../components/cart/MethodChoice";
import { PriceSummary } from "../../components/cart/PriceSummary";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import type { PricedCart } from "../../hooks/useCart";
import { useCheckout } from "../../hooks/useCheckout";
import { won } from "../../translations/formats";

export function Checkout(): ReactNode {
  const { t } = useTranslation();
  const { cart: query, addresses, address, control, submit } = useCheckout();

  function page(cart: PricedCart): ReactNode {
    const { method, market, price, lines } = cart;
    const needsAddress = method === "delivery" && !address;
    const addressObstacle = needsAddress ? t("checkout.addressNeeded") : undefined;
    const obstacle = market.payments === "off" ? t("problems.paymentsOff") : addressObstacle;
    const label = t("checkout.pay", { total: won(t, price.total) });
    const items = lines.map((line) => {
      const { id, name, price: each } = line.product;
      return { productId: id, name, price: each, qty: line.qty, note: priceChange(t, line) };
    });
    return (
      <ScrollPage footer={<CartAction cart={cart} obstacle={obstacle} label={label} {...submit} />}>
        <MethodChoice cart={cart} />
        {method === "delivery" && (
          <Loaded query={addresses}>
            {(all) => <AddressChoice addresses={all} chosen={address} />}
          </Loaded>
        )}
        {!needsAddress && <ContactFields control={control} />}
        <PriceSummary price={price} items={items} />
        <CartDates cart={cart} />
        {market.payments === "test" && <Notice icon={Science} text={t("orders.testNotice")} />}
      </ScrollPage>
    );
  }

  return <Loaded query={query}>{(cart) => (cart ? page(cart) : <EmptyCart />)}</Loaded>;
}
