import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../text/AppText";
import { Chip } from "./Chip";

interface Props<Value> {
  title: string;
  /** For a filter, whose chips explain themselves. */
  hideTitle?: boolean;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice out of a few, in less room than a `RadioGroup`. */
export function ChipChoice<Value>({
  title,
  hideTitle,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View>
      {!hideTitle && <AppText bold>{title}</AppText>}
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}
