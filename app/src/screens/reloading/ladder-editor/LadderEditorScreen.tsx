import type { Row } from "@cloverleaf/core/schema";
import { formatCharges } from "@cloverleaf/core/ladder";
import { formatDate, type UnitFormatter } from "@cloverleaf/core/units";
import { useMemo, useState, type ReactNode } from "react";
import { RecordEditor, type RecordForm } from "../../../components";
import { useSession, useUnits, type ScreenProps } from "../../../hooks";
import {
  listLadderPhotoUpdates,
  listLadderSetupUpdates,
  listLadderSteps,
  writeLadderCharges,
} from "../../../services/reloading";
import { useSetupUpdateOffer } from "../../trips/useSetupUpdateOffer";
import { createLadderFormSchema, ladderFieldsSchema, resolveCharges, type LadderValues } from "./ladder-form-schema";
import { LadderFields } from "./LadderFields";
import { useChargeCorrectionOffer } from "./useChargeCorrectionOffer";

const createLadderForm = (units: UnitFormatter): RecordForm<"ladderTests", LadderValues> => ({
  table: "ladderTests",
  noun: "ladder",
  schema: createLadderFormSchema(units),
  Fields: LadderFields,
  getNewValues: (logbook) => {
    const findOnlyRowId = (table: "guns" | "recipes"): string | undefined => {
      const rows = logbook.listRows(table);
      return rows.length === 1 ? rows[0]!.id : undefined;
    };
    return {
      name: `Ladder ${formatDate(Date.now())}`,
      recipeId: findOnlyRowId("recipes"),
      gunId: findOnlyRowId("guns"),
      chargeMode: "series",
    };
  },
  getStoredValues: (ladderTest, logbook) => {
    const chargesGr = listLadderSteps(logbook, ladderTest.id).map(({ chargeGr }) => chargeGr);
    return { ...ladderTest, chargeMode: "list", chargeList: formatCharges(chargesGr, units).join(" ") };
  },
  saveRecord: (transaction, { logbook, row, rowId, values, changedValues }) => {
    if (row) transaction.updateRow("ladderTests", row, ladderFieldsSchema.partial().parse(changedValues));
    else transaction.insertRow("ladderTests", ladderFieldsSchema.parse(values), rowId);
    const hasChargeEdits = Object.keys(changedValues).some((field) => !(field in ladderFieldsSchema.shape));
    const result = resolveCharges(values, units);
    if (hasChargeEdits && result?.isValid) writeLadderCharges(transaction, logbook, rowId, result.chargesGr, units);
  },
});

export const LadderEditorScreen = ({ route, navigation }: ScreenProps<"LadderEditor">): ReactNode => {
  const { ladderTestId, recipeId } = route.params;
  const units = useUnits();
  const { store } = useSession();
  const offerSetupUpdates = useSetupUpdateOffer();
  const offerChargeCorrections = useChargeCorrectionOffer();
  const [previousSteps] = useState(() => (ladderTestId ? listLadderSteps(store, ladderTestId) : []));

  const leaveEditor = async (rowId: string, previousLadder: Row<"ladderTests"> | undefined): Promise<void> => {
    if (!ladderTestId) return navigation.replace("LadderDetail", { ladderTestId: rowId });
    navigation.goBack();
    const ladderTest = store.getRow("ladderTests", rowId);
    if (!ladderTest || !previousLadder) return;
    await offerChargeCorrections(rowId, previousSteps);
    offerSetupUpdates(
      () => listLadderSetupUpdates(store, ladderTest, previousLadder),
      () => listLadderPhotoUpdates(store, ladderTest, previousLadder),
    );
  };

  return (
    <RecordEditor
      form={useMemo(() => createLadderForm(units), [units])}
      rowId={ladderTestId}
      initialValues={recipeId ? { recipeId } : undefined}
      canDelete={false}
      onSaved={leaveEditor}
    />
  );
};
