import { PRICE } from "@local-courses/core/rules/marketLimits";
import type { Product } from "@local-courses/core/schemas/product";
import { dateTime, shortDate, won } from "@local-courses/core/wording/formats";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { type StaticScreenProps } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useController, type FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { CheckField } from "../../components/forms/ChoiceField";
import { FieldMistake, FormField } from "../../components/forms/FormField";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import { AppText } from "../../components/text/AppText";
import { useFirstLoaded } from "../../hooks/useFirstLoaded";
import { productQuery } from "../../services/market/products";
import { uploadChosenImage } from "../../services/market/staffMarket";
import { showProblem } from "../../services/problemText";
import { DateField } from "./DateField";
import { ImagesField } from "./ImagesField";
import { useProductForm } from "./useProductForm";

/** What someone else saved in the fields that were also changed here. */
function Clashes({ fields, stored }: { fields: string[]; stored: Product }): ReactNode {
  const { t } = useTranslation();
  const values = {
    name: `${t("shop.name")}: ${stored.name}`,
    region: `${t("market.region")}: ${stored.region}`,
    description: `${t("shop.description")}: ${stored.description}`,
    images: `${t("shop.pictures")}: ${stored.images.length}`,
    price: `${t("shop.price")}: ${won(t, stored.price)}`,
    saleDeadline: `${t("market.deadline")}: ${dateTime(t, stored.saleDeadline)}`,
    deliveryDate: `${t("market.deliveryDate")}: ${shortDate(t, stored.deliveryDate)}`,
  };
  const lines = Object.entries(values).flatMap(([field, line]) =>
    fields.includes(field) ? line : [],
  );
  return (
    lines.length > 0 && (
      <Notice icon={Warning} text={t("shop.savedMeanwhile")} detail={lines.join("\n")} />
    )
  );
}

function ProductForm({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  const { form, control, submit, seen, clashes } = useProductForm(product);

  const { field: images, fieldState } = useController({ control, name: "images" });
  const upload = useMutation({
    mutationFn: uploadChosenImage,
    onSuccess: (path) => path && images.onChange([...form.getValues("images"), path]),
    onError: showProblem,
  });

  const disabled = submit.disabled || upload.isPending;
  return (
    <ScrollPage footer={<Button label={t("common.save")} {...submit} disabled={disabled} />}>
      {seen && <Clashes fields={clashes} stored={seen} />}
      <FormField control={control} name="name" label={t("shop.name")} />
      <FormField control={control} name="region" label={t("market.region")} />
      <FormField control={control} name="description" label={t("shop.description")} multiline />
      <ImagesField
        paths={images.value}
        uploading={upload.isPending}
        onAdd={upload.mutate}
        onRemove={(path) => images.onChange(images.value.filter((each) => each !== path))}
      />
      <FieldMistake error={fieldState.error as FieldError | undefined} />
      <FormField
        control={control}
        name="price"
        label={t("shop.price")}
        inputMode="numeric"
        hint={`${won(t, PRICE.min)} – ${won(t, PRICE.max)}`}
      />
      <FormField
        control={control}
        name="stock"
        label={t("market.stock")}
        inputMode="numeric"
        hint={seen && t("shop.stockNow", { stock: seen.stock })}
      />
      <DateField control={control} name="saleDeadline" mode="date" label={t("shop.closingDay")} />
      <DateField control={control} name="closingTime" mode="time" label={t("shop.closingTime")} />
      <DateField
        control={control}
        name="deliveryDate"
        mode="date"
        label={t("market.deliveryDate")}
      />
      <RowGroup>
        <CheckField control={control} name="pickupAllowed" label={t("shop.pickupAllowed")} />
        <CheckField control={control} name="active" label={t("shop.active")} />
      </RowGroup>
      {product && (
        <AppText size={14} tone="inkSoft">
          {t("shop.ordersKeepTerms")}
        </AppText>
      )}
    </ScrollPage>
  );
}

export const AdminProductNew = (): ReactNode => <ProductForm />;

export function AdminProductEdit({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useFirstLoaded(useQuery(productQuery(route.params.id)));
  return <Loaded query={query}>{(product) => <ProductForm product={product} />}</Loaded>;
}
