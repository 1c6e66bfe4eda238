import { matchRanges } from "@local-courses/core/rules/newsSearch";
import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";

/** Goes inside an `AppText`. */
export function Highlighted({ text, words }: { text: string; words: string[] }): ReactNode {
  const ranges = matchRanges(text, words);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="match" className="bg-canvas font-bold text-ink">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
