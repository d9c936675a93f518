import type { ReactNode } from "react";
import { Banner } from "../../../components";
import { useRow, useUnits } from "../../../hooks";
import { updateGroup, type LoggedGroup } from "../../../services/targets";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor; group: LoggedGroup };

/** Shown when `group` is measured at another distance than its string's, since only the user knows which is right. */
export const DistanceMismatchBanner = ({ editor, group }: Props): ReactNode => {
  const units = useUnits();
  const stringDistanceYd = useRow("shotStrings", group.stringId)?.distanceYd;
  const groupText = units.formatQuantity("distance", group.distanceYd);
  const stringText = units.formatQuantity("distance", stringDistanceYd);
  if (stringDistanceYd == null || stringText === groupText) return null;
  const clearOverrides = (): void =>
    editor.editDraft((draft) => updateGroup({ ...draft, distanceYd: null }, group.id, { distanceYd: null }));
  return (
    <Banner
      message={`This photo is set to ${groupText}, but the string to ${stringText}.`}
      action={{ label: `Use ${stringText}`, onPress: clearOverrides }}
    />
  );
};
