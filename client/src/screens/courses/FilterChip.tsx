import type { CourseFilter } from "@local-courses/core/rules/courseFilter";
import Expand from "@material-design-icons/svg/filled/expand_more.svg";
import { memo, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { Sheet } from "../../components/layout/Sheet";
import { AppText } from "../../components/text/AppText";
import { useCourseFilter } from "./courseFilter";

type Value = string | number;
type ListName = Exclude<keyof CourseFilter, "free" | "seatsLeft">;

export interface ChoiceList {
  name: ListName;
  title?: string;
  hint?: string;
  choices: [value: Value, label: string][];
}

/** Audiences and children add to each other; weekdays and hours narrow each other. */
const groupOf = (name: ListName): ListName[] =>
  name === "audiences" || name === "birthYears" ? ["audiences", "birthYears"] : [name];

interface Props {
  title: string;
  lists: ChoiceList[];
  counterOf(instead: ListName[]): (choice: Partial<CourseFilter>) => number;
}

const Choice = memo(function Choice({
  name,
  value,
  label,
  count,
}: {
  name: ListName;
  value: Value;
  label: string;
  count: number;
}): ReactNode {
  const { t } = useTranslation();
  const checked = useCourseFilter((filter) => (filter[name] as Value[]).includes(value));
  const toggle = (): void =>
    useCourseFilter.setState((filter) => ({
      [name]: checked ? filter[name].filter((one) => one !== value) : [...filter[name], value],
    }));
  return (
    <Chip
      role="checkbox"
      aria-checked={checked}
      label={t("courses.withCount", { label, count })}
      selected={checked}
      onPress={toggle}
    />
  );
});

function Choices({
  list: { name, title, hint, choices },
  counterOf,
}: { list: ChoiceList } & Pick<Props, "counterOf">): ReactNode {
  const counts = useMemo(() => {
    const countWith = counterOf(groupOf(name));
    return choices.map(([value]) => countWith({ [name]: [value] }));
  }, [name, choices, counterOf]);
  return (
    <View>
      {title && <AppText bold>{title}</AppText>}
      <View role="group" aria-label={title} className="flex-row flex-wrap gap-x-1.5">
        {choices.map(([value, label], index) => (
          <Choice key={value} name={name} value={value} label={label} count={counts[index]!} />
        ))}
      </View>
      {hint && (
        <AppText size={14} tone="inkSoft">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** A chip that names what is chosen, and opens a sheet of choices with their counts. */
export function FilterChip({ title, lists, counterOf }: Props): ReactNode {
  const { t } = useTranslation();
  const filter = useCourseFilter();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const clear = (): void =>
    useCourseFilter.setState(Object.fromEntries(lists.map(({ name }) => [name, []])));
  const labels = lists.flatMap(({ name, choices }) =>
    choices.flatMap(([value, label]) => ((filter[name] as Value[]).includes(value) ? label : [])),
  );
  const others = labels.length > 1 ? ` +${labels.length - 1}` : "";

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button kind="outlined" label={t("common.clear")} className="grow" onPress={clear} />
      <Button label={t("common.done")} className="grow" onPress={close} />
    </View>
  );
  return (
    <>
      <Chip
        label={(labels[0] ?? title) + others}
        aria-label={labels.length > 0 ? `${title}: ${labels.join(", ")}` : title}
        aria-expanded={open}
        selected={labels.length > 0}
        endIcon={Expand}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={close} footer={actions}>
          {lists.map((list) => (
            <Choices key={list.name} list={list} counterOf={counterOf} />
          ))}
        </Sheet>
      )}
    </>
  );
}
