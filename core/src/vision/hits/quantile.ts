/** Returns undefined for no values. A typed array sorts in native code, which beats a selection without a JIT. */
export const getQuantile = (values: ArrayLike<number>, fraction: number): number | undefined =>
  new Float32Array(values).sort()[Math.floor(values.length * fraction)];

export const getMedian = (values: ArrayLike<number>): number | undefined => getQuantile(values, 0.5);
