import { gunSchema, opticSchema, tripSchema } from "@cloverleaf/core/schema";
import { act, screen } from "@testing-library/react-native";
import { createTestReplica } from "../../services/store/test-support";
import { fillField, pressButton, renderScreen } from "../../test-support/render-screen";
import { NumberField } from "../number-field/NumberField";
import { RecordField } from "../record-picker/RecordField";
import { TextField } from "../text-field/TextField";
import { RecordEditor } from "./RecordEditor";

const onGunChange = jest.fn();
const createForm = (noun, schema, newValues, renderFields) => ({
  table: `${noun}s`,
  noun,
  schema: schema.omit({ id: true, updatedAt: true }),
  getNewValues: () => newValues,
  Fields: ({ editor }) => renderFields(editor.control),
});
const opticForm = createForm("optic", opticSchema, { clickValue: 0.1, clickUnit: "MIL" }, (control) => (
  <TextField control={control} name="name" label="Name" />
));
const gunForm = createForm("gun", gunSchema, { type: "rifle" }, (control) => (
  <>
    <TextField control={control} name="name" label="Name" />
    <RecordField control={control} name="opticId" label="Optic" form={opticForm} />
  </>
));
const tripForm = createForm("trip", tripSchema, { date: "2026-06-01" }, (control) => (
  <>
    <RecordField control={control} name="gunId" label="Gun" form={gunForm} onChange={onGunChange} />
    <NumberField control={control} name="weather.tempF" label="Temperature" />
    <NumberField control={control} name="weather.windMph" label="Wind" />
  </>
));

const renderStoredRecord = (form) => {
  const replica = createTestReplica();
  const rows = replica.store.commit("Seed", (transaction) => {
    const gun = transaction.insertRow("guns", { name: "Tikka", type: "rifle" });
    const weather = { tempF: 50, windMph: 5 };
    return { gun, trip: transaction.insertRow("trips", { date: "2026-06-01", gunId: gun.id, weather }) };
  }).result;
  renderScreen(<RecordEditor form={form} rowId={rows[form.noun].id} />, replica);
  const commitElsewhere = (write) => act(() => void replica.store.commit("Edit elsewhere", write));
  return { ...rows, store: replica.store, commitElsewhere };
};

const saveInlineRecord = async (noun) => {
  await pressButton(`Save ${noun}`);
  await act(() => jest.advanceTimersByTimeAsync(1000));
};

const addGunWithOptic = async () => {
  await pressButton("New gun");
  await fillField("Name", "Sako");
  await pressButton("New optic");
  await fillField("Name", "Mark 5");
  await saveInlineRecord("optic");
  await saveInlineRecord("gun");
};

test("nested inline records are written in the commit of the outermost form", async () => {
  const { store, syncEngine } = renderScreen(<RecordEditor form={tripForm} />);
  await addGunWithOptic();
  expect(store.listRows("guns")).toEqual([]);
  await pressButton("Save trip");
  const gun = store.getRow("guns", store.listRows("trips")[0].gunId);
  expect([gun.name, store.getRow("optics", gun.opticId).name]).toEqual(["Sako", "Mark 5"]);
  expect(syncEngine.listPendingEntries()).toHaveLength(1);
});

test("a double tap on an inline Save does not save the form under it", async () => {
  const { store } = renderScreen(<RecordEditor form={tripForm} />);
  await pressButton("New gun");
  await fillField("Name", "Sako");
  await pressButton("Save gun");
  await pressButton("Save trip");
  expect(store.listRows("trips")).toEqual([]);
});

test("the discard dialog names the inline records", async () => {
  renderScreen(<RecordEditor form={tripForm} />);
  await addGunWithOptic();
  await pressButton("Back");
  expect(screen.getByText(/discarded too: Mark 5, Sako/)).toBeOnTheScreen();
});

test("the picker reports a change only for another choice", async () => {
  renderStoredRecord(tripForm);
  onGunChange.mockClear();
  await pressButton("Gun: Tikka");
  await pressButton("Tikka, Chosen");
  await pressButton("Gun: Tikka");
  await pressButton("None");
  expect(onGunChange.mock.calls).toEqual([[null]]);
});

test("saving keeps what changed elsewhere, inside the weather too", async () => {
  const { store, trip, commitElsewhere } = renderStoredRecord(tripForm);
  await fillField("Temperature", "61");
  commitElsewhere((transaction) =>
    transaction.updateRow("trips", trip, { notes: "Mirage", weather: { tempF: 50, windMph: 12 } }),
  );
  await pressButton("Save trip");
  expect(store.getRow("trips", trip.id)).toMatchObject({ notes: "Mirage", weather: { tempF: 61, windMph: 12 } });
});

test("a record deleted while open says so, and saving restores it with the edit", async () => {
  const { store, gun, commitElsewhere } = renderStoredRecord(gunForm);
  await fillField("Name", "Tikka T3x");
  commitElsewhere((transaction) => transaction.deleteRow("guns", gun));
  expect(screen.getByText("This gun was deleted. Saving brings it back.")).toBeOnTheScreen();
  await pressButton("Save gun");
  expect(store.listRows("guns")).toMatchObject([{ id: gun.id, name: "Tikka T3x" }]);
});

test("deleting asks first, and the toast on the next screen undoes it", async () => {
  const { store } = renderStoredRecord(gunForm);
  await pressButton("Delete gun");
  await pressButton("Cancel");
  expect(store.listRows("guns")).toHaveLength(1);
  await pressButton("Delete gun");
  await pressButton("Delete");
  expect(store.listRows("guns")).toEqual([]);
  await pressButton("Undo");
  expect(store.listRows("guns")).toHaveLength(1);
  expect(screen.queryByText("Deleted Tikka")).toBeNull();
});
