import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { DatePicker } from "./DatePicker";

import "../../translations";

test.each([
  ["date", "2027-01-08", "2027-01-09"],
  ["time", "20:00", "01:30"],
])("a picked %s is read on Korea's clock, wherever the phone is", (mode, value, picked) => {
  const onChange = jest.fn();
  render(<DatePicker label="마감" mode={mode} value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button"));
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, "valueChange", {}, new Date("2027-01-08T16:30:00Z"));
  expect(onChange).toHaveBeenCalledWith(picked);
});
