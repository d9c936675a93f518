import { catchBallisticsFailure } from "@cloverleaf/core/ballistics";
import { describeDopeRow, renderDopeCard } from "@cloverleaf/core/reports";
import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, CollapsibleSection, HelpText, PrintButtons, Screen, VirtualTable } from "../../../components";
import { useAccountValue, useAppNavigation, useUnits } from "../../../hooks";
import {
  buildDopeCard,
  CARD_OPTIONS,
  convertCardOptions,
  describeFailure,
  formatAirAndIncline,
  parseCardRangesYd,
  parseCrosswindsMph,
  type SolvableLoad,
} from "../../../services/ballistics";
import { LoadGuard, LoadHeading } from "../parts";
import { useAngleUnit } from "../useBallisticsSetup";
import { CardOptionFields } from "./CardOptionFields";

const TITLE = "Dope card";

const DopeCardView = ({ load }: { load: SolvableLoad }): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const [unit] = useAngleUnit(load);
  const [storedOptions, setOptions] = useAccountValue(CARD_OPTIONS);
  const options = convertCardOptions(storedOptions, units);
  const { values: rangesYd, message: distancesError } = parseCardRangesYd(options, units);
  const { values: crosswindsMph, message: windSpeedsError } = parseCrosswindsMph(options, units);
  const result =
    rangesYd?.length && crosswindsMph
      ? catchBallisticsFailure(() => buildDopeCard(load, { rangesYd, crosswindsMph, unit }, units))
      : null;
  const card = result?.value;

  const { symbol } = units.getUnit("distance");
  const optionsSummary = joinMetadata([
    unit,
    options.rowMode === "steps" ? `every ${options.step} to ${options.maxRange} ${symbol}` : "my list",
    options.size === "page" ? "full page" : "pocket card",
  ]);
  const footer = (
    <PrintButtons
      isPrimary
      printLabel="Print card"
      documentName={`Dope card ${load.gun.name} ${load.ammo.name}`}
      isDisabled={!card?.rows.length}
      renderHtml={() => (card ? renderDopeCard(card, options.size) : "")}
    />
  );

  const header = (
    <View className="gap-3 px-4 pb-1">
      <LoadHeading load={load} conditionsText={formatAirAndIncline(load.inputs, units)} />
      <CollapsibleSection
        title="Card options"
        summary={distancesError ?? windSpeedsError ?? optionsSummary}
        isInitiallyExpanded={!result}
      >
        <CardOptionFields
          load={load}
          options={options}
          onChange={setOptions}
          distancesError={distancesError}
          windSpeedsError={windSpeedsError}
        />
      </CollapsibleSection>
      {rangesYd?.length === 0 && <Banner message="Type the distances that you want on the card." />}
      {result?.failure && <Banner isWarning message={describeFailure(result.failure, units)} />}
      {card && card.rows.length > 0 && <HelpText>Tap a row to see it on the reticle.</HelpText>}
    </View>
  );
  const { columns = [], rows = [] } = card ?? {};
  const maxRangeLength = Math.max(...rows.map(({ cells }) => cells[0]!.length));

  return (
    <Screen title={TITLE} isScrollable={false} footer={footer}>
      <VirtualTable
        header={header}
        columns={columns}
        items={rows}
        widestItem={rows.find(({ cells }) => cells[0]!.length === maxRangeLength)}
        describeItem={(row) => ({
          cells: row.cells,
          details: row.details,
          accessibleName: describeDopeRow(columns, row),
          onPress: () =>
            navigation.navigate("Reticle", {
              rangesYd: rows.map(({ rangeYd }) => rangeYd),
              rowIndex: rows.indexOf(row),
            }),
        })}
        footer={card && <HelpText>{`${card.legend}\n\n${card.notes.join(" ")}`.trim()}</HelpText>}
      />
    </Screen>
  );
};

export const DopeCardScreen = (): ReactNode => (
  <LoadGuard title={TITLE}>{(load) => <DopeCardView load={load} />}</LoadGuard>
);
