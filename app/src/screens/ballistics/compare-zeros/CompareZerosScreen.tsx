import { catchBallisticsFailure, removeWindAndIncline, solvePointBlankZero } from "@cloverleaf/core/ballistics";
import { distanceYdSchema } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, Deferred, FieldRow, NumberInput, Screen } from "../../../components";
import { useAccountValue, useUnits } from "../../../hooks";
import {
  formatAirAndIncline,
  formatExactDistance,
  suggestZerosYd,
  TARGET_DIAMETER_IN,
  targetDiameterInSchema,
  type SolvableLoad,
} from "../../../services/ballistics";
import { LoadGuard, LoadHeading } from "../parts";
import { useNumberEntry } from "../useNumberEntry";
import { PointBlankSummary } from "./PointBlankSummary";
import { ZeroChoice } from "./ZeroChoice";
import { ZeroPaths, type LabelledZero } from "./ZeroPaths";

const TITLE = "Compare zeros";

const CompareZerosView = ({ load }: { load: SolvableLoad }): ReactNode => {
  const { inputs } = load;
  const units = useUnits();
  const [firstZeroYd, secondZeroYd] = suggestZerosYd(inputs.zeroYd, units);
  const zeroEntries = [
    useNumberEntry(firstZeroYd),
    useNumberEntry(secondZeroYd),
    useNumberEntry(null),
    useNumberEntry(null),
  ];
  const [targetDiameterIn, setTargetDiameterIn] = useAccountValue(TARGET_DIAMETER_IN);

  const pointBlank =
    targetDiameterIn === null ? null : catchBallisticsFailure(() => solvePointBlankZero(inputs, targetDiameterIn));
  const typedZerosYd = new Set(zeroEntries.flatMap(({ value }) => value ?? []));
  const zeros: LabelledZero[] = [...typedZerosYd].map((zeroYd) => ({
    zeroYd,
    label: formatExactDistance(zeroYd, units),
  }));
  if (pointBlank?.value) zeros.push({ zeroYd: pointBlank.value.farZeroYd, label: "Point blank" });

  return (
    <Screen title={TITLE}>
      <View className="gap-4">
        <LoadHeading load={load} conditionsText={formatAirAndIncline(removeWindAndIncline(inputs), units)} />
        <FieldRow>
          {zeroEntries.map((entry, index) => (
            <NumberInput
              key={index}
              label={`Zero ${index + 1}`}
              unit="distance"
              schema={distanceYdSchema}
              {...entry.inputProps}
            />
          ))}
        </FieldRow>
        <NumberInput
          label="Target diameter"
          unit="length"
          help="Adds the point-blank zero for this size."
          schema={targetDiameterInSchema}
          value={targetDiameterIn}
          onChange={setTargetDiameterIn}
        />
        {pointBlank?.value && <PointBlankSummary zero={pointBlank.value} inputs={inputs} />}
        {pointBlank?.failure && (
          <Banner isWarning message="This load has no point-blank zero for a target of that size." />
        )}
        <ZeroChoice load={load} typedZerosYd={[...typedZerosYd]} pointBlankZeroYd={pointBlank?.value?.farZeroYd} />
      </View>
      <Deferred>
        {zeros.length > 0 ? (
          <ZeroPaths inputs={inputs} zeros={zeros} targetDiameterIn={targetDiameterIn} />
        ) : (
          <Banner message="Type a zero distance or a target diameter to draw its path." />
        )}
      </Deferred>
    </Screen>
  );
};

export const CompareZerosScreen = (): ReactNode => (
  <LoadGuard title={TITLE}>{(load) => <CompareZerosView load={load} />}</LoadGuard>
);
