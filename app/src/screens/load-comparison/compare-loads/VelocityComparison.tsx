import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Banner, HelpText, Section } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import { describeRanking, rankByVelocitySpread, type FiredLoads } from "../../../services/load-comparison";
import { EmptyComparison } from "./EmptyComparison";
import { IntervalRanking } from "./IntervalRanking";

export const VelocityComparison = ({ loads }: FiredLoads): ReactNode => {
  const units = useUnits();
  const results = useLogbookQuery((logbook) => rankByVelocitySpread(logbook, loads), [loads]);
  if (results.length === 0)
    return (
      <EmptyComparison
        title="No velocities yet"
        message="Record a string of two or more velocities, and name its ammo."
      />
    );

  return (
    <Section title="Pooled SD">
      <Banner message={describeRanking(results, "lowest SD")} />
      <IntervalRanking
        results={results}
        symbol={units.getUnit("velocitySpread").symbol}
        formatValue={(value) => units.formatValue("velocitySpread", value)}
        describeResult={({ averageFps, velocityCount, stringCount }) =>
          `Avg ${units.formatQuantity("velocity", averageFps)} • ${formatCount(velocityCount, "shot")} in ${formatCount(stringCount, "string")}`
        }
      />
      <HelpText>Strings are pooled about their own averages, so changes between days add nothing.</HelpText>
    </Section>
  );
};
