import type { Course } from "@local-courses/core/schemas/course";
import type { ReactNode } from "react";
import { View } from "react-native";

export function SeatBar({ course: { applied, capacity } }: { course: Course }): ReactNode {
  if (applied === null || !capacity) return null;
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-canvas">
      <View
        className="h-full rounded-full bg-ink"
        style={{ width: `${Math.min(applied / capacity, 1) * 100}%` }}
      />
    </View>
  );
}
