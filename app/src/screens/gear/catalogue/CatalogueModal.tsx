import { findCaliber } from "@cloverleaf/core/calibers";
import {
  formatFactoryLoadName,
  searchFactoryLoads,
  type FactoryLoad,
  type FactoryLoadFilters,
} from "@cloverleaf/core/catalogue";
import type { RowFields } from "@cloverleaf/core/schema";
import { joinMetadata } from "@cloverleaf/core/units";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { CardList, Screen, ScreenModal, SearchInput } from "../../../components";
import { showDialog, useUnits } from "../../../hooks";
import { formatBallisticCoefficient } from "../gear-text";
import { CatalogueFilters } from "./CatalogueFilters";

type Props = {
  initialCaliber?: string | null;
  confirmLabel: string;
  onPick(fields: RowFields<"ammo">): void;
  onClose(): void;
};

const convertToAmmoFields = (load: FactoryLoad): RowFields<"ammo"> => {
  const { id, type, caliber, bulletGr, bulletDiameterIn, bc, bcModel, muzzleVelocityFps } = load;
  return {
    name: formatFactoryLoadName(load),
    factoryLoadId: id,
    type,
    caliber,
    bulletGr,
    bulletDiameterIn,
    bulletLengthIn: null,
    bc,
    bcModel,
    velocityFps: muzzleVelocityFps,
  };
};

const CatalogueSearch = ({ initialCaliber, confirmLabel, onPick }: Props): ReactNode => {
  const units = useUnits();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<FactoryLoadFilters>(() => ({
    caliber: initialCaliber ? findCaliber(initialCaliber)?.name : null,
  }));
  const loads = useMemo(() => searchFactoryLoads(query, filters), [query, filters]);
  const formatFigures = (load: FactoryLoad): string =>
    joinMetadata([
      units.formatQuantity("velocity", load.muzzleVelocityFps),
      `BC ${formatBallisticCoefficient(load, units)}`,
    ]);

  const confirmLoad = async (load: FactoryLoad): Promise<void> => {
    const barrelText =
      load.testBarrelIn === null
        ? "No test barrel length is listed."
        : `Test barrel: ${units.formatQuantity("length", load.testBarrelIn, 1)}.`;
    const message = `${load.caliber}\n${formatFigures(load)}\n\n${barrelText} These are the maker's figures; your gun's velocity will differ.`;
    if (await showDialog({ title: formatFactoryLoadName(load), message, confirmLabel }))
      onPick(convertToAmmoFields(load));
  };

  return (
    <>
      <View className="px-4">
        <SearchInput autoFocus label="Search factory loads" placeholder="Caliber, maker, weight" onSearch={setQuery} />
      </View>
      <CardList
        items={loads}
        scrollResetKey={query}
        describeItem={(load) => ({
          title: formatFactoryLoadName(load),
          metadata: [load.caliber],
          quantity: formatFigures(load),
        })}
        onPressItem={confirmLoad}
        header={<CatalogueFilters filters={filters} loadCount={loads.length} onChange={setFilters} />}
        empty={{
          title: "No results",
          message: "Try fewer words or other filters, or go back and type the figures from the box.",
        }}
      />
    </>
  );
};

export const CatalogueModal = (props: Props): ReactNode => (
  <ScreenModal label="Factory loads" onClose={props.onClose}>
    <Screen title="Factory loads" isScrollable={false}>
      <CatalogueSearch {...props} />
    </Screen>
  </ScreenModal>
);
