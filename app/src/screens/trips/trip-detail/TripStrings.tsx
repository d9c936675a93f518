import type { ReactNode } from "react";
import { AppText, Button, ButtonRow, ListCard, Section } from "../../../components";
import { useAppNavigation, useLogbookQuery, useRow, useUnits } from "../../../hooks";
import { listTripStrings } from "../../../services/trips";
import { describeString } from "../trip-text";
import { UncountedHolesBanner } from "./UncountedHolesBanner";

type Props = { tripId: string };

export const TripStrings = ({ tripId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const isClosed = useRow("trips", tripId)?.isClosed;
  const cards = useLogbookQuery(
    (logbook) =>
      listTripStrings(logbook, tripId).map((shotString) => ({
        stringId: shotString.id,
        content: describeString(logbook, shotString, units),
      })),
    [tripId, units],
  );
  return (
    <Section title="Strings">
      {cards.length === 0 && (
        <AppText tone="secondary">
          {isClosed
            ? "No strings. Reopen the trip to add one."
            : "No strings yet. Start one to record velocities, or just log a round count."}
        </AppText>
      )}
      <UncountedHolesBanner tripId={tripId} />
      {cards.map(({ stringId, content }) => (
        <ListCard key={stringId} {...content} onPress={() => navigation.navigate("LiveString", { stringId })} />
      ))}
      <ButtonRow>
        {!isClosed && <Button label="Log rounds" onPress={() => navigation.navigate("StringEditor", { tripId })} />}
        <Button label="Import" onPress={() => navigation.navigate("ChronographImport", { tripId })} />
      </ButtonRow>
    </Section>
  );
};
