import { catchBallisticsFailure } from "@cloverleaf/core/ballistics";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "../../../components";
import { EditorContext, useAccountValue, useNextFrameValue, useUnits } from "../../../hooks";
import { solveRangeTable, TABLE_OPTIONS } from "../../../services/ballistics";
import { useBallisticsSetup } from "../useBallisticsSetup";
import { AssumptionList } from "./AssumptionList";
import { DropChart } from "./DropChart";
import { HoldControls } from "./HoldControls";
import { RangeTable } from "./RangeTable";
import { TableOptionsSection } from "./TableOptionsSection";
import { useConditionsEditor } from "./useConditionsEditor";

export const BallisticsScreen = (): ReactNode => {
  const units = useUnits();
  const setup = useBallisticsSetup();
  const [{ step, maxRange }] = useAccountValue(TABLE_OPTIONS);
  const conditions = useConditionsEditor(setup);
  // The screen renders from the top: the quick hold, then the chart, then the table.
  const chartLoad = useDeferredValue(setup.load, null);
  const tableLoad = useNextFrameValue(chartLoad);
  const isSolvable = conditions.isValid && setup.load !== null;
  const inputs = isSolvable ? tableLoad?.inputs : undefined;

  const table = useMemo(
    () => inputs && catchBallisticsFailure(() => solveRangeTable(inputs, { step, maxRange }, units)),
    [inputs, maxRange, step, units],
  );
  const trajectorySections = useMemo(
    () =>
      chartLoad && (
        <>
          <AssumptionList load={chartLoad} />
          <DropChart load={chartLoad} maxRange={maxRange} />
          <TableOptionsSection load={chartLoad} />
        </>
      ),
    [chartLoad, maxRange],
  );

  const header = (
    <View className="gap-5 px-4 pb-2">
      <HoldControls setup={setup} conditions={conditions} tableFailure={table?.failure ?? null} />
      {isSolvable && !table?.failure && trajectorySections}
    </View>
  );

  return (
    <Screen title="Ballistics" isScrollable={false}>
      <EditorContext value={conditions.editor}>
        <RangeTable header={header} trajectory={table?.value ?? null} load={setup.load} />
      </EditorContext>
    </Screen>
  );
};
