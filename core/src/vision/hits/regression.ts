/** The least-squares line from expected to actual brightness. */
type BrightnessFit = { gain: number; bias: number; correlation: number };

export const fitBrightness = (expectedValues: Int16Array, actualValues: Int16Array): BrightnessFit => {
  const count = expectedValues.length;
  let expectedSum = 0;
  let actualSum = 0;
  let expectedSquares = 0;
  let actualSquares = 0;
  let products = 0;
  for (let index = 0; index < count; index++) {
    const expected = expectedValues[index]!;
    const actual = actualValues[index]!;
    expectedSum += expected;
    actualSum += actual;
    expectedSquares += expected * expected;
    actualSquares += actual * actual;
    products += expected * actual;
  }
  // The added 1 keeps the quotients finite for a uniform patch.
  const expectedSpread = expectedSquares - (expectedSum * expectedSum) / count + 1;
  const actualSpread = actualSquares - (actualSum * actualSum) / count + 1;
  const covariance = products - (expectedSum * actualSum) / count;
  const gain = covariance / expectedSpread;
  return {
    gain,
    bias: (actualSum - gain * expectedSum) / count,
    correlation: covariance / Math.sqrt(expectedSpread * actualSpread),
  };
};
