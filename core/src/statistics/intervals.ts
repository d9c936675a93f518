import jStat from "jstat";
import { mean, sampleStandardDeviation, sum } from "simple-statistics";

/** Every interval has 95% confidence. */
export const SIGNIFICANCE_LEVEL = 0.05;

/** A point estimate and its two-sided confidence interval. */
export type IntervalEstimate = { value: number; lower: number; upper: number };

/** The quantile functions iterate, and a table of strings repeats the same few degrees of freedom. */
const memoize = (compute: (key: number) => number): ((key: number) => number) => {
  const cache: Record<number, number> = {};
  return (key) => (cache[key] ??= compute(key));
};

const getStudentQuantile = memoize((freedom) => jStat.studentt.inv(1 - SIGNIFICANCE_LEVEL / 2, freedom));
const getLowerChiSquare = memoize((freedom) => jStat.chisquare.inv(SIGNIFICANCE_LEVEL / 2, freedom));
const getUpperChiSquare = memoize((freedom) => jStat.chisquare.inv(1 - SIGNIFICANCE_LEVEL / 2, freedom));

export const createStudentInterval = (
  value: number,
  standardError: number,
  degreesOfFreedom: number,
): IntervalEstimate => {
  const margin = getStudentQuantile(degreesOfFreedom) * standardError;
  return { value, lower: value - margin, upper: value + margin };
};

/** Returns the interval of a standard deviation, or of a `value` proportional to one. */
export const createChiSquareInterval = (value: number, degreesOfFreedom: number): IntervalEstimate => ({
  value,
  lower: value * Math.sqrt(degreesOfFreedom / getUpperChiSquare(degreesOfFreedom)),
  upper: value * Math.sqrt(degreesOfFreedom / getLowerChiSquare(degreesOfFreedom)),
});

/** Returns the mean of `values` with its Student's t interval, or null for fewer than 2 values. */
export const estimateMean = (values: readonly number[]): IntervalEstimate | null =>
  values.length < 2
    ? null
    : createStudentInterval(
        mean(values),
        sampleStandardDeviation(values) / Math.sqrt(values.length),
        values.length - 1,
      );

export type PooledEstimate = IntervalEstimate & { degreesOfFreedom: number };

type SampleSpread = { valueCount: number; standardDeviation: number | null };

/** Pools the variance of each sample about its own mean. Returns null unless a sample has 2 or more values. */
export const poolStandardDeviations = (samples: readonly SampleSpread[]): PooledEstimate | null => {
  const usableSamples = samples.filter(({ valueCount }) => valueCount > 1);
  if (usableSamples.length === 0) return null;
  const degreesOfFreedom = sum(usableSamples.map(({ valueCount }) => valueCount - 1));
  const sumOfSquares = sum(
    usableSamples.map((sample) => (sample.valueCount - 1) * (sample.standardDeviation ?? 0) ** 2),
  );
  return { ...createChiSquareInterval(Math.sqrt(sumOfSquares / degreesOfFreedom), degreesOfFreedom), degreesOfFreedom };
};

/** Like `poolStandardDeviations`, from the values of each sample. */
export const estimatePooledStandardDeviation = (samples: readonly (readonly number[])[]): PooledEstimate | null =>
  poolStandardDeviations(
    samples.map((values) => ({
      valueCount: values.length,
      standardDeviation: values.length > 1 ? sampleStandardDeviation(values) : null,
    })),
  );

export const doIntervalsOverlap = (first: IntervalEstimate, second: IntervalEstimate): boolean =>
  first.lower <= second.upper && second.lower <= first.upper;

/** Returns the sample standard deviation of `values` with its chi-square interval, or null for fewer than 2 values. */
export const estimateStandardDeviation = (values: readonly number[]): IntervalEstimate | null =>
  estimatePooledStandardDeviation([values]);
