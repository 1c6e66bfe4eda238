import type { CourseSections } from "@local-courses/core/rules/courseSections";
import type { Section } from "@local-courses/core/rules/sectionRows";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { BarText } from "../../components/text/Titles";
import { useTextScale } from "../../services/textScale";

const SWITCHED = ["closingThisWeek", "open", "openingSoon"] as const;
/** Below this width, counted in normal-sized text, the first label is cut to one word. */
const WHOLE_LABEL_FROM = 360;
/** The three short labels need this width, counted likewise, so they grow no further. */
const ONE_LINE_FROM = 275;
const LONG_LABEL = 12;

interface Props {
  sections: CourseSections;
  current: Section;
  onPick(section: Section): void;
}

/** Says which part of the one list is in view, and jumps to another. */
export function SectionSwitch({ sections, current, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const narrow = width / useTextScale() < WHOLE_LABEL_FROM;
  return (
    <View role="tablist" className="flex-row border-b border-outline px-2.5">
      {SWITCHED.map((section) => {
        const selected = section === current;
        const count = sections[section].length;
        const label = t(
          `courses.switch.${narrow && section === "closingThisWeek" ? "closing" : section}`,
        );
        return (
          <Pressable
            key={section}
            role="tab"
            aria-selected={selected}
            aria-label={`${t(`courses.sections.${section}`)} ${count}`}
            className="-mt-1 min-h-12 shrink justify-end px-1.5 active:bg-pressed"
            onPress={() => onPick(section)}
          >
            <View
              className={`border-b-4 pb-1 ${selected ? "border-accent" : "border-transparent"}`}
            >
              <BarText
                size={!selected ? 14 : label.length > LONG_LABEL ? 16 : 18}
                bold={selected}
                tone={selected ? "ink" : "inkSoft"}
                growth={Math.min(width / ONE_LINE_FROM, 1.35)}
              >
                {label} {count}
              </BarText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
