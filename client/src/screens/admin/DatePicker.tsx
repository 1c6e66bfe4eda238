import { koreaClock, koreaDay, koreaInstant } from "@local-courses/core/rules/koreaTime";
import { fullDate } from "@local-courses/core/wording/formats";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { useToday } from "../../hooks/useNow";
import { useScheme } from "../../hooks/useTheme";

export interface DatePickerProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`, in Korea. */
  value: string;
  onChange(value: string): void;
}

// Android shows a dialog that ends with the choice; iOS shows wheels that stay in the page.
const IS_DIALOG = Platform.OS === "android";

export function DatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const scheme = useScheme();
  const [open, setOpen] = useState(false);
  const isDay = mode === "date";
  const text = isDay ? fullDate(t, value) : value;
  return (
    <Card>
      <Row label={text} aria-label={`${label}, ${text}`} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          mode={mode}
          display={IS_DIALOG ? "default" : "spinner"}
          timeZoneName="Asia/Seoul"
          locale={i18n.language}
          themeVariant={scheme}
          value={new Date(isDay ? koreaInstant(value) : koreaInstant(today, value))}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            if (IS_DIALOG) setOpen(false);
            onChange((isDay ? koreaDay : koreaClock)(date.getTime()));
          }}
        />
      )}
    </Card>
  );
}
