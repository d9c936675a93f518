import type { TruingResult } from "@cloverleaf/core/ballistics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Banner, KeyNumber } from "../../../components";
import { useUnits } from "../../../hooks";
import { formatMuzzleVelocity, type SolvableLoad } from "../../../services/ballistics";
import { formatClickValue } from "../../gear/gear-text";

/** A chronograph or a barrel's length rarely explains more. */
const LARGE_CORRECTION_FRACTION = 0.05;

type Props = Pick<SolvableLoad, "velocity" | "optic"> & { result: TruingResult; isSubsonic: boolean };

export const TruingSummary = ({ velocity, optic, result, isSubsonic }: Props): ReactNode => {
  const units = useUnits();
  const { velocityFps, correctionFps, fpsPerClick } = result;
  const errorSize = optic ? `One click (${formatClickValue(optic, units)})` : units.formatAngle(0.1, "MIL", 1);
  return (
    <>
      <View className="gap-2 border-2 border-foreground p-3">
        <KeyNumber label="Corrected velocity" value={units.formatQuantity("velocity", velocityFps)} />
        <AppText>
          {`${units.formatQuantity("velocity", Math.abs(correctionFps))} ${correctionFps < 0 ? "slower" : "faster"} than ${formatMuzzleVelocity(velocity, units)}.`}
        </AppText>
        <AppText tone="secondary">
          {`${errorSize} of error at this distance is ${units.formatQuantity("velocity", fpsPerClick)}.${isSubsonic ? " The bullet is subsonic there, so an error in the BC also shows up as velocity." : ""}`}
        </AppText>
      </View>
      {Math.abs(correctionFps) > LARGE_CORRECTION_FRACTION * velocity.velocityFps && (
        <Banner
          isWarning
          message="That is a large change. Check the distance, zero, BC and conditions before you save it."
        />
      )}
    </>
  );
};
