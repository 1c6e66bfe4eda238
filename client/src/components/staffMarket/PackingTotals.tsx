import type { PackingList } from "@local-courses/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FactRow } from "../layout/FactRow";
import { RowGroup } from "../layout/RowGroup";
import { SectionTitle } from "../text/SectionTitle";

export function PackingTotals({ totals }: Pick<PackingList, "totals">): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      <RowGroup title={t("shop.totals")}>
        {totals.map(({ productId, name, qty, testQty }) => (
          <FactRow
            key={productId}
            label={name}
            value={`× ${qty}`}
            note={testQty > 0 ? t("shop.ofWhichTest", { qty: testQty }) : undefined}
          />
        ))}
      </RowGroup>
      <SectionTitle>{t("shop.eachOrder")}</SectionTitle>
    </View>
  );
}
