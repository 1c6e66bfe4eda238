import Plus from "@material-design-icons/svg/filled/add.svg";
import Place from "@material-design-icons/svg/filled/place.svg";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressCard } from "../../components/addresses/AddressCard";
import { Button } from "../../components/controls/Button";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded } from "../../components/messages/Loaded";
import type { ScreenProps } from "../../screenParams";
import { addressesQuery } from "../../services/market/addresses";

export function Addresses({ navigation }: ScreenProps<"Addresses">): ReactNode {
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
