import { findCaliber } from "@cloverleaf/core/calibers";

/** Returns the bullet diameter of `caliber`, unless the user typed a `diameterIn` other than that of `previousCaliber`. */
export const resolveBulletDiameterIn = (
  diameterIn: number | null | undefined,
  caliber: string,
  previousCaliber: string,
): number | null =>
  diameterIn != null && diameterIn !== findCaliber(previousCaliber)?.bulletDiameterIn
    ? diameterIn
    : (findCaliber(caliber)?.bulletDiameterIn ?? null);
