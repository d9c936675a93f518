import { targetPhotoSchema } from "@cloverleaf/core/schema";
import type { Quantity } from "@cloverleaf/core/units";
import { useEffect, type ReactNode } from "react";
import { NumberInput } from "../../../components";
import { useUnits } from "../../../hooks";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

type OverrideProps = Props & {
  name: "distanceYd" | "bulletDiameterIn";
  label: string;
  unit: Quantity;
  help?: string;
  /** The value in use, shown while the input is blank. */
  resolvedValue: number | null | undefined;
  onValidityChange?(isValid: boolean): void;
};

const OverrideInput = ({ editor, name, resolvedValue, onValidityChange, ...inputProps }: OverrideProps): ReactNode => {
  const placeholder = useUnits().formatValue(inputProps.unit, resolvedValue);
  return (
    <NumberInput
      {...inputProps}
      schema={targetPhotoSchema.shape[name].unwrap().unwrap()}
      value={editor.draft[name]}
      placeholder={resolvedValue ? placeholder : undefined}
      onChange={(value, isValid) => {
        editor.setFields({ [name]: value });
        onValidityChange?.(isValid);
      }}
    />
  );
};

export const TargetDistanceInput = ({ editor }: Props): ReactNode => {
  const { setIsDistanceValid } = editor;
  // Invalid text is discarded with the input.
  useEffect(() => () => setIsDistanceValid(true), [setIsDistanceValid]);
  const distanceYd = editor.selectedGroup?.distanceYd;
  const help = distanceYd ? "For every group on this photo." : "Needed for the angle and the clicks.";
  return (
    <OverrideInput
      editor={editor}
      name="distanceYd"
      label="Target distance"
      unit="distance"
      help={help}
      resolvedValue={distanceYd}
      onValidityChange={setIsDistanceValid}
    />
  );
};

export const BulletDiameterInput = ({ editor }: Props): ReactNode => (
  <OverrideInput
    editor={editor}
    name="bulletDiameterIn"
    label="Bullet diameter"
    unit="fineLength"
    resolvedValue={editor.bulletDiameterIn}
  />
);
