import type { ReactNode } from "react";
import { useScheme } from "../../hooks/useTheme";
import type { DatePickerProps } from "./DatePicker";

export function DatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-12 w-full rounded-md border-2 border-panel bg-panel px-3 text-base text-ink outline-none focus:border-accent"
      style={{ colorScheme: useScheme(), fontFamily: "system-ui, sans-serif" }}
    />
  );
}
