import { measureGroup, proposeGroups } from "@cloverleaf/core/groups";
import {
  estimateMean,
  estimateMeanRadius,
  estimateStandardDeviation,
  findOutlierIndexes,
} from "@cloverleaf/core/statistics";
import { createSampler, isInInterval, measureRate } from "../../../core/src/statistics/test-support/sampler";

const TRIAL_COUNT = 5000;
/** Mean radius of a normal distribution with a horizontal SD of 1, by its vertical SD. */
const MEAN_RADIUS_BY_ELONGATION = new Map([
  [1, 1.2533],
  [2, 1.9325],
]);

const { samplePoints, sampleSheet, sampleValues } = createSampler(20_270_107);

const reportRate = (label: string, minimumRate: number, runTrial: () => boolean): void => {
  const rate = measureRate(runTrial, TRIAL_COUNT);
  if (rate < minimumRate) process.exitCode = 1;
  console.log(`  ${label.padEnd(56)}${(100 * rate).toFixed(1).padStart(6)}%  ${rate < minimumRate ? "FAIL" : "pass"}`);
};

console.log("95% intervals that contain the true value");
reportRate("average, 3 shots", 0.94, () => isInInterval(2700, estimateMean(sampleValues(3, 2700, 12))));
reportRate("SD, 3 shots", 0.94, () => isInInterval(12, estimateStandardDeviation(sampleValues(3, 2700, 12))));
for (const [elongation, meanRadius] of MEAN_RADIUS_BY_ELONGATION) {
  const minimumRate = elongation === 1 ? 0.94 : 0.88;
  const sampleHoles = () => samplePoints(5, 1).map(({ x, y }) => ({ x, y: y * elongation }));
  reportRate(`mean radius, 3 groups of 5, elongation ${elongation}`, minimumRate, () =>
    isInInterval(meanRadius, estimateMeanRadius(Array.from({ length: 3 }, sampleHoles))),
  );
  reportRate(
    `centre, 5 shots, elongation ${elongation}`,
    minimumRate,
    () => measureGroup({ holes: sampleHoles(), aimPoint: { x: 0, y: 0 } }).isOffsetWithinScatter === true,
  );
}

console.log("Outlier marker, 2,700 fps with an SD of 12");
for (const shotCount of [5, 10, 30]) {
  reportRate(
    `clean string unmarked, ${shotCount} shots`,
    0.95,
    () => findOutlierIndexes(sampleValues(shotCount, 2700, 12)).length === 0,
  );
  reportRate(`reading 200 fps low marked, ${shotCount} shots`, 0.9, () =>
    findOutlierIndexes([2500, ...sampleValues(shotCount - 1, 2700, 12)]).includes(0),
  );
}

const reportProposalRate = (columnCount: number, rowCount: number, shotCount: number, deviation: number): void => {
  reportRate(`${columnCount} × ${rowCount} bulls, ${shotCount} shots each, SD ${deviation} in`, 0.8, () => {
    const expectedGroups = sampleSheet({ columnCount, rowCount, shotCount, deviation, spacing: 3 });
    const { groups } = proposeGroups(expectedGroups.flat());
    return (
      groups.length === expectedGroups.length &&
      expectedGroups.every((holes) => groups.some((group) => holes.every((hole) => group.includes(hole))))
    );
  });
};

console.log("Sheets with every hole in the right proposed group, bulls 3 in apart");
for (const shotCount of [3, 4, 5, 10, 30]) reportProposalRate(1, 1, shotCount, 1.5);
reportProposalRate(1, 1, 5, 0.3);
reportProposalRate(2, 1, 3, 0.3);
reportProposalRate(2, 1, 5, 0.3);
reportProposalRate(4, 2, 3, 0.3);
reportProposalRate(3, 2, 5, 0.3);
reportProposalRate(3, 2, 5, 0.4);
reportProposalRate(2, 2, 1, 0.15);
reportProposalRate(5, 1, 1, 0.15);
reportProposalRate(5, 2, 1, 0.3);
reportProposalRate(5, 5, 1, 0.3);
