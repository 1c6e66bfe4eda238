import {
  DAY_PARTS,
  isFiltering,
  NO_FILTER,
  type CourseFilter,
} from "@local-courses/core/rules/courseFilter";
import { AUDIENCES, SUBJECT_FIELDS } from "@local-courses/core/rules/courseTags";
import type { Course, Institution } from "@local-courses/core/schemas/course";
import { weekdayName } from "@local-courses/core/wording/formats";
import { memo, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/controls/Chip";
import { useCourseFilter } from "./courseFilter";
import { FilterChip, type ChoiceList } from "./FilterChip";
import { matcherOn, type ShownSections } from "./useCourseSections";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const OLDEST_CHILD = 19;
const TOGGLES = ["free", "seatsLeft"] as const;

const ToggleChip = memo(function ToggleChip({
  name,
  count,
}: {
  name: (typeof TOGGLES)[number];
  count: number;
}): ReactNode {
  const { t } = useTranslation();
  const on = useCourseFilter((filter) => filter[name]);
  return (
    <Chip
      role="checkbox"
      aria-checked={on}
      label={t("courses.withCount", { label: t(`courses.filters.${name}`), count })}
      selected={on}
      onPress={() => useCourseFilter.setState({ [name]: !on })}
    />
  );
});

export const CourseFilters = memo(function CourseFilters({
  shown,
  institutions,
}: {
  shown: ShownSections;
  institutions: Institution[];
}): ReactNode {
  const { t } = useTranslation();
  const { found, filter, today } = shown;

  const current = useMemo(
    () => [...found.closingThisWeek, ...found.open, ...found.openingSoon],
    [found],
  );
  /** Counts what a choice would list in place of the filters named in `instead`. */
  function counterOf(instead: (keyof CourseFilter)[]): (choice: Partial<CourseFilter>) => number {
    const cleared = Object.fromEntries(instead.map((name) => [name, NO_FILTER[name]]));
    const others = { ...filter, ...cleared };
    const left: Course[] = current.filter(matcherOn(today, others));
    return (choice) => left.filter(matcherOn(today, { ...others, ...choice })).length;
  }

  const chips = useMemo((): [string, ChoiceList[]][] => {
    const years = Array.from(
      { length: OLDEST_CHILD },
      (_, age) => Number(today.slice(0, 4)) - 1 - age,
    );
    return [
      [
        t("courses.filters.audience"),
        [
          {
            name: "audiences",
            choices: AUDIENCES.map((value) => [value, t(`courses.audiences.${value}`)]),
          },
          {
            name: "birthYears",
            title: t("courses.birthYears"),
            hint: t("courses.birthYearsHint"),
            choices: years.map((year) => [year, t("courses.bornIn", { year })]),
          },
        ],
      ],
      [
        t("courses.filters.institution"),
        [{ name: "institutionIds", choices: institutions.map(({ id, name }) => [id, name]) }],
      ],
      [
        t("courses.filters.field"),
        [
          {
            name: "fields",
            choices: SUBJECT_FIELDS.map((value) => [value, t(`courses.fields.${value}`)]),
          },
        ],
      ],
      [
        t("courses.filters.when"),
        [
          { name: "weekdays", choices: MONDAY_FIRST.map((day) => [day, weekdayName(t, day)]) },
          {
            name: "dayParts",
            hint: t("courses.dayPartsHint"),
            choices: DAY_PARTS.map((value) => [value, t(`courses.dayParts.${value}`)]),
          },
        ],
      ],
    ];
  }, [t, today, institutions]);

  const countWith = counterOf([]);
  const row = [
    ...chips.map(([title, lists]) => ({
      names: lists.map(({ name }) => name),
      chip: <FilterChip key={title} title={title} lists={lists} counterOf={counterOf} />,
    })),
    ...TOGGLES.map((name) => ({
      names: [name],
      chip: <ToggleChip key={name} name={name} count={countWith({ [name]: true })} />,
    })),
  ];
  // A remembered filter comes first, or it would hide courses from past the screen's edge. One
  // chosen since stays under the finger.
  const [remembered] = useState(filter);
  const rank = ({ names }: (typeof row)[number]): number =>
    names.some((name) => isFiltering({ ...NO_FILTER, [name]: remembered[name] })) ? 0 : 1;
  return <ChipRow>{row.sort((a, b) => rank(a) - rank(b)).map(({ chip }) => chip)}</ChipRow>;
});
