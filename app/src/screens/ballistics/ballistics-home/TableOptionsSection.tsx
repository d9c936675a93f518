import { angularUnitSchema, type AngularUnit } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { HelpText, RadioInput, Section } from "../../../components";
import { useAccountValue, useUnits } from "../../../hooks";
import { MAX_RANGES, TABLE_OPTIONS, TABLE_STEPS, type SolvableLoad } from "../../../services/ballistics";
import { useAngleUnit } from "../useBallisticsSetup";

export const TableOptionsSection = ({ load }: { load: SolvableLoad }): ReactNode => {
  const units = useUnits();
  const [options, setOptions] = useAccountValue(TABLE_OPTIONS);
  const [angleUnit, setAngleUnit] = useAngleUnit(load);
  const { symbol } = units.getUnit("distance");
  const selectMeasure = (choice: AngularUnit | "length"): void => {
    setOptions({ ...options, measure: choice === "length" ? "length" : "angle" });
    if (choice !== "length") setAngleUnit(choice);
  };
  const offsetNote = load.inputs.zeroOffsetXIn
    ? " The sideways zero offset is only in the quick hold and the dope card."
    : "";

  return (
    <Section title="Range table">
      <RadioInput
        label={`Maximum range (${symbol})`}
        options={MAX_RANGES}
        value={options.maxRange}
        onChange={(maxRange) => setOptions({ ...options, maxRange })}
      />
      <RadioInput
        label={`Step (${symbol})`}
        options={TABLE_STEPS}
        value={options.step}
        onChange={(step) => setOptions({ ...options, step })}
      />
      <RadioInput<AngularUnit | "length">
        label="Table unit"
        options={[...angularUnitSchema.options, { value: "length", label: units.getUnit("length").symbol }]}
        value={options.measure === "length" ? "length" : angleUnit}
        onChange={selectMeasure}
      />
      <HelpText>{`Each direction is the way to dial or hold. Under them are velocity, energy and time of flight.${offsetNote}`}</HelpText>
    </Section>
  );
};
