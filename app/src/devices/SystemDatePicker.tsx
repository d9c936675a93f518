import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "../services/platform";

/** Local noon exists on every day, unlike midnight where daylight saving time starts at 00:00. */
const parseCalendarDate = (date: string): Date => parseISO(`${date}T12:00`);
const formatCalendarDate = (date: Date): string => formatISO(date, { representation: "date" });

const InlineCalendar = ({ value, isDark, accentColor, onPick }: DatePickerProps): ReactElement => (
  <DateTimePicker
    mode="date"
    display="inline"
    value={parseCalendarDate(value)}
    themeVariant={isDark ? "dark" : "light"}
    accentColor={accentColor}
    onValueChange={(_event, date) => onPick(formatCalendarDate(date))}
  />
);

/** Opens once. The library's component would reset the dialog's selection whenever a callback changes identity. */
const CalendarDialog = ({ value, onPick, onCancel }: DatePickerProps): null => {
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);
  const getInitialDate = useEffectEvent(() => parseCalendarDate(value));
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: getInitialDate(),
      onValueChange: (_event, date) => handlePick(formatCalendarDate(date)),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
};

export const SystemDatePicker = Platform.OS === "android" ? CalendarDialog : InlineCalendar;
