import { COMPONENT_KINDS } from "@cloverleaf/core/inventory";
import { type Change, deriveId } from "@cloverleaf/core/schema";
import { createList, createRowGenerator, type RowGenerator } from "./row-generator";

/** Each trip has 5 strings of 10 shots, so these sizes hold 10,000 and 100,000 shots. */
const TRIP_COUNTS = { usual: 200, large: 2_000 } as const;
export type LogbookSize = keyof typeof TRIP_COUNTS;
export const LOGBOOK_SIZES = Object.keys(TRIP_COUNTS) as readonly LogbookSize[];

const FIRST_TRIP_TIME = Date.UTC(2016, 0, 1, 9);
const TEN_YEARS_MS = 3_652 * 86_400_000;
const CALIBERS = ["6.5 Creedmoor", ".308 Winchester", ".223 Remington", "6mm Dasher"];

/** Adds a gun with its accessories, a recipe with its components, and a range. */
const addGear = ({ addRow, drawId, pickItem }: RowGenerator, index: number) => {
  const caliber = pickItem(CALIBERS);
  const opticId = addRow("optics", { name: `Scope ${index}`, clickValue: 0.1, clickUnit: "MIL" });
  const gunId = addRow("guns", {
    name: `Rifle ${index}`,
    type: "rifle",
    caliber,
    opticId,
    barrelLengthIn: 24,
    twistInPerTurn: 8,
    sightHeightIn: 1.9,
    zeroYd: 100,
  });
  addRow("gunPhotos", { gunId, fileRef: drawId(), widthPx: 2_048, heightPx: 1_536, takenAt: FIRST_TRIP_TIME });
  addRow("barrelChanges", { gunId, installedAt: FIRST_TRIP_TIME + TEN_YEARS_MS / 2 });
  addRow("magazines", { name: `Magazine ${index}`, gunId });
  addRow("notes", { title: `Note ${index}`, body: "Action screws at 55 in-lb. ".repeat(10) });
  const suppressorId = addRow("suppressors", { name: `Suppressor ${index}`, gunId });
  const componentIds = COMPONENT_KINDS.map((kind) =>
    addRow("components", { kind, name: `${kind} ${index}`, unit: kind === "powder" ? "lb" : "count" }),
  );
  const [powderId, primerId, brassId, bulletId] = componentIds;
  const charge = { powderId, primerId, brassId, bulletId, chargeGr: 41.5 };
  const load = { name: `Load ${index}`, caliber, bulletGr: 140, bc: 0.315, bcModel: "G7" } as const;
  const recipeId = addRow("recipes", { ...load, ...charge, coalIn: 2.8 });
  const ammoId = addRow("ammo", { ...load, type: "rifle", recipeId, bulletDiameterIn: 0.264, velocityFps: 2_700 });
  addRow("loadProfiles", { gunId, ammoId, measuredVelocityFps: 2_705 }, deriveId(gunId, ammoId));
  const rangeId = addRow("ranges", { name: `Range ${index}` });
  return { gunId, ammoId, suppressorId, recipeId, rangeId, componentIds, charge };
};

const addTargetPhoto = (
  { addRow, drawId, drawNormal }: RowGenerator,
  tripId: string,
  stringIds: string[],
  takenAt: number,
): void => {
  const scale = { start: { x: 0.1, y: 0.1 }, end: { x: 0.9, y: 0.1 }, lengthIn: 8 };
  const photoId = addRow("targetPhotos", {
    tripId,
    fileRef: drawId(),
    widthPx: 1_536,
    heightPx: 2_048,
    takenAt,
    distanceYd: 100,
    scale,
  });
  stringIds.forEach((stringId, index) => {
    const aimPoint = { x: 0.5, y: (index + 1) / (stringIds.length + 1) };
    const groupId = addRow("groups", { photoId, index, aimPoint, stringId, clickValue: 0.1, clickUnit: "MIL" });
    createList(5, () =>
      addRow("impacts", {
        photoId,
        groupId,
        x: drawNormal(aimPoint.x, 0.03),
        y: drawNormal(aimPoint.y, 0.02),
        source: "photo",
      }),
    );
  });
};

const addTrip = (generator: RowGenerator, gear: ReturnType<typeof addGear>, tripIndex: number, time: number): void => {
  const { addRow, drawNormal, pickItem } = generator;
  const { gunId, ammoId, suppressorId, rangeId, recipeId, charge } = gear;
  const weather = {
    tempF: Math.round(drawNormal(60, 12)),
    pressureInHg: 29.1,
    humidityPct: 45,
    windMph: 6,
    windDirDeg: 90,
  };
  const defaults = { gunId, ammoId, distanceYd: pickItem([100, 100, 300, 600]) };
  const date = new Date(time).toISOString().slice(0, 10);
  const tripId = addRow("trips", {
    ...defaults,
    date,
    rangeId,
    weather,
    notes: `Practice day ${tripIndex}`,
    isClosed: true,
  });

  const stringIds = createList(5, (stringIndex) => {
    const startedAt = time + stringIndex * 900_000;
    const stringId = addRow("shotStrings", {
      ...defaults,
      ...charge,
      tripId,
      suppressorId,
      state: "ended",
      startedAt,
      endedAt: startedAt + 600_000,
    });
    createList(10, (shotIndex) =>
      addRow("shots", {
        stringId,
        firedAt: startedAt + shotIndex * 30_000,
        velocityFps: Math.round(drawNormal(2_700, 9)),
        source: "chrono",
      }),
    );
    return stringId;
  });

  if (tripIndex % 2 === 0) addTargetPhoto(generator, tripId, stringIds.slice(0, 2), time);
  else
    addRow("stockEntries", {
      itemId: pickItem(gear.componentIds),
      kind: "purchase",
      quantity: 7_000,
      totalPrice: 60,
      recordedAt: time,
    });
  if (tripIndex % 5 === 0) addRow("gunCleanings", { gunId, cleanedAt: time });
  if (tripIndex % 20 === 0) {
    const ladderTestId = addRow("ladderTests", { name: `Ladder ${date}`, recipeId, gunId });
    stringIds.forEach((stringId, index) =>
      addRow("ladderSteps", { ladderTestId, chargeGr: 40.5 + index / 2, stringId }),
    );
  }
};

/** Returns ten years of rows in every table, parents first. The result depends only on `size` and `seed`. */
export const generateLogbook = (size: LogbookSize, seed = 1): Change[] => {
  const generator = createRowGenerator(seed, FIRST_TRIP_TIME);
  const tripCount = TRIP_COUNTS[size];
  const gearSets = createList(tripCount / 20, (index) => addGear(generator, index));
  createList(tripCount, (index) =>
    addTrip(
      generator,
      generator.pickItem(gearSets),
      index,
      FIRST_TRIP_TIME + Math.round((index / tripCount) * TEN_YEARS_MS),
    ),
  );
  return generator.changes;
};
