import type { Row, RowFields } from "@cloverleaf/core/schema";
import { useAccountValue, useAppNavigation, useCommit, useSession, useUnits } from "../../hooks";
import { getStockWarnings } from "../../services/inventory";
import type { Transaction } from "../../services/store";
import {
  ACTIVE_STRING_ID,
  findUnusedString,
  getEndedFields,
  getNewStringFields,
  linkUncountedPhotos,
  listTripStrings,
  savePhotoRounds,
} from "../../services/trips";
import { showStockWarnings } from "../reloading/stock/stock-text";
import { useStringStarter } from "./useStringStarter";

type ShotString = Row<"shotStrings">;

type StringActions = {
  /** Commits `write`, makes the string that it returns this device's active one, and opens it. */
  recordString(description: string, write: (transaction: Transaction) => ShotString): void;
  startString(trip: Row<"trips">): void;
  reopenString(shotString: ShotString): void;
  endString(shotString: ShotString): void;
  endStrings(shotStrings: readonly ShotString[]): void;
  /** Adds a string that is already ended. Returns false when the commit failed. */
  logEndedString(fields: RowFields<"shotStrings">, writeRelatedRows: (transaction: Transaction) => void): boolean;
  logPhotoRounds(trip: Row<"trips">): void;
  /** Ends the trip's recording strings too. */
  closeTrip(trip: Row<"trips">): void;
};

export const useStringActions = (): StringActions => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const commit = useCommit();
  const units = useUnits();
  const ensureString = useStringStarter();
  const [activeStringId, setActiveStringId] = useAccountValue(ACTIVE_STRING_ID);

  const recordString: StringActions["recordString"] = (description, write) => {
    // A second tap arrives after the screen has lost focus.
    const stringId = navigation.isFocused() ? commit(description, write)?.result.id : undefined;
    if (!stringId) return;
    setActiveStringId(stringId);
    navigation.navigate("LiveString", { stringId });
  };

  /** Every action that ends strings passes through here. `write` returns the ended strings. */
  const commitEnding = (description: string, write: (transaction: Transaction) => ShotString[]): boolean => {
    const stringIds = commit(description, write)?.result.map(({ id }) => id);
    if (stringIds) showStockWarnings(getStockWarnings(store, stringIds), units);
    return stringIds !== undefined;
  };

  const markEnded = (transaction: Transaction, shotString: ShotString): ShotString =>
    transaction.updateRow("shotStrings", shotString, getEndedFields(store, shotString));

  return {
    recordString,
    startString: (trip) =>
      recordString("Start string", (transaction) => {
        const fields = getNewStringFields(store, trip);
        return ensureString(transaction, fields);
      }),
    reopenString: (shotString) =>
      recordString("Reopen string", (transaction) => {
        const trip = store.getRow("trips", shotString.tripId);
        if (trip?.isClosed) transaction.updateRow("trips", trip, { isClosed: false });
        return transaction.updateRow("shotStrings", shotString, { state: "recording" });
      }),
    endString: (shotString) => void commitEnding("End string", (transaction) => [markEnded(transaction, shotString)]),
    endStrings: (shotStrings) =>
      void commitEnding("End strings", (transaction) =>
        shotStrings.map((shotString) => markEnded(transaction, shotString)),
      ),
    logEndedString: (fields, writeRelatedRows) =>
      commitEnding("Log rounds", (transaction) => {
        writeRelatedRows(transaction);
        const unusedId = findUnusedString(store, fields, activeStringId)?.id;
        const endedFields = { ...fields, ...getEndedFields(store, fields) };
        const shotString = transaction.insertRow("shotStrings", endedFields, unusedId);
        linkUncountedPhotos(transaction, store, shotString);
        return [shotString];
      }),
    logPhotoRounds: (trip) =>
      void commitEnding("Log rounds", (transaction) => savePhotoRounds(transaction, store, trip)),
    closeTrip: (trip) =>
      void commitEnding("Close trip", (transaction) => {
        transaction.updateRow("trips", trip, { isClosed: true });
        return listTripStrings(store, trip.id)
          .filter(({ state }) => state === "recording")
          .map((shotString) => markEnded(transaction, shotString));
      }),
  };
};
