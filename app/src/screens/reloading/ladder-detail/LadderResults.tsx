import {
  createLadderPlot,
  createLadderTable,
  INTERVAL_EXPLANATION,
  LADDER_METRICS,
  type LadderMetric,
  type LadderPlot,
} from "@cloverleaf/core/ladder";
import { formatCount } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { AppText, Chart, DataTable, Deferred, HelpText, RadioInput, Section } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import { listLadderResults } from "../../../services/reloading";
import type { StepSummary } from "../reloading-text";

const EMPTY_PLOT_MESSAGES: Record<LadderMetric, string> = {
  Velocity: "No velocities yet.",
  SD: "SD needs two velocities of one charge.",
  ES: "ES needs two velocities of one charge.",
  Group: "No groups yet. Measure the target photo in its trip, then tap Link groups.",
};

/** Returns "3 shots a charge" or "2 to 5 shots a charge". */
const formatSampleSizes = (ticks: LadderPlot["ticks"], noun: string): string => {
  const sizes = ticks.map(({ sampleSize }) => sampleSize).filter(Boolean);
  const [minimum, maximum] = [Math.min(...sizes), Math.max(...sizes)];
  return `${minimum < maximum ? `${minimum} to ` : ""}${formatCount(maximum, noun)} a charge`;
};

type Props = { ladderTestId: string; summaries: readonly StepSummary[] };

export const LadderResults = ({ ladderTestId, summaries }: Props): ReactNode => {
  const units = useUnits();
  const results = useLogbookQuery((logbook) => listLadderResults(logbook, ladderTestId), [ladderTestId]);
  const [chosenMetric, setChosenMetric] = useState<LadderMetric>();
  const hasVelocities = results.some(({ velocityCount }) => velocityCount > 0);
  if (!hasVelocities && !results.some(({ group }) => group)) {
    return (
      <Section title="Results">
        <AppText tone="secondary">
          The chart appears with the first velocity or group. If you have fired already, link the strings or groups
          below.
        </AppText>
      </Section>
    );
  }

  const metric = chosenMetric ?? (hasVelocities ? "Velocity" : "Group");
  const { xTitle, yTitle, ticks, estimates, shots, isZeroBased } = createLadderPlot(results, metric, units);
  const { columns, rows } = createLadderTable(results, units);
  const [firstX, lastX] = [ticks[0]!.x, ticks.at(-1)!.x];
  const marginX = (lastX - firstX) / (2 * (ticks.length - 1)) || 1;

  const describeChargeMismatch = (summary: StepSummary | undefined): string | undefined => {
    if (!summary?.shotString) return undefined;
    const [stringText, stepText] = [summary.shotString, summary.step].map(({ chargeGr }) =>
      units.formatQuantity("weight", chargeGr),
    );
    return stringText === stepText ? undefined : `This string's own charge is ${stringText}`;
  };

  return (
    <Section title="Results">
      <RadioInput isLabelHidden label="Chart" options={LADDER_METRICS} value={metric} onChange={setChosenMetric} />
      {estimates.length === 0 ? (
        <AppText tone="secondary">{EMPTY_PLOT_MESSAGES[metric]}</AppText>
      ) : (
        // Shots sit beside their interval. No line joins the charges, because it would draw chance as a plateau.
        <Chart
          label={`${yTitle} by charge`}
          series={[
            { kind: "dots", points: shots.map(({ x, y }) => ({ x: x + marginX / 2, y })) },
            { kind: "markers", points: estimates },
          ]}
          xAxis={{
            title: xTitle,
            domain: [firstX - marginX, lastX + marginX],
            ticks: ticks.map(({ x }) => x),
            formatTick: (value) => ticks.find(({ x }) => x === value)?.text ?? "",
          }}
          yAxis={{ title: `${yTitle} • ${formatSampleSizes(ticks, metric === "Group" ? "hole" : "shot")}` }}
          referenceValues={isZeroBased ? [0] : []}
        />
      )}
      <Deferred>
        <DataTable
          label="Results by charge"
          columns={columns}
          rows={rows.map((row, index) => ({ ...row, note: describeChargeMismatch(summaries[index]) }))}
        />
        <HelpText>{INTERVAL_EXPLANATION}</HelpText>
      </Deferred>
    </Section>
  );
};
