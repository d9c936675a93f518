import type { ReactNode } from "react";
import { FieldFrame, PromptInput, RadioInput } from "../../../components";
import { useUnits } from "../../../hooks";
import {
  CARD_STEPS,
  getWindSpeedsText,
  MAX_RANGES,
  type CardOptions,
  type SolvableLoad,
} from "../../../services/ballistics";
import { AngleUnitInput } from "../parts";

const ROW_MODE_OPTIONS = [
  { value: "steps", label: "Steps" },
  { value: "custom", label: "My list" },
] as const;
const SIZE_OPTIONS = [
  { value: "page", label: "Full page" },
  { value: "pocket", label: "Pocket card" },
] as const;

type Props = {
  load: SolvableLoad;
  options: CardOptions;
  onChange(options: CardOptions): void;
  distancesError: string | undefined;
  windSpeedsError: string | undefined;
};

export const CardOptionFields = ({ load, options, onChange, distancesError, windSpeedsError }: Props): ReactNode => {
  const units = useUnits();
  const { symbol } = units.getUnit("distance");
  const updateOptions = (changes: Partial<CardOptions>): void => onChange({ ...options, ...changes });
  const renderListField = (
    label: string,
    help: string,
    field: "distancesText" | "windSpeedsText",
    text: string,
    error: string | undefined,
  ): ReactNode => (
    <FieldFrame label={label} help={help} error={error}>
      {/* The decimal pads have no space key. */}
      <PromptInput
        label={label}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={text}
        onChangeText={(nextText) => updateOptions({ [field]: nextText })}
      />
    </FieldFrame>
  );

  return (
    <>
      <AngleUnitInput load={load} />
      <RadioInput
        label="Rows"
        options={ROW_MODE_OPTIONS}
        value={options.rowMode}
        onChange={(rowMode) => updateOptions({ rowMode })}
      />

      {options.rowMode === "steps" ? (
        <>
          <RadioInput
            label={`Maximum range (${symbol})`}
            options={MAX_RANGES}
            value={options.maxRange}
            onChange={(maxRange) => updateOptions({ maxRange })}
          />
          <RadioInput
            label={`Step (${symbol})`}
            options={CARD_STEPS}
            value={options.step}
            onChange={(step) => updateOptions({ step })}
          />
        </>
      ) : (
        renderListField(
          `Distances (${symbol})`,
          "For example 285 410 630.",
          "distancesText",
          options.distancesText,
          distancesError,
        )
      )}
      {renderListField(
        `Wind columns (${units.getUnit("wind").symbol})`,
        "Up to three speeds, with spaces between.",
        "windSpeedsText",
        getWindSpeedsText(options, units),
        windSpeedsError,
      )}
      <RadioInput
        label="Print size"
        options={SIZE_OPTIONS}
        value={options.size}
        onChange={(size) => updateOptions({ size })}
      />
    </>
  );
};
