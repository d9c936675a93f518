import { formatCount, formatDate } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { CardList, MissingRecordScreen, Screen } from "../../../components";
import { useLogbookQuery, useRow, type ScreenProps } from "../../../hooks";
import { listCleaningSpans } from "../../../services/upkeep";
import { UpkeepHeader } from "../UpkeepHeader";

export const CleaningLogScreen = ({ route, navigation }: ScreenProps<"CleaningLog">): ReactNode => {
  const { gunId } = route.params;
  const gun = useRow("guns", gunId);
  const spans = useLogbookQuery((logbook) => gun && listCleaningSpans(logbook, gun), [gun]);
  if (!gun || !spans) return <MissingRecordScreen noun="gun" />;

  return (
    <Screen title="Cleaning" isScrollable={false}>
      <CardList
        items={spans.flatMap(({ event, nextEvent, roundCount }) =>
          nextEvent ? { ...nextEvent, roundCount, isFirst: !event } : [],
        )}
        describeItem={({ cleanedAt, notes, roundCount, isFirst }) => ({
          title: formatDate(cleanedAt),
          metadata: [notes],
          quantity: `${isFirst ? "First logged, at" : "After"} ${formatCount(roundCount, "round")}`,
        })}
        onPressItem={({ id }) => navigation.navigate("CleaningEditor", { gunId, rowId: id })}
        header={
          <UpkeepHeader
            gun={gun}
            roundCount={spans[0].roundCount}
            countLabel="Rounds since cleaning"
            limitField="cleaningIntervalRoundCount"
            limitLabel="Clean every"
          />
        }
        searchLabel="Search cleanings"
        empty={{ title: "No cleanings yet", message: "Every round counts until you log the first one." }}
        addAction={{ label: "Log cleaning", onPress: () => navigation.navigate("CleaningEditor", { gunId }) }}
      />
    </Screen>
  );
};
