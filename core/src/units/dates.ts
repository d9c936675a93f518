import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export const getCalendarDate = (instant: Date | number): string => format(instant, "yyyy-MM-dd");

/** Formats the date of `instant` as "7 Jan 2027", which reads the same in every region. */
export const formatDate = (instant: Date | number): string => format(instant, "d MMM yyyy");

export const formatCalendarDate = (calendarDate: string): string => formatDate(parseISO(calendarDate));

/** Local noon exists on every `YYYY-MM-DD` date, unlike midnight where daylight saving time starts at 00:00. */
export const getLocalNoon = (calendarDate: string): Date => parseISO(`${calendarDate}T12:00`);

export const formatDateTime = (timestamp: number): string => format(timestamp, "d MMM yyyy HH:mm");

/** Returns `currentTime` when it falls on `calendarDate`, else local noon of that date. */
export const getTimestampOnDate = (calendarDate: string, currentTime: number): number =>
  getCalendarDate(currentTime) === calendarDate ? currentTime : getLocalNoon(calendarDate).getTime();
