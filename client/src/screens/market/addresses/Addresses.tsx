import type { Address } from "@local-courses/core/schemas/address";
import Plus from "@material-design-icons/svg/filled/add.svg";
import Place from "@material-design-icons/svg/filled/place.svg";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Card } from "../../../components/layout/Card";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { EmptyState } from "../../../components/messages/EmptyState";
import { Loaded } from "../../../components/messages/Loaded";
import { AppText } from "../../../components/text/AppText";
import { Badge } from "../../../components/text/Badge";
import { useWrite } from "../../../hooks/useWrite";
import { addressesQuery, deleteAddress } from "../../../services/market/addresses";
import { contactText, placeText } from "./addressText";

function AddressCard({ address }: { address: Address }): ReactNode {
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

export function Addresses(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const add = (): void => navigation.navigate("AddressNew");
  return (
    <Loaded query={useQuery(addressesQuery)}>
      {(addresses) => (
        <ScrollPage footer={<Button icon={Plus} label={t("addresses.add")} onPress={add} />}>
          {addresses.length === 0 && <EmptyState icon={Place} title={t("addresses.empty")} />}
          {addresses.map((address) => (
            <AddressCard key={address.id} address={address} />
          ))}
        </ScrollPage>
      )}
    </Loaded>
  );
}
