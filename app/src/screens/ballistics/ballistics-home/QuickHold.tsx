import { catchBallisticsFailure, computeHold, solveAtRange } from "@cloverleaf/core/ballistics";
import { distanceYdSchema } from "@cloverleaf/core/schema";
import { createUnit, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, FieldRow, HelpText, NumberField, NumberInput } from "../../../components";
import { useAccountValue, useUnits } from "../../../hooks";
import {
  describeFailure,
  formatIncline,
  formatRangeRow,
  formatWind,
  HOLD_DISTANCE_YD,
  type SolvableLoad,
} from "../../../services/ballistics";
import { AngleUnitInput, HoldReadout, OutdatedVelocityBanner } from "../parts";
import { LoadSwitcher } from "./LoadSwitcher";
import { useAngleUnit } from "../useBallisticsSetup";
import type { ConditionsEditor } from "./useConditionsEditor";
import { WindHourField } from "./WindHourField";

const DEGREES = createUnit("°");

type Props = { load: SolvableLoad; conditions: ConditionsEditor };

export const QuickHold = ({ load, conditions: { editor, isValid: areConditionsValid } }: Props): ReactNode => {
  const units = useUnits();
  const [angleUnit] = useAngleUnit(load);
  const [distanceYd, setDistanceYd] = useAccountValue(HOLD_DISTANCE_YD);
  const solution =
    areConditionsValid && distanceYd !== null
      ? catchBallisticsFailure(() => solveAtRange(load.inputs, distanceYd))
      : null;
  const row = solution?.value;

  const describeImpact = (): string => {
    if (!areConditionsValid) return "Correct the conditions first.";
    if (!row) return solution ? "No hold at this distance." : "Type a distance to see its hold.";
    const { velocity, energy, time } = formatRangeRow(row, { units, angleUnit, hasSpinDrift: false });
    return joinMetadata([velocity, row.energyFtLb !== null && energy, time, row.isSubsonic && "subsonic"]);
  };

  return (
    <View role="group" aria-label="Quick hold" className="gap-2">
      <LoadSwitcher load={load} />
      <FieldRow>
        <NumberInput
          label="Distance"
          unit="distance"
          schema={distanceYdSchema}
          value={distanceYd}
          onChange={setDistanceYd}
        />
        <AngleUnitInput load={load} />
      </FieldRow>
      <HoldReadout hold={row ? computeHold(row, angleUnit, load.optic) : null} />
      <View className="flex-row gap-3">
        <View className="flex-[4]">
          <NumberField control={editor.control} name="weather.windMph" label="Wind" unit="wind" />
        </View>
        <View className="flex-[3]">
          <WindHourField control={editor.control} />
        </View>
        <View className="flex-[3]">
          <NumberField control={editor.control} name="inclineDeg" label="Incline" unit={DEGREES} />
        </View>
      </View>
      <View>
        <HelpText>
          {areConditionsValid ? `With ${formatWind(load.inputs, units)}, ${formatIncline(load.inputs, units)}` : " "}
        </HelpText>
        <HelpText>{describeImpact()}</HelpText>
      </View>
      {solution?.failure?.code === "distance-unreachable" && (
        <Banner isWarning message={describeFailure(solution.failure, units)} />
      )}
      <OutdatedVelocityBanner load={load} />
    </View>
  );
};
