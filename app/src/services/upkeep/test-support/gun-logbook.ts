import type { Row, RowFields, TableName } from "@cloverleaf/core/schema";
import { createTestStore } from "../../store/test-support";

type StringSeed = Partial<RowFields<"shotStrings">> & { velocitiesFps?: readonly number[] };

/** Returns a real store with one gun and ammo. The strings of `addTrip` end at local noon, 1 ms apart. */
export const createGunLogbook = (gunFields: Partial<RowFields<"guns">> = {}) => {
  const store = createTestStore();
  const addRow = <Table extends TableName>(table: Table, fields: RowFields<Table>, rowId?: string): Row<Table> =>
    store.commit("Add row", (transaction) => transaction.insertRow(table, fields, rowId)).result;
  const gun = addRow("guns", { name: "Rifle", type: "rifle", ...gunFields });
  const ammo = addRow("ammo", { name: "Match", type: "rifle" });

  const addTrip = (tripFields: RowFields<"trips">, seeds: readonly StringSeed[]) => {
    const trip = addRow("trips", { gunId: gun.id, ammoId: ammo.id, ...tripFields });
    const shotStrings = seeds.map(({ velocitiesFps = [], ...fields }, index) => {
      const startedAt = Date.parse(`${trip.date}T12:00`) + index;
      const { id: tripId, gunId, ammoId, distanceYd } = trip;
      const shotString = addRow("shotStrings", {
        tripId,
        gunId,
        ammoId,
        distanceYd,
        state: "ended",
        startedAt,
        ...fields,
      });
      for (const velocityFps of velocitiesFps)
        addRow("shots", { stringId: shotString.id, firedAt: startedAt, velocityFps, source: "manual" });
      return shotString;
    });
    return { trip, shotStrings };
  };
  return { store, gun, ammo, addRow, addTrip };
};
