import { idSchema } from "@cloverleaf/core/schema";
import { formatCount, getCalendarDate } from "@cloverleaf/core/units";
import { format } from "date-fns/format";
import { useEffect, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { DateField, RadioField } from "../../../components";
import { useLogbookQuery, type Editor } from "../../../hooks";
import { listEventTimes, type EventTime } from "../../../services/upkeep";
import { nonFutureDateSchema } from "../../../validation/date-schemas";

export const eventTimeSchema = z.object({
  gunId: idSchema,
  date: nonFutureDateSchema.refine((date) => date >= "1971", "Choose a date after 1970."),
  timestamp: z.number(),
});

type EventTimeValues = z.infer<typeof eventTimeSchema>;

export const getEventTimeValues = (timestamp: number): Omit<EventTimeValues, "gunId"> => ({
  date: getCalendarDate(timestamp),
  timestamp,
});

const formatEventTime = ({ kind, timestamp, earlierRoundCount }: EventTime): string =>
  ({
    dayStart: "Before shooting",
    betweenStrings: `After ${formatCount(earlierRoundCount, "round")}`,
    clock: `At ${format(timestamp, "HH:mm")}`,
    dayEnd: "After shooting",
  })[kind];

const describeEventTime = ({ kind, earlierRoundCount, laterRoundCount }: EventTime, noun: string): string =>
  earlierRoundCount + laterRoundCount > 0
    ? `That day: ${formatCount(earlierRoundCount, "round")} before the ${noun}, ${laterRoundCount} after.`
    : kind === "clock"
      ? `Strings that end later count after the ${noun}. If you shot earlier and have yet to log it, choose After shooting.`
      : `Any rounds you log for that day count ${kind === "dayEnd" ? "before" : "after"} the ${noun}.`;

type Props<Values extends EventTimeValues> = {
  editor: Editor<Values>;
  noun: string;
  /** Selected when the date changes. */
  defaultKind: "dayStart" | "dayEnd";
};

export const EventTimeFields = <Values extends EventTimeValues>({
  editor,
  noun,
  defaultKind,
}: Props<Values>): ReactNode => {
  const { control, form } = editor as unknown as Editor<EventTimeValues>;
  const [gunId, date, timestamp] = useWatch({ control, name: ["gunId", "date", "timestamp"] });
  const [initialTimestamp] = useState(timestamp);
  const times = useLogbookQuery(
    (logbook) => listEventTimes(logbook, gunId, date, initialTimestamp),
    [gunId, date, initialTimestamp],
  );
  const selectedTime = times.find((time) => time.timestamp === timestamp);

  useEffect(() => {
    if (selectedTime) return;
    const defaultTime =
      times.find((time) => time.timestamp === initialTimestamp) ?? times.find(({ kind }) => kind === defaultKind)!;
    form.setValue("timestamp", defaultTime.timestamp);
  }, [defaultKind, form, initialTimestamp, selectedTime, times]);

  return (
    <>
      <DateField control={control} name="date" label="Date" />
      <RadioField
        control={control}
        name="timestamp"
        label="When that day"
        options={times.map((time) => ({ value: time.timestamp, label: formatEventTime(time) }))}
        help={selectedTime && describeEventTime(selectedTime, noun)}
      />
    </>
  );
};
