export interface DatePickerProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`, in Korea. */
  value: string;
  onChange(value: string): void;
}
