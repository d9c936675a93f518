import { formatCount, formatDate } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Banner, CardList, MissingRecordScreen, Screen } from "../../../components";
import { useLogbookQuery, useRow, type ScreenProps } from "../../../hooks";
import { getBarrelName, listBarrelSpans, listOutdatedAmmo } from "../../../services/upkeep";
import { UpkeepHeader } from "../UpkeepHeader";

export const BarrelLogScreen = ({ route, navigation }: ScreenProps<"BarrelLog">): ReactNode => {
  const { gunId } = route.params;
  const gun = useRow("guns", gunId);
  const spans = useLogbookQuery((logbook) => gun && listBarrelSpans(logbook, gun), [gun]);
  const outdatedAmmo = useLogbookQuery((logbook) => listOutdatedAmmo(logbook, gunId), [gunId]);
  if (!gun || !spans) return <MissingRecordScreen noun="gun" />;

  return (
    <Screen title="Barrel life" isScrollable={false}>
      <CardList
        items={spans}
        describeItem={({ id, event, nextEvent, roundCount }) => ({
          title: getBarrelName(spans, id),
          metadata: [
            event && `Fitted ${formatDate(event.installedAt)}`,
            nextEvent && `Replaced ${formatDate(nextEvent.installedAt)}`,
            event?.notes,
          ],
          quantity: formatCount(roundCount, "round"),
          tag: nextEvent ? undefined : "In use",
        })}
        onPressItem={({ event }) =>
          event
            ? navigation.navigate("BarrelEditor", { gunId, rowId: event.id })
            : navigation.navigate("GearEditor", { table: "guns", rowId: gunId })
        }
        header={
          <UpkeepHeader
            gun={gun}
            roundCount={spans[0].roundCount}
            countLabel="Rounds on this barrel"
            limitField="barrelLifeRoundCount"
            limitLabel="Expected life"
          >
            {outdatedAmmo.length > 0 && (
              <Banner
                isWarning
                message={`Velocity out of date since the new barrel: ${outdatedAmmo.map(({ name }) => name).join(", ")}. Measure or true it again.`}
              />
            )}
          </UpkeepHeader>
        }
        searchLabel="Search barrels"
        empty={{ title: "No barrels", message: "Record a new barrel when you fit one." }}
        addAction={{ label: "New barrel", onPress: () => navigation.navigate("BarrelEditor", { gunId }) }}
      />
    </Screen>
  );
};
