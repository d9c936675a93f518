import type { LogbookStore } from "../logbook-store";

export const addShot = (store: LogbookStore, stringId: string | null, velocityFps: number, firedAt = velocityFps) =>
  store.commit("Record shot", (transaction) =>
    transaction.insertRow("shots", { stringId, firedAt, velocityFps, source: "manual" }),
  ).result;

export const addShotString = (store: LogbookStore, tripId: string) =>
  store.commit("Start string", (transaction) =>
    transaction.insertRow("shotStrings", { tripId, state: "recording", startedAt: 1 }),
  ).result;

export const addGun = (store: LogbookStore, name = "Tikka T3x") =>
  store.commit("Add gun", (transaction) => transaction.insertRow("guns", { name, type: "rifle" })).result;

export const renameGun = (store: LogbookStore, gunId: string, name: string) =>
  store.commit("Edit gun", (transaction) => transaction.updateRow("guns", store.getRow("guns", gunId)!, { name }));

/** Commits a trip with one string as a single queue entry. */
export const addTrip = (store: LogbookStore, velocitiesFps: readonly number[] = [2700, 2710, 2690]) =>
  store.commit("Add trip", (transaction) => {
    const trip = transaction.insertRow("trips", { date: "2026-05-01" });
    const shotString = transaction.insertRow("shotStrings", { tripId: trip.id, state: "ended", startedAt: 1 });
    const shots = velocitiesFps.map((velocityFps, firedAt) =>
      transaction.insertRow("shots", { stringId: shotString.id, firedAt, velocityFps, source: "manual" }),
    );
    return { trip, shotString, shots };
  }).result;

export const listVelocities = (store: LogbookStore, stringId: string | null) =>
  store.listChildRows("shots", stringId).map((shot) => shot.velocityFps);
