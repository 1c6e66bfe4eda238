import Open from "@material-design-icons/svg/filled/open_in_new.svg";
import { formatPhone } from "@local-courses/core/rules/typedDigits";
import { addressInputSchema, type Address } from "@local-courses/core/schemas/address";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServerForm } from "../../hooks/useServerForm";
import { openInBrowser } from "../../services/browser";
import { saveAddress } from "../../services/market/addresses";
import { marketInfoQuery } from "../../services/market/products";
import { Button } from "../controls/Button";
import { CheckField } from "../forms/CheckField";
import { FormField } from "../forms/FormField";
import { RowGroup } from "../layout/RowGroup";
import { ScrollPage } from "../layout/ScrollPage";
import { ContactFields } from "./ContactFields";

const BLANK = { recipient: "", phone: "", postcode: "", line1: "", line2: "", isDefault: false };

interface Props {
  address?: Address;
  onSaved?(address: Address): void;
}

export function AddressForm({ address, onSaved }: Props): ReactNode {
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
