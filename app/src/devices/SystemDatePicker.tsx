import { getCalendarDate, getLocalNoon } from "@cloverleaf/core/units";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "../services/platform";

const InlineCalendar = ({ value, isDark, accentColor, onPick }: DatePickerProps): ReactElement => (
  <DateTimePicker
    mode="date"
    display="inline"
    value={getLocalNoon(value)}
    themeVariant={isDark ? "dark" : "light"}
    accentColor={accentColor}
    onValueChange={(_event, date) => onPick(getCalendarDate(date))}
  />
);

/** Opens once. The library's component would reset the dialog's selection whenever a callback changes identity. */
const CalendarDialog = ({ value, onPick, onCancel }: DatePickerProps): null => {
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);
  const getInitialDate = useEffectEvent(() => getLocalNoon(value));
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: getInitialDate(),
      onValueChange: (_event, date) => handlePick(getCalendarDate(date)),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
};

export const SystemDatePicker = Platform.OS === "android" ? CalendarDialog : InlineCalendar;
