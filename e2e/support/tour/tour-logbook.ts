import { copySampleLogbook, findUser } from "@cloverleaf/server";
import type { DevelopmentServer } from "../../../dev/src/server";
import { getSampleId } from "../../../server/src/demo/sample-builder";
import type { TestAccount } from "../account";

const NAMED_TABLES = [
  "guns",
  "ammo",
  "optics",
  "suppressors",
  "magazines",
  "ranges",
  "recipes",
  "components",
  "ladderTests",
] as const;
const LONG_NAME_SUFFIX = " Mountain Ultralight Stainless Special";

/** Writes the sample logbook, and the rows that it lacks for the tour: a recording string, a tray and a gun photo. */
export const seedTourLogbook = async (server: DevelopmentServer, account: TestAccount, hasLongNames: boolean) => {
  await copySampleLogbook(server.store, (await findUser(server.store, account.email)).id);
  const setup = { gunId: getSampleId("guns", "hunting"), ammoId: getSampleId("ammo", "hunting"), distanceYd: 100 };
  const trip = await account.insertRow("trips", {
    ...setup,
    date: "2026-10-03",
    rangeId: getSampleId("ranges", "club"),
    weather: { tempF: 48, pressureInHg: 29.2, humidityPct: 60, windMph: 12, windDirDeg: 135 },
  });
  const startedAt = Date.parse("2026-10-03T15:00:00Z");
  const { id } = await account.insertRow("shotStrings", { ...setup, tripId: trip.id, state: "recording", startedAt });
  for (const [index, stringId] of [id, id, id, null, null].entries()) {
    const firedAt = startedAt + index * 30_000;
    await account.insertRow("shots", { stringId, firedAt, velocityFps: 2640 + 7 * index, source: "chrono" });
  }
  const [{ fileRef, widthPx, heightPx, takenAt }] = await account.listRows("targetPhotos");
  await account.insertRow("gunPhotos", { gunId: getSampleId("guns", "match"), fileRef, widthPx, heightPx, takenAt });

  for (const table of hasLongNames ? NAMED_TABLES : []) {
    for (const row of await account.listRows(table))
      await account.insertRow(table, { ...row, name: row.name + LONG_NAME_SUFFIX }, row.id);
  }
};
