import type { RowFields } from "@cloverleaf/core/schema";
import { useMemo, useState, type ReactNode } from "react";
import { Screen, TabStrip } from "../../../components";
import { useCommit } from "../../../hooks";
import { CatalogueModal } from "../catalogue/CatalogueModal";
import { GEAR_KINDS, type GearLabel } from "./gear-kinds";
import { GearList } from "./GearList";

const GEAR_LABELS = Object.keys(GEAR_KINDS) as GearLabel[];

export const GearScreen = (): ReactNode => {
  const commit = useCommit();
  const [activeLabel, setActiveLabel] = useState<GearLabel>("Guns");
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);

  const addFactoryAmmo = (fields: RowFields<"ammo">): void => {
    if (commit(`Add ammo: ${fields.name}`, (transaction) => transaction.insertRow("ammo", fields)))
      setIsCatalogueOpen(false);
  };

  const list = useMemo(
    () => (
      <GearList
        key={activeLabel}
        kind={GEAR_KINDS[activeLabel]}
        secondaryAction={
          activeLabel === "Ammo" ? { label: "Factory loads", onPress: () => setIsCatalogueOpen(true) } : undefined
        }
      />
    ),
    [activeLabel],
  );

  return (
    <Screen title="Gear" isScrollable={false}>
      <TabStrip labels={GEAR_LABELS} activeLabel={activeLabel} onSelect={setActiveLabel} />
      {list}
      {isCatalogueOpen && (
        <CatalogueModal
          confirmLabel="Add to my ammo"
          onPick={addFactoryAmmo}
          onClose={() => setIsCatalogueOpen(false)}
        />
      )}
    </Screen>
  );
};
