import { MOST_PERIODS, type Correction } from "@local-courses/core/schemas/correction";
import Plus from "@material-design-icons/svg/filled/add.svg";
import Close from "@material-design-icons/svg/filled/close.svg";
import type { ReactNode } from "react";
import { useController, useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { FieldMistake, FormField } from "../../../components/forms/FormField";
import { AppText } from "../../../components/text/AppText";
import { SectionTitle } from "../../../components/text/Titles";
import { useToday } from "../../../hooks/useNow";
import { DatePicker } from "../DatePicker";
import type { CorrectionDraft } from "./correctionDraft";

type DraftControl = Control<CorrectionDraft, unknown, Correction>;

const PARTS = ["startDay", "startTime", "endDay", "endTime"] as const;
const NO_DATES = { label: null, startDay: null, startTime: null, endDay: null, endTime: null };

interface PartProps {
  control: DraftControl;
  index: number;
  part: (typeof PARTS)[number];
}

/** A phone's picker cannot be empty, so a day or time that is not known is a button that adds it. */
function PartField({ control, index, part }: PartProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: `periods.${index}.${part}` });
  const label = t(`corrections.parts.${part}`);
  const isDay = part.endsWith("Day");
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <AppText bold className="min-w-28">
          {label}
        </AppText>
        {field.value === null ? (
          <Button
            kind="outlined"
            icon={Plus}
            label={t("corrections.set")}
            aria-label={`${t("corrections.set")}: ${label}`}
            onPress={() => field.onChange(isDay ? today : "09:00")}
          />
        ) : (
          <View className="w-full flex-row items-start">
            <View className="flex-1">
              <DatePicker
                label={label}
                mode={isDay ? "date" : "time"}
                value={field.value}
                onChange={field.onChange}
              />
            </View>
            <Button
              kind="bare"
              iconOnly
              icon={Close}
              label={`${t("corrections.clear")}: ${label}`}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </View>
      <FieldMistake error={fieldState.error} />
    </View>
  );
}

export function PeriodFields({ control }: { control: DraftControl }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "periods" });
  const hasRounds = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-2">
          <SectionTitle>
            {hasRounds ? t("corrections.round", { number: index + 1 }) : t("corrections.periods")}
          </SectionTitle>
          {hasRounds && (
            <FormField
              control={control}
              name={`periods.${index}.label`}
              label={t("corrections.roundName")}
            />
          )}
          {PARTS.map((part) => (
            <PartField key={part} control={control} index={index} part={part} />
          ))}
          {hasRounds && (
            <Button
              kind="outlined"
              label={t("corrections.removeRound", { number: index + 1 })}
              className="self-end"
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < MOST_PERIODS && (
        <Button
          kind="outlined"
          icon={Plus}
          label={t("corrections.addRound")}
          onPress={() => append(NO_DATES)}
        />
      )}
    </>
  );
}
