import { formatGroupOffset } from "@cloverleaf/core/groups";
import type { UnitFormatter } from "@cloverleaf/core/units";
import { Platform } from "react-native";
import type { ConnectionState } from "../../services/chronograph";
import { getHitOffset, type Hit, type Shot } from "../../services/recording";
import type { LogbookReader } from "../../services/store";

export const CHRONOGRAPH_STATE_LABELS: Record<ConnectionState, string> = {
  disconnected: "not connected",
  connecting: "connecting",
  connected: "connected",
  reconnecting: "link lost",
  "powered-off": "Bluetooth off",
  "permission-denied": "no permission",
  unsupported: "no Bluetooth",
};

/** Before API level 31, Android treats a scan as a use of location. */
const LOCATION_HINT =
  Platform.OS === "android" && Platform.Version < 31 ? " To scan, this phone also needs Location allowed and on." : "";

export const BLUETOOTH_PROBLEM_MESSAGES: Partial<Record<string, string>> = {
  "powered-off": "Bluetooth is off. Turn it on in the phone's settings.",
  "permission-denied": `Bluetooth permission is denied. Allow it in the phone's settings, or enter readings by hand.${LOCATION_HINT}`,
  unsupported: "This phone has no Bluetooth Low Energy, so enter readings by hand.",
  failed: `The scan failed. Turn Bluetooth off and on, then scan again.${LOCATION_HINT}`,
};

export const formatShotVelocity = ({ velocityFps }: Shot, units: UnitFormatter): string =>
  velocityFps === null ? "No reading" : units.formatQuantity("velocity", velocityFps);

/** Returns "1.00 in low, 0.25 in right". */
export const formatHitOffset = (logbook: LogbookReader, hit: Hit, units: UnitFormatter): string => {
  const offset = getHitOffset(logbook, hit);
  return (offset && formatGroupOffset({ offsetXIn: offset.x, offsetYIn: offset.y }, units)) ?? "Hit marked";
};
