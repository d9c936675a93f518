import type { Row } from "@cloverleaf/core/schema";
import { useAccountValue, useAppNavigation, useSession } from "../../hooks";
import { startLadderString } from "../../services/reloading";
import { ACTIVE_STRING_ID } from "../../services/trips";
import { useStringActions } from "../trips/useStringActions";

/**
 * Returns a function that opens the string of a step, starting it in `tripId` when there is none.
 * On the `LiveString` route, navigation replaces `stringId` and adds no stack entry.
 */
export const useLadderStepOpener = (): ((step: Row<"ladderSteps">, tripId?: string) => void) => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const { recordString } = useStringActions();
  const [, setActiveStringId] = useAccountValue(ACTIVE_STRING_ID);

  return (step, tripId) => {
    // The step is read again, because a second tap can precede the render that follows the first.
    const shotString = store.getRow("shotStrings", store.getRow("ladderSteps", step.id)?.stringId);
    if (!shotString)
      return recordString("Start string", (transaction) => startLadderString(transaction, store, step, tripId));
    if (shotString.state === "recording") setActiveStringId(shotString.id);
    navigation.navigate("LiveString", { stringId: shotString.id });
  };
};
