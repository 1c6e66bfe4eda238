import Plus from "@material-design-icons/svg/filled/add.svg";
import type { Address } from "@local-courses/core/schemas/address";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCartStore } from "../../stores/cart";
import { Button } from "../controls/Button";
import { RadioGroup } from "../controls/RadioGroup";
import { contactText, placeText } from "./addressText";

interface Props {
  addresses: Address[];
  chosen: Address | undefined;
}

export function AddressChoice({ addresses, chosen }: Props): ReactNode {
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
