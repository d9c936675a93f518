import { applyPhotoUpdate, applyStringUpdate, formatClickCorrection, listPhotoGroups } from ".";
import { createSampleTarget } from "./test-support/sample-target";

test("a corrected gun replaces the saved click size of its own groups", () => {
  const { store, trip, photo, addGroup, addString, insertRow, updateRow } = createSampleTarget();
  const optic = insertRow("optics", { name: "Mil scope", clickValue: 0.1, clickUnit: "MIL" });
  const gunId = insertRow("guns", { name: "Other rifle", type: "rifle", opticId: optic.id }).id;
  const shotString = addString();
  for (const stringId of [shotString.id, addString().id, null])
    addGroup([[0, -2]], { stringId, clickValue: 0.25, clickUnit: "MOA" });
  const applyUpdate = (action, update) => {
    store.commit("Test", (transaction) => action(transaction, store, update));
    return listPhotoGroups(store, photo.id).map(formatClickCorrection);
  };

  expect(applyUpdate(applyStringUpdate, { shotString, fields: { name: "Zero" } })).toEqual(["Up 8", "Up 8", "Up 8"]);
  expect(applyUpdate(applyStringUpdate, { shotString, fields: { gunId } })).toEqual(["Up 6", "Up 8", "Up 8"]);
  updateRow("trips", trip, { gunId });
  expect(applyUpdate(applyPhotoUpdate, { photo, fields: { gunId: null } })).toEqual(["Up 6", "Up 8", "Up 6"]);
});
