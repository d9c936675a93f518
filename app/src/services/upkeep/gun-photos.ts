import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";

/** Returns the photos of `gunId`, oldest first. */
export const listGunPhotos = (logbook: LogbookReader, gunId: string): Row<"gunPhotos">[] =>
  logbook
    .listRows("gunPhotos")
    .filter((photo) => photo.gunId === gunId)
    .sort((first, second) => first.takenAt - second.takenAt);
