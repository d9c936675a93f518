import { catchBallisticsFailure } from "@cloverleaf/core/ballistics";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Banner, Button, ButtonRow, Screen } from "../../../components";
import { EditorContext, useAccountValue, useAppNavigation, useNextFrameValue, useUnits } from "../../../hooks";
import { describeFailure, hasNewerTripWeather, solveRangeTable, TABLE_OPTIONS } from "../../../services/ballistics";
import { useAngleUnit, useBallisticsSetup } from "../useBallisticsSetup";
import { AssumptionList } from "./AssumptionList";
import { ConditionsSection } from "./ConditionsSection";
import { DropChart } from "./DropChart";
import { LoadSection } from "./LoadSection";
import { MissingInputs } from "./MissingInputs";
import { QuickHold } from "./QuickHold";
import { RangeTable } from "./RangeTable";
import { TableOptionsSection } from "./TableOptionsSection";
import { useConditionsEditor } from "./useConditionsEditor";

const TOOLS = [
  { label: "Compare zeros", route: "CompareZeros" },
  { label: "True velocity", route: "TrueVelocity" },
  { label: "Dope card", route: "DopeCard" },
] as const;

export const BallisticsScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const setup = useBallisticsSetup();
  const { load } = setup;
  const [angleUnit] = useAngleUnit(load);
  const [{ step, maxRange, measure }] = useAccountValue(TABLE_OPTIONS);
  const conditions = useConditionsEditor(setup);
  // The quick hold renders first. The chart and the table below it follow in the next frame.
  const deferredLoad = useNextFrameValue(load, null);
  const inputs = conditions.isValid && load ? deferredLoad?.inputs : undefined;

  const table = useMemo(
    () => inputs && catchBallisticsFailure(() => solveRangeTable(inputs, { step, maxRange }, units)),
    [inputs, maxRange, step, units],
  );
  const trajectory = table?.value ?? null;
  const trajectorySections = useMemo(
    () =>
      deferredLoad && (
        <>
          <AssumptionList load={deferredLoad} />
          <DropChart load={deferredLoad} maxRange={maxRange} />
          <TableOptionsSection load={deferredLoad} />
        </>
      ),
    [deferredLoad, maxRange],
  );

  const header = (
    <View className="gap-5 px-4 pb-2">
      {hasNewerTripWeather(setup) && (
        <Banner
          message="Your latest trip has newer weather than these holds use."
          action={{ label: "Use latest trip", onPress: conditions.followLatestTrip }}
        />
      )}
      {load ? <QuickHold load={load} conditions={conditions} /> : <MissingInputs setup={setup} />}
      {table?.failure && <Banner isWarning message={describeFailure(table.failure, units)} />}
      {load && (
        <ButtonRow>
          {TOOLS.map(({ label, route }) => (
            <Button
              key={route}
              label={label}
              variant={route === "DopeCard" ? "primary" : "secondary"}
              isDisabled={!conditions.isValid}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ButtonRow>
      )}
      <LoadSection setup={setup} />
      <ConditionsSection setup={setup} {...conditions} />
      {!conditions.isValid && (
        // A number is often invalid until its last digit. The height keeps the list from scrolling meanwhile.
        <View className="h-[600px]">
          <Banner message="Holds, chart and table return when every condition is a valid number." />
        </View>
      )}
      {trajectory && trajectorySections}
    </View>
  );

  return (
    <Screen title="Ballistics" isScrollable={false}>
      <EditorContext value={conditions.editor}>
        <RangeTable header={header} trajectory={trajectory} angleUnit={measure === "angle" ? angleUnit : null} />
      </EditorContext>
    </Screen>
  );
};
