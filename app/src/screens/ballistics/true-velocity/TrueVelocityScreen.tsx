import { catchBallisticsFailure, solveAtRange, solveTrueVelocity } from "@cloverleaf/core/ballistics";
import { angularUnitSchema, createRangeSchema, distanceYdSchema } from "@cloverleaf/core/schema";
import { convertToUnit, createUnit } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { Banner, Button, NumberInput, RadioInput, Screen, Section, ValueRow } from "../../../components";
import { useAccountValue, useAppNavigation, useCommit, useSession, useUnits } from "../../../hooks";
import {
  BLANK_TRUING_FIELDS,
  describeFailure,
  formatConditions,
  getInchesPerDropUnit,
  getMuzzleVelocity,
  HOLD_DISTANCE_YD,
  saveLoadProfile,
  type DropMeasure,
  type SolvableLoad,
} from "../../../services/ballistics";
import { LoadGuard, LoadHeading } from "../parts";
import { useAngleUnit } from "../useBallisticsSetup";
import { TruingSummary } from "./TruingSummary";

const TITLE = "True velocity";
const observedDropSchema = createRangeSchema(-1_000, 20_000);

const TrueVelocityView = ({ load }: { load: SolvableLoad }): ReactNode => {
  const { inputs, optic, loadIds, profile } = load;
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const [distanceYd, setDistanceYd] = useState(useAccountValue(HOLD_DISTANCE_YD)[0]);
  const [measure, setMeasure] = useState<DropMeasure>(useAngleUnit(load)[0]);
  // In `measure`, or in inches for a length; positive below the line of sight.
  const [observedDrop, setObservedDrop] = useState<number | null>(null);

  const lengthUnit = units.getUnit("length");
  const dropUnit = measure === "length" ? lengthUnit : createUnit(measure, measure === "clicks" ? 0 : 2);
  const inchesPerUnit = distanceYd && getInchesPerDropUnit(measure, distanceYd, optic);
  const predictedRow = distanceYd ? catchBallisticsFailure(() => solveAtRange(inputs, distanceYd)).value : null;
  const predictedDrop =
    predictedRow && inchesPerUnit ? convertToUnit(-predictedRow.dropIn / inchesPerUnit, dropUnit) : null;
  // An earlier truing may be a mistake, so the limit and the warning refer to the velocity that it replaced.
  const baseVelocity =
    getMuzzleVelocity(store, loadIds, profile && { ...profile, ...BLANK_TRUING_FIELDS }) ?? load.velocity;
  const baseInputs = { ...inputs, muzzleVelocityFps: baseVelocity.velocityFps };
  const truing =
    distanceYd && inchesPerUnit && observedDrop !== null
      ? catchBallisticsFailure(() =>
          solveTrueVelocity(baseInputs, { distanceYd, dropIn: -observedDrop * inchesPerUnit }, optic),
        )
      : null;

  const selectMeasure = (nextMeasure: DropMeasure): void => {
    if (nextMeasure !== measure) setObservedDrop(null);
    setMeasure(nextMeasure);
  };
  const saveVelocity = (): void => {
    if (!truing?.value) return;
    const fields = { trueVelocityFps: truing.value.velocityFps, truedAt: Date.now() };
    const undoMessage = `Ballistics now uses ${units.formatQuantity("velocity", fields.trueVelocityFps)}.`;
    if (
      commit("Save trued velocity", (transaction) => saveLoadProfile(transaction, store, loadIds, fields), {
        undoMessage,
      })
    )
      navigation.goBack();
  };
  const resetVelocity = (): void =>
    void commit(
      "Reset trued velocity",
      (transaction) => saveLoadProfile(transaction, store, loadIds, BLANK_TRUING_FIELDS),
      {
        undoMessage: "Trued velocity reset.",
      },
    );

  return (
    <Screen
      title={TITLE}
      footer={
        <Button variant="primary" label="Save to load profile" isDisabled={!truing?.value} onPress={saveVelocity} />
      }
    >
      <LoadHeading load={load} conditionsText={formatConditions(inputs, units)} />
      <Section title="Where it hit">
        <NumberInput
          label="Distance"
          unit="distance"
          schema={distanceYdSchema}
          value={distanceYd}
          onChange={setDistanceYd}
        />
        <RadioInput<DropMeasure>
          isLabelHidden
          label="Drop unit"
          options={[
            ...angularUnitSchema.options,
            ...(optic ? [{ value: "clicks" as const, label: "Clicks" }] : []),
            { value: "length", label: lengthUnit.symbol },
          ]}
          value={measure}
          onChange={selectMeasure}
        />
        <NumberInput
          key={measure}
          label="Observed drop"
          unit={dropUnit}
          schema={observedDropSchema}
          value={observedDrop}
          onChange={setObservedDrop}
          help={
            measure === "length"
              ? "How far below the aim point the group was, with the turret at zero."
              : "All the elevation that centred the group, dialled plus held."
          }
        />
        <ValueRow
          label="Predicted drop"
          value={
            predictedDrop === null
              ? null
              : `${units.formatNumber(predictedDrop, dropUnit.fractionDigits)} ${dropUnit.symbol}`
          }
        />
        {truing?.failure && <Banner isWarning message={describeFailure(truing.failure, units)} />}
        {truing?.value && (
          <TruingSummary
            velocity={baseVelocity}
            optic={optic}
            result={truing.value}
            isSubsonic={predictedRow?.isSubsonic ?? false}
          />
        )}
      </Section>
      {load.velocity.source === "trued" && (
        <Button variant="destructive" label="Reset trued velocity" onPress={resetVelocity} />
      )}
    </Screen>
  );
};

export const TrueVelocityScreen = (): ReactNode => (
  <LoadGuard title={TITLE}>{(load) => <TrueVelocityView load={load} />}</LoadGuard>
);
