import { IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import isDeepEqual from "fast-deep-equal";
import type { ReactNode } from "react";
import { RadioInput } from "../../../components";
import { UNITS_PREFERENCE, useDeviceValue, useUnits } from "../../../hooks";

const PRESETS = { Imperial: IMPERIAL_UNITS, Metric: METRIC_UNITS };
const PRESET_NAMES = ["Imperial", "Metric"] as const;

export const UnitPresetInput = (): ReactNode => {
  const { preferences } = useUnits();
  const [, setPreferences] = useDeviceValue(UNITS_PREFERENCE);
  return (
    <RadioInput
      hasEqualWidths
      isLabelHidden
      label="Unit preset"
      options={PRESET_NAMES}
      value={PRESET_NAMES.find((name) => isDeepEqual(PRESETS[name], preferences))}
      onChange={(name) => setPreferences(PRESETS[name])}
    />
  );
};
