import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { listStringPhotos, type PhotoUpdate, type StringUpdate } from "../trips";
import { getGroupGear, getGunOptic } from "./target-setup";

const replaceClickSizes = (
  transaction: Transaction,
  groups: readonly Row<"groups">[],
  optic: Row<"optics"> | undefined,
): void => {
  const { clickValue = null, clickUnit = null } = optic ?? {};
  for (const group of groups) transaction.updateRow("groups", group, { clickValue, clickUnit });
};

/** Writes `fields`. Another gun also replaces the click size that the string's groups were saved with. */
export const applyStringUpdate = (
  transaction: Transaction,
  logbook: LogbookReader,
  { shotString, fields }: StringUpdate,
): void => {
  transaction.updateRow("shotStrings", shotString, fields);
  if (!("gunId" in fields)) return;
  const groups = listStringPhotos(logbook, shotString)
    .flatMap(({ id }) => logbook.listChildRows("groups", id))
    .filter(({ stringId }) => stringId === shotString.id);
  replaceClickSizes(transaction, groups, getGunOptic(logbook, fields.gunId));
};

/** Writes `fields`. Another gun also replaces the click size of the photo's groups that have no string's gun. */
export const applyPhotoUpdate = (
  transaction: Transaction,
  logbook: LogbookReader,
  { photo, fields }: PhotoUpdate,
): void => {
  const { gun } = getGroupGear(logbook, transaction.updateRow("targetPhotos", photo, fields), null);
  if (!("gunId" in fields)) return;
  const groups = logbook
    .listChildRows("groups", photo.id)
    .filter(({ stringId }) => logbook.getRow("shotStrings", stringId)?.gunId == null);
  replaceClickSizes(transaction, groups, getGunOptic(logbook, gun?.id));
};
