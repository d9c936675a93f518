import type { ReactNode } from "react";
import { LinkRow } from "../../../components";
import { useAppNavigation, useRow } from "../../../hooks";
import { GEAR_FIELD_NAMES, type GearField, type LoadIds } from "../../../services/ballistics";

type Props = { gearField: GearField; loadIds: LoadIds };

/** Opens the editor that holds `gearField`, with the cursor in it. */
export const GearFieldLink = ({ gearField: { table, field }, loadIds }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const isRecipe = Boolean(useRow("ammo", loadIds.ammoId)?.recipeId);
  const openField = (): void => {
    // A handload has no published velocity.
    if (field === "velocityFps" && isRecipe) {
      navigation.navigate("LoadProfileEditor", { ...loadIds, focusedField: "measuredVelocityFps" });
    } else {
      const rowId = table === "guns" ? loadIds.gunId : loadIds.ammoId;
      navigation.navigate("GearEditor", { table, rowId, focusedField: field });
    }
  };
  return <LinkRow label={`Add ${GEAR_FIELD_NAMES[field]}`} onPress={openField} />;
};
