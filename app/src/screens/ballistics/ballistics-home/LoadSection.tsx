import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Button, CollapsibleSection, HelpText, RecordPicker } from "../../../components";
import { EditorContext, useAccountValue, useAppNavigation, useSession, useUnits } from "../../../hooks";
import { formatLoadSummary, LOAD_CHOICE, suggestAmmoId, type BallisticsSetup } from "../../../services/ballistics";
import { ammoForm, getNewAmmoValues, gunForm } from "../../gear/forms";
import { formatClickValue, getAmmoMetadata } from "../../gear/gear-text";

export const LoadSection = ({ setup: { gun, ammo, load } }: { setup: BallisticsSetup }): ReactNode => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const [, setLoadChoice] = useAccountValue(LOAD_CHOICE);
  const summary = load
    ? joinMetadata([formatLoadSummary(load, units), load.optic && `${formatClickValue(load.optic, units)} clicks`])
    : joinMetadata([gun?.name ?? "No gun", ammo?.name ?? "No ammo"]);

  return (
    <CollapsibleSection title="Load profile" summary={summary} isInitiallyExpanded={!load}>
      {/* A new record would otherwise be staged in the conditions form, which is never saved. */}
      <EditorContext value={null}>
        <RecordPicker
          isRequired
          label="Gun"
          form={gunForm}
          value={gun?.id}
          onChange={(gunId) => setLoadChoice({ gunId, ammoId: suggestAmmoId(store, gunId, ammo?.id) })}
        />
        <RecordPicker
          isRequired
          label="Ammo or recipe"
          form={ammoForm}
          newRecordValues={getNewAmmoValues(gun)}
          getMetadata={(row) => getAmmoMetadata(row, units)}
          value={ammo?.id}
          onChange={(ammoId) => setLoadChoice({ gunId: gun?.id ?? null, ammoId })}
        />
      </EditorContext>
      {load && <HelpText>{summary}</HelpText>}
      {gun && ammo && (
        <Button
          label="Edit velocity and zero"
          onPress={() => navigation.navigate("LoadProfileEditor", { gunId: gun.id, ammoId: ammo.id })}
        />
      )}
    </CollapsibleSection>
  );
};
