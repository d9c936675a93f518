import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Banner, HelpText, Section } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import {
  describeRanking,
  rankByDispersion,
  type DispersionResult,
  type FiredLoads,
} from "../../../services/load-comparison";
import { CompositePlots } from "./CompositePlots";
import { EmptyComparison } from "./EmptyComparison";
import { IntervalRanking } from "./IntervalRanking";

export const GroupComparison = ({ loads, ambiguousGroupCount }: FiredLoads): ReactNode => {
  const units = useUnits();
  const { angle } = units.preferences;
  const { results, unknownDistanceCount } = useLogbookQuery(
    (logbook) => rankByDispersion(logbook, loads, angle),
    [loads, angle],
  );

  const describeResult = ({ holes, groupCount, distancesYd }: DispersionResult): string => {
    const nearestText = distancesYd.length > 1 ? `${units.formatValue("distance", distancesYd[0])} to ` : "";
    return `${formatCount(holes.length, "shot")} in ${formatCount(groupCount, "group")} • ${nearestText}${units.formatQuantity("distance", distancesYd.at(-1))}`;
  };

  return (
    <>
      {unknownDistanceCount > 0 && (
        <Banner
          isWarning
          message={`Left out: ${formatCount(unknownDistanceCount, "group")} with no distance. Add it on the trip.`}
        />
      )}
      {ambiguousGroupCount > 0 && (
        <Banner
          isWarning
          message={`Left out: ${formatCount(ambiguousGroupCount, "group")} with no string, from trips with several loads. Choose the string on the target.`}
        />
      )}
      {results.length === 0 ? (
        <EmptyComparison title="No groups yet" message="Add a target photo to a trip and mark two or more holes." />
      ) : (
        <>
          <Section title="Mean radius">
            <Banner message={describeRanking(results, "smallest mean radius")} />
            <IntervalRanking
              results={results}
              symbol={angle}
              formatValue={(value) => units.formatNumber(value, angle === "MIL" ? 3 : 2)}
              describeResult={describeResult}
            />
            <HelpText>
              Groups are compared as angles, though wind and velocity spread add more at long range. The radius is about
              the true centre, so it reads higher than on a small group.
            </HelpText>
          </Section>
          <CompositePlots results={results} />
        </>
      )}
    </>
  );
};
