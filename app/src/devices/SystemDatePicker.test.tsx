import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SystemDatePicker } from "./SystemDatePicker";

test("shows the local calendar date, opens at most one dialog and reports to the latest callback", () => {
  const props = { value: "2026-03-08", isDark: true, accentColor: "#00ff00", onCancel: jest.fn() };
  const onPick = jest.fn();
  const { rerender } = render(<SystemDatePicker {...props} onPick={jest.fn()} />);
  rerender(<SystemDatePicker {...props} onPick={onPick} />);

  const isAndroid = Platform.OS === "android";
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  const [pickerProps] = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  expect(pickerProps.value).toEqual(new Date(2026, 2, 8, 12));
  pickerProps.onValueChange({}, new Date(2026, 11, 31, 23, 59));
  expect(onPick).toHaveBeenCalledWith("2026-12-31");
});
