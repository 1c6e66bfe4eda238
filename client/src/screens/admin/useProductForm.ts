import type { Product, ProductInput } from "@local-courses/core/schemas/product";
import { dateTime, shortDate } from "@local-courses/core/wording/formats";
import { t } from "i18next";
import { useState } from "react";
import { useToday } from "../../hooks/useNow";
import { useServerForm, type ServerForm } from "../../hooks/useServerForm";
import { problemOf } from "../../services/api";
import { trueNow } from "../../services/clock";
import { fetchProduct } from "../../services/market/products";
import { saveProduct } from "../../services/market/staffMarket";
import { showToast } from "../../services/toast";
import { confirm, type Question } from "../../stores/confirmation";
import {
  blankDraft,
  draftOf,
  keepExactDeadline,
  productDraftSchema,
  type ProductDraft,
} from "./productDraft";

interface ProductForm extends ServerForm<ProductDraft, ProductInput> {
  /** The stored product, as far as this form knows it. */
  seen: Product | undefined;
  /** The fields that someone else changed too, when that stopped the last save. */
  clashes: string[];
}

/** What saving would do that the operator may not expect. */
function questionBefore(input: ProductInput, seen?: Product): Question | undefined {
  const { saleDeadline, deliveryDate, active } = input;
  const putsOnSale = active && (!seen?.active || saleDeadline !== seen.saleDeadline);
  const warnings = [
    putsOnSale &&
      Date.parse(saleDeadline) <= trueNow() &&
      t("shop.deadlinePassed", { deadline: dateTime(t, saleDeadline) }),
    seen &&
      deliveryDate !== seen.deliveryDate &&
      t("shop.ordersMove", { date: shortDate(t, deliveryDate) }),
  ];
  const body = warnings.filter(Boolean).join("\n\n");
  return body ? { title: t("shop.saveQuestion"), body, action: t("shop.saveAnyway") } : undefined;
}

export function useProductForm(opened?: Product): ProductForm {
  const today = useToday();
  const [seen, setSeen] = useState(opened);
  const [clashes, setClashes] = useState<string[]>([]);

  /** Shows the stored product's values wherever nothing was typed. */
  async function catchUp(before: Product): Promise<void> {
    const stored = await fetchProduct(before.id);
    const [was, is] = [draftOf(before), draftOf(stored)];
    for (const field of Object.keys(blankDraft(today)) as (keyof ProductDraft)[]) {
      const untouched = String(form.getValues(field)) === String(was[field]);
      if (untouched) form.setValue(field, is[field]);
    }
    setSeen(stored);
  }

  const { form, control, submit } = useServerForm({
    schema: productDraftSchema,
    defaults: opened ? draftOf(opened) : blankDraft(today),
    async save(typed) {
      await saveProduct(keepExactDeadline(typed, seen), seen).catch(async (error: unknown) => {
        const { code, fields = {} } = problemOf(error);
        if (seen && (code === "stockChanged" || code === "productChanged")) {
          await catchUp(seen);
          setClashes(Object.keys(fields));
          showToast(t(`fieldProblems.${code}`));
        }
        throw error;
      });
      showToast(t("shop.saved"));
    },
  });

  async function onPress(): Promise<void> {
    const typed = productDraftSchema.safeParse(form.getValues()).data;
    const question = typed && questionBefore(keepExactDeadline(typed, seen), seen);
    if (!question || (await confirm(question))) submit.onPress();
  }

  return { form, control, submit: { ...submit, onPress }, seen, clashes };
}
