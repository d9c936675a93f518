import {
  catchBallisticsFailure,
  computeHold,
  createReticle,
  DEFAULT_WEATHER,
  inferReticlePattern,
  locateHold,
  solveAtRange,
} from "@cloverleaf/core/ballistics";
import { angularUnitSchema, opticSchema, weatherSchema, type AngularUnit } from "@cloverleaf/core/schema";
import { joinMetadata, createUnit } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  AppText,
  Banner,
  HelpText,
  IconButton,
  NumberInput,
  RadioInput,
  Screen,
  Section,
  WindClock,
} from "../../../components";
import { useAccountValue, useUnits, type ScreenProps } from "../../../hooks";
import {
  describeFailure,
  describeReticlePoint,
  describeZoom,
  findSightChoice,
  formatAirAndIncline,
  formatExactDistance,
  formatWind,
  getSightId,
  isSecondFocalPlane,
  RETICLE_PATTERNS_BY_SIGHT,
  type SolvableLoad,
} from "../../../services/ballistics";
import { HoldReadout, LoadGuard, LoadHeading } from "../parts";
import { useAngleUnit } from "../useBallisticsSetup";
import { useNumberEntry } from "../useNumberEntry";
import { ReticleDrawing } from "./ReticleDrawing";

const TITLE = "Reticle";
const MAGNIFICATION_UNIT = createUnit("×", 1);
const PATTERN_OPTIONS = [
  { value: "hash", label: "Hash" },
  { value: "mil-dot", label: "Mil-dot" },
  { value: "tree", label: "Tree" },
] as const;

const ReticleView = ({ load, route, navigation }: ScreenProps<"Reticle"> & { load: SolvableLoad }): ReactNode => {
  const { rangesYd, rowIndex } = route.params;
  const { optic } = load;
  const units = useUnits();
  const [cardUnit] = useAngleUnit(load);
  const [patternsBySight, setPatternsBySight] = useAccountValue(RETICLE_PATTERNS_BY_SIGHT);
  const [chosenUnit, setChosenUnit] = useState<AngularUnit | null>(null);
  // Undefined until edited; the calibration power applies until then.
  const [typedMagnification, setTypedMagnification] = useState<number | null>();
  const windSpeed = useNumberEntry(load.inputs.windMph || null);
  const [windDirDeg, setWindDirDeg] = useState(load.inputs.windDirDeg);

  const reticle = createReticle(
    findSightChoice(patternsBySight, load) ?? inferReticlePattern(optic?.reticle),
    chosenUnit ?? optic?.reticleUnit ?? optic?.clickUnit ?? cardUnit,
  );
  const needsZoom = isSecondFocalPlane(optic);
  const calibrationMagnification = needsZoom ? (optic?.calibrationMagnification ?? null) : null;
  const magnification = typedMagnification === undefined ? calibrationMagnification : typedMagnification;
  const zoom = magnification && calibrationMagnification ? { magnification, calibrationMagnification } : null;

  const rangeYd = rangesYd[rowIndex]!;
  const inputs = { ...load.inputs, windMph: windSpeed.value, windDirDeg: windDirDeg ?? DEFAULT_WEATHER.windDirDeg };
  const solution = windSpeed.isValid ? catchBallisticsFailure(() => solveAtRange(inputs, rangeYd)) : null;
  const hold = solution?.value ? computeHold(solution.value, cardUnit, optic) : null;
  const point = hold && (zoom || !needsZoom) ? locateHold(hold, reticle, zoom) : null;
  const instruction = point ? describeReticlePoint(point, reticle, units) : "No hold to draw. Check the values below.";

  const footer = (
    <View className="flex-row items-center justify-between">
      <IconButton
        hasBorder
        icon="minus"
        label="Nearer"
        isDisabled={rowIndex === 0}
        onPress={() => navigation.setParams({ rowIndex: rowIndex - 1 })}
      />
      <AppText role="heading" aria-level={2} aria-live="polite" size="key">
        {formatExactDistance(rangeYd, units)}
      </AppText>
      <IconButton
        hasBorder
        icon="plus"
        label="Farther"
        isDisabled={rowIndex === rangesYd.length - 1}
        onPress={() => navigation.setParams({ rowIndex: rowIndex + 1 })}
      />
    </View>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <View className="gap-2">
        <RadioInput
          isLabelHidden
          label="Pattern"
          options={PATTERN_OPTIONS}
          value={reticle.pattern}
          onChange={(pattern) => setPatternsBySight({ ...patternsBySight, [getSightId(load)]: pattern })}
        />
        <ReticleDrawing reticle={reticle} point={point} />
        {point?.isOffReticle ? (
          <Banner isWarning message={instruction} />
        ) : (
          <AppText aria-live="polite">{instruction}</AppText>
        )}
        {solution?.failure && <Banner isWarning message={describeFailure(solution.failure, units)} />}
        <HelpText>
          {joinMetadata([
            "Turrets at zero",
            windSpeed.isValid && formatWind(inputs, units),
            zoom && `at ${units.formatTrimmedNumber(zoom.magnification, 1)}×`,
            !needsZoom && (optic?.focalPlane ? "first focal plane" : "first focal plane assumed"),
          ])}
        </HelpText>
        {calibrationMagnification !== null && (
          <NumberInput
            label="Magnification"
            unit={MAGNIFICATION_UNIT}
            schema={opticSchema.shape.calibrationMagnification}
            value={magnification}
            onChange={setTypedMagnification}
            help={zoom ? describeZoom(zoom, reticle, units) : "Type the power that the scope is set to."}
          />
        )}
        {needsZoom && calibrationMagnification === null && (
          <Banner
            isWarning
            message="A second-focal-plane reticle is true at one power only. Add it under the optic's reticle details."
            action={{
              label: "Edit optic",
              onPress: () =>
                navigation.navigate("GearEditor", {
                  table: "optics",
                  rowId: optic?.id,
                  focusedField: "calibrationMagnification",
                }),
            }}
          />
        )}
      </View>
      <Section title="Or dial">
        <HoldReadout hold={hold} />
      </Section>
      <Section title="Reticle and wind">
        <RadioInput
          label="Reticle unit"
          options={angularUnitSchema.options}
          value={reticle.unit}
          onChange={setChosenUnit}
        />
        <NumberInput
          label="Wind speed"
          unit="wind"
          help="For this drawing only."
          schema={weatherSchema.shape.windMph}
          {...windSpeed.inputProps}
        />
        <WindClock windDirDeg={windDirDeg} onChange={setWindDirDeg} />
      </Section>
      <LoadHeading load={load} conditionsText={formatAirAndIncline(inputs, units)} />
    </Screen>
  );
};

export const ReticleScreen = (props: ScreenProps<"Reticle">): ReactNode => (
  <LoadGuard title={TITLE}>{(load) => <ReticleView {...props} load={load} />}</LoadGuard>
);
