import { regressVelocityOnTemperature, type TemperatureObservation } from "@cloverleaf/core/statistics";
import { convertToUnit, formatCount } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Banner, Chart, HelpText, SelectInput, ValueRow, type ChartPoint } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import {
  describeRegression,
  formatSlope,
  listTemperatureObservations,
  type FiredLoads,
} from "../../../services/load-comparison";
import { EmptyComparison } from "./EmptyComparison";

const AXIS_MARGIN_F = 5;

export const TemperatureTrend = ({ loads }: FiredLoads): ReactNode => {
  const units = useUnits();
  const [loadId, setLoadId] = useState<string | null>(null);
  const trends = useLogbookQuery(
    (logbook) =>
      loads
        .map((load) => ({ ...load, observations: listTemperatureObservations(logbook, load) }))
        .filter(({ observations }) => observations.length > 0)
        .sort((first, second) => second.observations.length - first.observations.length),
    [loads],
  );
  const trend = trends.find(({ id }) => id === loadId) ?? trends[0];
  if (!trend)
    return (
      <EmptyComparison
        title="No temperatures yet"
        message="Enter the temperature on the trips where you record velocities."
      />
    );

  const { observations } = trend;
  const regression = regressVelocityOnTemperature(observations);
  const interval = regression?.slopeInterval;
  const [temperatureUnit, velocityUnit] = [units.getUnit("temperature"), units.getUnit("velocity")];
  const convertObservation = ({ tempF, velocityFps }: TemperatureObservation): ChartPoint => ({
    x: convertToUnit(tempF, temperatureUnit),
    y: convertToUnit(velocityFps, velocityUnit),
  });
  const temperaturesF = observations.map(({ tempF }) => tempF);
  const [minTempF, maxTempF] = [Math.min(...temperaturesF), Math.max(...temperaturesF)];
  const fittedLine = regression
    ? [minTempF, maxTempF].map((tempF) => ({
        tempF,
        velocityFps: regression.interceptFps + regression.slopeFpsPerF * tempF,
      }))
    : [];
  const isSuppressorMixed = new Set(trend.shotStrings.map(({ suppressorId }) => suppressorId == null)).size > 1;

  return (
    <>
      <SelectInput
        label="Load"
        options={trends.map((option) => ({
          id: option.id,
          title: option.name,
          quantity: formatCount(option.observations.length, "trip"),
        }))}
        value={trend.id}
        onChange={setLoadId}
      />
      <Chart
        label={`Velocity against temperature over ${formatCount(observations.length, "trip")}`}
        series={[
          { kind: "markers", label: "Trip average", points: observations.map(convertObservation) },
          { kind: "line", label: regression ? "Best fit" : undefined, points: fittedLine.map(convertObservation) },
        ]}
        xAxis={{
          title: `Temperature (${temperatureUnit.symbol})`,
          domain: [
            convertToUnit(minTempF - AXIS_MARGIN_F, temperatureUnit),
            convertToUnit(maxTempF + AXIS_MARGIN_F, temperatureUnit),
          ],
        }}
        yAxis={{ title: `Velocity (${velocityUnit.symbol})` }}
      />
      <Banner message={describeRegression(regression)} />
      <View>
        <ValueRow
          label="Slope"
          value={
            regression &&
            `${formatSlope(regression.slopeFpsPerF, units)} ${velocityUnit.symbol} per ${temperatureUnit.symbol}`
          }
        />
        <ValueRow
          label="95% interval"
          value={interval && `${formatSlope(interval.lower, units)} to ${formatSlope(interval.upper, units)}`}
        />
        <ValueRow label="Trips" value={String(observations.length)} />
      </View>
      {isSuppressorMixed && (
        <HelpText>Only some of these strings were suppressed, which can also shift velocity.</HelpText>
      )}
    </>
  );
};
