import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { AddressForm } from "../../components/addresses/AddressForm";
import { Gone, Loaded } from "../../components/messages/Loaded";
import { useFirstLoaded } from "../../hooks/useFirstLoaded";
import type { ScreenProps } from "../../screenParams";
import { addressesQuery } from "../../services/market/addresses";

export function AddressEdit({ route }: ScreenProps<"AddressEdit">): ReactNode {
  return (
    <Loaded query={useFirstLoaded(useQuery(addressesQuery))}>
      {(addresses) => {
        const address = addresses.find(({ id }) => id === route.params.id);
        if (!address) return <Gone />;
        return <AddressForm address={address} />;
      }}
    </Loaded>
  );
}
