import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { CardList, Screen } from "../../../components";
import { showDialog, useAppNavigation, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { linkLadderString, listLinkableStrings } from "../../../services/reloading";
import { describeDatedString } from "../../trips/trip-text";
import type { StepSummary } from "../reloading-text";
import { useStringEditCommit } from "../stock/useStringEditCommit";

type Props = { summary: StepSummary; summaries: readonly StepSummary[]; ammoId: string; onLinked(): void };

export const StringChoices = ({ summary: { step, chargeText }, summaries, ammoId, onLinked }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const commit = useStringEditCommit();
  const { ladderTestId } = step;
  const shotStrings = useLogbookQuery(
    (logbook) => listLinkableStrings(logbook, ladderTestId, ammoId),
    [ammoId, ladderTestId],
  );

  const linkString = async (shotString: Row<"shotStrings">): Promise<void> => {
    const previousAmmo = store.getRow("ammo", shotString.ammoId);
    if (previousAmmo && previousAmmo.id !== ammoId) {
      const message = `It is logged with ${previousAmmo.name}. Linking changes it to this ladder's recipe, and stock follows.`;
      if (!(await showDialog({ title: "Change the string's ammo?", message, confirmLabel: "Link" }))) return;
    }
    const isLinked = commit(
      "Link string to ladder",
      (transaction) => linkLadderString(transaction, store, { step, shotString, ammoId }),
      { stringIds: [shotString.id], undoMessage: `Linked to ${chargeText}` },
    );
    if (isLinked) onLinked();
  };

  return (
    <Screen title={`String for ${chargeText}`} isScrollable={false}>
      <CardList
        items={shotStrings}
        describeItem={(shotString) => ({
          ...describeDatedString(store, shotString, units),
          tag: summaries.some((other) => other.shotString === shotString) ? "Linked" : undefined,
        })}
        onPressItem={linkString}
        searchLabel="Search strings"
        empty={{
          title: "No strings yet",
          message: "Record or import strings in a trip, then link them here.",
          action: { label: "Open trips", onPress: () => navigation.popTo("Home", { screen: "Trips" }) },
        }}
      />
    </Screen>
  );
};
