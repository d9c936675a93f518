import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, HelpText } from "../../../components";
import { useCommit, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import {
  formatMuzzleVelocity,
  getMeasuredVelocityFields,
  getMuzzleVelocity,
  hasDifferentCharge,
  saveLoadProfile,
} from "../../../services/ballistics";

type Props = { shotString: Row<"shotStrings"> };

/** Makes a string's average the measured velocity. Renders only for an ended string with a gun, ammo and a velocity. */
export const MeasuredVelocityAction = ({ shotString }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const candidate = useLogbookQuery(
    (logbook) => {
      const { id, state, gunId, ammoId } = shotString;
      if (state !== "ended" || !gunId || !ammoId) return null;
      const averageFps = logbook.getShotSummary(id).avgFps;
      if (averageFps === null || hasDifferentCharge(logbook, shotString)) return null;
      return { averageFps, loadIds: { gunId, ammoId }, velocity: getMuzzleVelocity(logbook, { gunId, ammoId }) };
    },
    [shotString],
  );
  if (!candidate) return null;

  const { averageFps, loadIds, velocity } = candidate;
  const isInUse = velocity?.source === "measured" && velocity.velocityFps === averageFps;
  const saveAverage = (): void => {
    const fields = getMeasuredVelocityFields(shotString, averageFps);
    const truingNote = velocity?.source === "trued" ? " The trued velocity was cleared." : "";
    commit("Set measured velocity", (transaction) => saveLoadProfile(transaction, store, loadIds, fields), {
      undoMessage: `Ballistics now uses ${units.formatQuantity("velocity", averageFps)}.${truingNote}`,
    });
  };

  return (
    <View className="gap-1">
      {!isInUse && <Button label="Use as measured velocity" onPress={saveAverage} />}
      {velocity && (
        <HelpText>
          {`${isInUse ? "Ballistics uses this average:" : "In Ballistics, this average replaces"} ${formatMuzzleVelocity(velocity, units)}.`}
        </HelpText>
      )}
    </View>
  );
};
