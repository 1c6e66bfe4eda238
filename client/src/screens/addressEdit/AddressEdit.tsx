import Place from "@material-design-icons/svg/filled/place.svg";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressForm } from "../../components/addresses/AddressForm";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded } from "../../components/messages/Loaded";
import { useFirstLoaded } from "../../hooks/useFirstLoaded";
import type { ScreenProps } from "../../screenParams";
import { addressesQuery } from "../../services/market/addresses";

export function AddressEdit({ route, navigation }: ScreenProps<"AddressEdit">): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useFirstLoaded(useQuery(addressesQuery))}>
      {(addresses) => {
        const address = addresses.find(({ id }) => id === route.params.id);
        if (!address) return <EmptyState icon={Place} title={t("problems.notFound")} />;
        return <AddressForm address={address} onSaved={() => navigation.goBack()} />;
      }}
    </Loaded>
  );
}
