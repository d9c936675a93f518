import type { Row } from "@cloverleaf/core/schema";
import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { LinkRow } from "../../components";
import { useAppNavigation, useLogbookQuery } from "../../hooks";
import { listBarrelSpans, listCleaningSpans, type UpkeepSpan } from "../../services/upkeep";

/** Returns null until the user has logged an event or set `limit`. */
const formatSpan = ({ event, roundCount }: UpkeepSpan<object>, limit: number | null | undefined): string | null => {
  if (limit == null) return event && formatCount(roundCount, "round");
  return `${roundCount >= limit ? "Due, " : ""}${roundCount} of ${formatCount(limit, "round")}`;
};

export const UpkeepRows = ({ gun }: { gun: Row<"guns"> }): ReactNode => {
  const navigation = useAppNavigation();
  const [cleaningSpan] = useLogbookQuery((logbook) => listCleaningSpans(logbook, gun), [gun]);
  const [barrelSpan] = useLogbookQuery((logbook) => listBarrelSpans(logbook, gun), [gun]);
  return (
    <>
      <LinkRow
        label="Cleaning"
        value={formatSpan(cleaningSpan, gun.cleaningIntervalRoundCount)}
        onPress={() => navigation.navigate("CleaningLog", { gunId: gun.id })}
      />
      <LinkRow
        label="Barrel life"
        value={formatSpan(barrelSpan, gun.barrelLifeRoundCount)}
        onPress={() => navigation.navigate("BarrelLog", { gunId: gun.id })}
      />
    </>
  );
};
