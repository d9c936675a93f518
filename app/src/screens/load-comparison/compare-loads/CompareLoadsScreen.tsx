import { useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { MissingRecordScreen, RecordHeading, Screen, SelectInput, TabStrip } from "../../../components";
import { useLogbookQuery, useRow, useUnits, type ScreenProps } from "../../../hooks";
import { listFiredLoads } from "../../../services/load-comparison";
import { getBarrelName, listBarrelSpans } from "../../../services/upkeep";
import { GroupComparison } from "./GroupComparison";
import { TemperatureTrend } from "./TemperatureTrend";
import { VelocityComparison } from "./VelocityComparison";

const PANELS = { Velocity: VelocityComparison, Groups: GroupComparison, Temperature: TemperatureTrend };
type PanelLabel = keyof typeof PANELS;

export const CompareLoadsScreen = ({ route }: ScreenProps<"CompareLoads">): ReactNode => {
  const units = useUnits();
  const gun = useRow("guns", route.params.gunId);
  const [activeLabel, setActiveLabel] = useState<PanelLabel>("Velocity");
  const [barrelId, setBarrelId] = useState<string | null>(null);
  const comparison = useLogbookQuery(
    (logbook) => {
      if (!gun) return null;
      const barrels = listBarrelSpans(logbook, gun);
      const barrel = barrels.find(({ id }) => id === barrelId) ?? barrels[0];
      return { barrels, barrel, firedLoads: listFiredLoads(logbook, gun.id, barrel, units) };
    },
    [gun, barrelId, units],
  );
  if (!gun || !comparison) return <MissingRecordScreen noun="gun" />;

  const { barrels, barrel, firedLoads } = comparison;
  const Panel = PANELS[activeLabel];
  return (
    <Screen title="Compare loads" isScrollable={false}>
      <TabStrip labels={Object.keys(PANELS) as PanelLabel[]} activeLabel={activeLabel} onSelect={setActiveLabel} />
      <ScrollView key={activeLabel} contentContainerClassName="grow gap-5 p-4">
        <RecordHeading title={gun.name} />
        {barrels.length > 1 && (
          <SelectInput
            label="Barrel"
            options={barrels.map(({ id }) => ({ id, title: getBarrelName(barrels, id) }))}
            value={barrel.id}
            onChange={setBarrelId}
          />
        )}
        <Panel {...firedLoads} />
      </ScrollView>
    </Screen>
  );
};
