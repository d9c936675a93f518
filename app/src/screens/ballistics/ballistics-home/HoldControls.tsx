import type { BallisticsFailure } from "@cloverleaf/core/ballistics";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Banner, Button, ButtonRow } from "../../../components";
import { useAppNavigation, useUnits } from "../../../hooks";
import { describeFailure, hasNewerTripWeather, type BallisticsSetup } from "../../../services/ballistics";
import { ConditionsSection } from "./ConditionsSection";
import { LoadSection } from "./LoadSection";
import { MissingInputs } from "./MissingInputs";
import { QuickHold } from "./QuickHold";
import type { ConditionsEditor } from "./useConditionsEditor";

const TOOLS = [
  { label: "Compare zeros", route: "CompareZeros" },
  { label: "True velocity", route: "TrueVelocity" },
  { label: "Dope card", route: "DopeCard" },
] as const;

type Props = { setup: BallisticsSetup; conditions: ConditionsEditor; tableFailure: BallisticsFailure | null };

/** Everything above the chart and the table. */
export const HoldControls = memo(({ setup, conditions, tableFailure }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { load } = setup;
  return (
    <>
      {hasNewerTripWeather(setup) && (
        <Banner
          message="Your latest trip has newer weather than these holds use."
          action={{ label: "Use latest trip", onPress: conditions.followLatestTrip }}
        />
      )}
      {load ? <QuickHold load={load} conditions={conditions} /> : <MissingInputs setup={setup} />}
      {tableFailure && <Banner isWarning message={describeFailure(tableFailure, units)} />}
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
    </>
  );
});
