import { angularUnitSchema } from "@cloverleaf/core/schema";
import { UNITS, type UnitPreferences } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { RadioInput, Screen, Section } from "../../../components";
import { UNITS_PREFERENCE, useDeviceValue, useUnits } from "../../../hooks";
import { UnitPresetInput } from "./UnitPresetInput";

const UNITS_BY_QUANTITY = Object.entries({ ...UNITS, angle: angularUnitSchema.enum });

export const UnitsScreen = (): ReactNode => {
  const { preferences } = useUnits();
  const [, setPreferences] = useDeviceValue(UNITS_PREFERENCE);
  return (
    <Screen title="Units">
      <UnitPresetInput />
      <Section title="Each quantity">
        {UNITS_BY_QUANTITY.map(([quantity, units]) => (
          <RadioInput
            key={quantity}
            hasEqualWidths
            label={quantity}
            options={Object.keys(units)}
            value={preferences[quantity as keyof UnitPreferences]}
            onChange={(unit) => setPreferences({ ...preferences, [quantity]: unit })}
          />
        ))}
      </Section>
    </Screen>
  );
};
