import { PRICE } from "@local-courses/core/rules/marketLimits";
import type { Product } from "@local-courses/core/schemas/product";
import { type StaticScreenProps } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useController, type FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { CheckField } from "../../components/forms/ChoiceField";
import { FieldMistake, FormField } from "../../components/forms/FormField";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { AppText } from "../../components/text/AppText";
import { useFirstLoaded } from "../../hooks/useFirstLoaded";
import { useToday } from "../../hooks/useNow";
import { useServerForm } from "../../hooks/useServerForm";
import { problemOf } from "../../services/api";
import { fetchProduct, productQuery } from "../../services/market/products";
import { saveProduct, uploadChosenImage } from "../../services/market/staffMarket";
import { showProblem } from "../../services/problemText";
import { showToast } from "../../services/toast";
import { won } from "../../translations/formats";
import { DateField } from "./DateField";
import { ImagesField } from "./ImagesField";
import { blankDraft, draftOf, productDraftSchema } from "./productDraft";

function ProductForm({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [stockSeen, setStockSeen] = useState(product?.stock);

  const { form, control, submit } = useServerForm({
    schema: productDraftSchema,
    defaults: product ? draftOf(product) : blankDraft(today),
    async save(input) {
      await saveProduct({ ...input, stockSeen }, product?.id).catch(async (error: unknown) => {
        if (product && problemOf(error).code === "stockChanged") {
          setStockSeen((await fetchProduct(product.id)).stock);
          showToast(t("fieldProblems.stockChanged"));
        }
        throw error;
      });
      showToast(t("shop.saved"));
    },
  });

  const { field: images, fieldState } = useController({ control, name: "images" });
  const upload = useMutation({
    mutationFn: uploadChosenImage,
    onSuccess: (path) => path && images.onChange([...form.getValues("images"), path]),
    onError: showProblem,
  });

  const disabled = submit.disabled || upload.isPending;
  return (
    <ScrollPage footer={<Button label={t("common.save")} {...submit} disabled={disabled} />}>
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
        hint={product && t("shop.stockNow", { stock: stockSeen })}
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
