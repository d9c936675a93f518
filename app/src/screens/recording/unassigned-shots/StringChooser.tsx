import type { ReactNode } from "react";
import { CardList, Screen, ScreenModal } from "../../../components";
import { useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { listAssignableStrings } from "../../../services/recording";
import { describeDatedString } from "../../trips/trip-text";

/** A null `stringId` asks for a new string. */
type Props = { onChoose(stringId: string | null): void; onClose(): void };

export const StringChooser = ({ onChoose, onClose }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const shotStrings = useLogbookQuery((logbook) => listAssignableStrings(logbook), []);
  return (
    <ScreenModal label="Assign to" onClose={onClose}>
      <Screen title="Assign to" isScrollable={false}>
        <CardList
          items={shotStrings}
          describeItem={(shotString) => describeDatedString(store, shotString, units)}
          onPressItem={({ id }) => onChoose(id)}
          searchLabel="Search strings"
          empty={{ title: "No strings yet", message: "A new string joins that day's trip, or starts one." }}
          addAction={{ label: "New string", onPress: () => onChoose(null) }}
        />
      </Screen>
    </ScreenModal>
  );
};
