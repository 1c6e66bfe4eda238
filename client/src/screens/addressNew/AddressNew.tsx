import type { ReactNode } from "react";
import { AddressForm } from "../../components/addresses/AddressForm";
import type { ScreenProps } from "../../screenParams";
import { useCartStore } from "../../stores/cart";

export function AddressNew({ route, navigation }: ScreenProps<"AddressNew">): ReactNode {
  return (
    <AddressForm
      onSaved={({ id }) => {
        if (route.params?.from === "checkout") useCartStore.setState({ addressId: id });
        navigation.goBack();
      }}
    />
  );
}
