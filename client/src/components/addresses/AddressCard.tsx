import type { Address } from "@local-courses/core/schemas/address";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWrite } from "../../hooks/useWrite";
import { deleteAddress } from "../../services/market/addresses";
import { Button } from "../controls/Button";
import { Card } from "../layout/Card";
import { AppText } from "../text/AppText";
import { Badge } from "../text/Badge";
import { contactText, placeText } from "./addressText";

export function AddressCard({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const place = placeText(address);
  const remove = useWrite(() => deleteAddress(address.id), {
    title: t("addresses.deleteQuestion"),
    body: place,
    action: t("common.delete"),
  });

  return (
    <Card className="items-start gap-1 p-3">
      {address.isDefault && <Badge label={t("addresses.default")} />}
      <AppText size={18} bold>
        {place}
      </AppText>
      <AppText tone="inkSoft">{contactText(address)}</AppText>
      <View className="flex-row flex-wrap gap-2 self-end">
        <Button
          kind="onCard"
          label={t("common.delete")}
          aria-label={`${t("common.delete")}: ${place}`}
          {...remove}
        />
        <Button
          kind="onCard"
          label={t("common.edit")}
          aria-label={`${t("common.edit")}: ${place}`}
          onPress={() => navigate("AddressEdit", { id: address.id })}
        />
      </View>
    </Card>
  );
}
