import type { Address } from "@local-courses/core/schemas/address";
import { dateTime, shortDate, won } from "@local-courses/core/wording/formats";
import Plus from "@material-design-icons/svg/filled/add.svg";
import Science from "@material-design-icons/svg/filled/science.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { OperatorLinks } from "../../../components/controls/OperatorLinks";
import { RadioGroup } from "../../../components/controls/RadioGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Loaded } from "../../../components/messages/Loaded";
import { Notice } from "../../../components/messages/Notice";
import { useCartStore } from "../../../stores/cart";
import { contactText, placeText } from "../addresses/addressText";
import { ContactFields } from "../addresses/ContactFields";
import { CartAction } from "../cart/CartAction";
import { CartDates } from "../cart/CartDates";
import { priceChange } from "../cart/CartLineCard";
import { EmptyCart } from "../cart/EmptyCart";
import { MethodChoice } from "../cart/MethodChoice";
import { PriceSummary } from "../cart/PriceSummary";
import type { PricedCart } from "../cart/useCart";
import { useCheckout } from "./useCheckout";

interface Props {
  addresses: Address[];
  chosen: Address | undefined;
}

function AddressChoice({ addresses, chosen }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View className="gap-2">
      <RadioGroup
        title={t("checkout.address")}
        choices={addresses.map((address) => ({
          value: address.id,
          label: placeText(address),
          detail: contactText(address),
        }))}
        value={chosen?.id}
        onChange={(addressId) => useCartStore.setState({ addressId })}
      />
      <Button
        kind={chosen ? "outlined" : "main"}
        icon={Plus}
        label={t("addresses.add")}
        onPress={() => navigate("AddressNew", { from: "checkout" })}
      />
    </View>
  );
}

export function Checkout(): ReactNode {
  const { t } = useTranslation();
  const { cart: query, addresses, address, changedTerms, control, submit } = useCheckout();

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
    const values = {
      date: shortDate(t, cart.deliveryDate),
      until: dateTime(t, cart.cancelUntil),
      fee: won(t, price.shippingFee),
    };
    const changes = changedTerms.map((term) => t(`checkout.terms.${term}`, values)).join(", ");
    const footer = (
      <View aria-live="polite" className="gap-2">
        {changes !== "" && <Notice icon={Warning} text={t("checkout.changed", { changes })} />}
        <CartAction cart={cart} obstacle={obstacle} label={label} {...submit} />
      </View>
    );
    return (
      <ScrollPage footer={footer}>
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
        <OperatorLinks pages={["seller", "refundPolicy", "terms", "privacyNotice"]} />
      </ScrollPage>
    );
  }

  return <Loaded query={query}>{(cart) => (cart ? page(cart) : <EmptyCart />)}</Loaded>;
}
