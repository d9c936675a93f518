import { bulletDiameterInSchema, distanceYdSchema } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { NumberInput } from "../../../components";
import { useUnits } from "../../../hooks";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

/** A blank input shows the string's or trip's value as its placeholder, and uses it. */
export const TargetDistanceInput = ({ editor }: Props): ReactNode => {
  const units = useUnits();
  const distanceYd = editor.selectedGroup?.distanceYd;
  return (
    <NumberInput
      label="Target distance"
      unit="distance"
      schema={distanceYdSchema}
      value={editor.draft.distanceYd}
      placeholder={distanceYd ? units.formatValue("distance", distanceYd) : undefined}
      help={distanceYd ? "For every group on this photo." : `Needed for ${units.preferences.angle} and clicks.`}
      onChange={(value) => editor.setFields({ distanceYd: value })}
    />
  );
};

export const BulletDiameterInput = ({ editor }: Props): ReactNode => {
  const units = useUnits();
  return (
    <NumberInput
      label="Bullet diameter"
      unit="fineLength"
      schema={bulletDiameterInSchema}
      value={editor.draft.bulletDiameterIn}
      placeholder={editor.bulletDiameterIn ? units.formatValue("fineLength", editor.bulletDiameterIn) : undefined}
      onChange={(value) => editor.setFields({ bulletDiameterIn: value })}
    />
  );
};
