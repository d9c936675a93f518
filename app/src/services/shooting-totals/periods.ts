import type { LogbookReader } from "../store";

/** Both bounds are inclusive. A month index is 12 × year + the zero-based month. */
export type ReportPeriod = { id: string; title: string; firstMonthIndex: number; lastMonthIndex: number };

export const ALL_TIME: ReportPeriod = {
  id: "all",
  title: "All time",
  firstMonthIndex: -Infinity,
  lastMonthIndex: Infinity,
};

export const getMonthIndex = (calendarDate: string): number =>
  12 * Number(calendarDate.slice(0, 4)) + Number(calendarDate.slice(5, 7)) - 1;

export const getMonthStart = (monthIndex: number): Date => new Date(Math.floor(monthIndex / 12), monthIndex % 12);

/** Returns all time, the recent whole months up to that of `currentDate`, and each year that has a trip. */
export const listReportPeriods = (logbook: LogbookReader, currentDate: string): ReportPeriod[] => {
  const currentMonthIndex = getMonthIndex(currentDate);
  const years = new Set(logbook.listRows("trips").map(({ date }) => date.slice(0, 4)));
  return [
    ALL_TIME,
    ...[1, 3, 12].map((monthCount) => ({
      id: `months-${monthCount}`,
      title: monthCount === 1 ? "This month" : `Last ${monthCount} months`,
      firstMonthIndex: currentMonthIndex - monthCount + 1,
      lastMonthIndex: currentMonthIndex,
    })),
    ...[...years]
      .sort()
      .reverse()
      .map((year) => ({
        id: year,
        title: year,
        firstMonthIndex: getMonthIndex(`${year}-01`),
        lastMonthIndex: getMonthIndex(`${year}-12`),
      })),
  ];
};
