import { formatPhone } from "@local-courses/core/rules/typedDigits";
import { addressInputSchema, type Address } from "@local-courses/core/schemas/address";
import Open from "@material-design-icons/svg/filled/open_in_new.svg";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { CheckField } from "../../../components/forms/ChoiceField";
import { FormField } from "../../../components/forms/FormField";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Gone, Loaded } from "../../../components/messages/Loaded";
import { useFirstLoaded } from "../../../hooks/useFirstLoaded";
import { useServerForm } from "../../../hooks/useServerForm";
import { openInBrowser } from "../../../services/browser";
import { addressesQuery, saveAddress } from "../../../services/market/addresses";
import { marketInfoQuery } from "../../../services/market/products";
import { useCartStore } from "../../../stores/cart";
import { ContactFields } from "./ContactFields";

const BLANK = { recipient: "", phone: "", postcode: "", line1: "", line2: "", isDefault: false };

interface Props {
  address?: Address;
  onSaved?(address: Address): void;
}

function AddressForm({ address, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const searchUrl = useQuery(marketInfoQuery).data?.postcodeSearchUrl;
  const { control, submit } = useServerForm({
    schema: addressInputSchema,
    defaults: address ? { ...address, phone: formatPhone(address.phone) } : BLANK,
    save: (input) => saveAddress(input, address?.id),
    onSaved,
  });
  return (
    <ScrollPage footer={<Button label={t("common.save")} {...submit} />}>
      <ContactFields control={control} />
      <FormField
        control={control}
        name="postcode"
        label={t("addresses.postcode")}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      {searchUrl && (
        <Button
          kind="outlined"
          label={t("addresses.search")}
          endIcon={Open}
          onPress={() => openInBrowser(searchUrl)}
        />
      )}
      <FormField
        control={control}
        name="line1"
        label={t("addresses.line1")}
        autoComplete="address-line1"
      />
      <FormField
        control={control}
        name="line2"
        label={t("addresses.line2")}
        autoComplete="address-line2"
      />
      {!address?.isDefault && (
        <RowGroup>
          <CheckField control={control} name="isDefault" label={t("addresses.makeDefault")} />
        </RowGroup>
      )}
    </ScrollPage>
  );
}

export function AddressNew({
  route,
}: StaticScreenProps<{ from: "checkout" } | undefined>): ReactNode {
  const navigation = useNavigation();
  return (
    <AddressForm
      onSaved={({ id }) => {
        if (route.params?.from === "checkout") useCartStore.setState({ addressId: id });
        navigation.goBack();
      }}
    />
  );
}

export function AddressEdit({ route }: StaticScreenProps<{ id: string }>): ReactNode {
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
