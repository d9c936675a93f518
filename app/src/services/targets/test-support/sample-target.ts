import { createId, type RowFields } from "@cloverleaf/core/schema";
import { createTestStore } from "../../store/test-support";
import { loadDraft, saveDraft, type AnalysisDraft } from "../analysis-draft";

/** The photo shows 20 × 20 in. Returns the image point `xIn` right of its centre and `yIn` above it. */
export const createImagePoint = (xIn: number, yIn: number) => ({ x: 0.5 + xIn / 20, y: 0.5 - yIn / 20 });

/** Returns a store with a trip at 100 yd, a .308 with 0.25 MOA clicks, and one scaled photo without holes. */
export const createSampleTarget = (tripFields: Partial<RowFields<"trips">> = {}) => {
  const store = createTestStore();
  const insertRow = (table, fields) =>
    store.commit("Add", (transaction) => transaction.insertRow(table, fields)).result;
  const updateRow = (table, row, fields) =>
    store.commit("Edit", (transaction) => transaction.updateRow(table, row, fields));
  const optic = insertRow("optics", { name: "Scope", clickValue: 0.25, clickUnit: "MOA" });
  const gun = insertRow("guns", {
    name: "Rifle",
    type: "rifle",
    caliber: ".308 Win",
    opticId: optic.id,
    zeroYd: 100,
    sightHeightIn: 1.5,
  });
  const ammo = insertRow("ammo", { name: "Match", type: "rifle", bc: 0.462, bcModel: "G1", velocityFps: 2650 });
  const trip = insertRow("trips", {
    date: "2026-05-01",
    distanceYd: 100,
    gunId: gun.id,
    ammoId: ammo.id,
    ...tripFields,
  });
  const scale = { start: createImagePoint(-5, 0), end: createImagePoint(5, 0), lengthIn: 10 };
  const addPhoto = () =>
    insertRow("targetPhotos", {
      tripId: trip.id,
      fileRef: createId(),
      widthPx: 2000,
      heightPx: 2000,
      takenAt: 1,
      scale,
    });
  const photo = addPhoto();
  const readDraft = () =>
    loadDraft(store, store.getRow("targetPhotos", photo.id), {
      lengthIn: null,
      sheetWidthIn: null,
      sheetHeightIn: null,
    });
  return {
    store,
    optic,
    gun,
    ammo,
    trip,
    photo,
    insertRow,
    updateRow,
    addPhoto,
    readDraft,
    addString: (fields: Partial<RowFields<"shotStrings">> = {}) =>
      insertRow("shotStrings", {
        tripId: trip.id,
        gunId: gun.id,
        state: "ended",
        startedAt: store.listRows("shotStrings").length,
        ...fields,
      }),
    commitDraft: (draft: AnalysisDraft, base = readDraft()) =>
      store.commit("Save", (transaction) => saveDraft(transaction, store, photo, base, draft)),
    /** Adds a group aimed at the photo's centre. */
    addGroup: (holesIn: [number, number][], fields: Partial<RowFields<"groups">> = {}) => {
      const index = store.listRows("groups").length;
      const group = insertRow("groups", { photoId: photo.id, index, aimPoint: createImagePoint(0, 0), ...fields });
      for (const holeIn of holesIn)
        insertRow("impacts", {
          photoId: photo.id,
          groupId: group.id,
          source: "manual",
          ...createImagePoint(...holeIn),
        });
      return group;
    },
  };
};
