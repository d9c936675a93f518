import { MAX_ACTIVATION, MAX_LANE_MAGNITUDE, PATCH_UNIT, type QuantizedLayer } from "@cloverleaf/core/vision/holes";
import { predictBatch, type TrainableNetwork } from "./trainable-network";

const MAX_WEIGHT = 127;

/** The fraction of activations that may saturate. */
const SATURATED_FRACTION = 2e-5;

/** Converts `network` to 8-bit weights, with activation ranges measured on `calibrationPatches`. */
export const quantizeNetwork = (
  network: TrainableNetwork,
  calibrationPatches: readonly ArrayLike<number>[],
): QuantizedLayer[] => {
  let inputStep = 1 / PATCH_UNIT;
  return network.map((layer, layerIndex) => {
    const { kernelSize, stride, channelCount } = layer.shape;
    const activations = predictBatch(network.slice(0, layerIndex + 1), calibrationPatches);
    const ceiling = activations.sort()[Math.floor(activations.length * (1 - SATURATED_FRACTION))]!;
    const outputStep = layer.isHidden ? ceiling / MAX_ACTIVATION : 1;
    const weightSteps = Array.from(layer.biases.values, (bias, channel) => {
      const magnitudes = layer.weights.values.filter((_, index) => index % channelCount === channel).map(Math.abs);
      const maxSum =
        Math.abs(bias) / inputStep + MAX_ACTIVATION * magnitudes.reduce((sum, magnitude) => sum + magnitude);
      // The second bound rules out lane overflow for any input, with room for rounding.
      return Math.max(Math.max(...magnitudes) / MAX_WEIGHT, maxSum / (0.9 * MAX_LANE_MAGNITUDE));
    });
    const weights = Int8Array.from(layer.weights.values, (weight, index) =>
      Math.round(weight / weightSteps[index % channelCount]!),
    );
    const biases = weightSteps.map((step, channel) => Math.round(layer.biases.values[channel]! / (step * inputStep)));
    const multipliers = weightSteps.map((step) => Number(((step * inputStep) / outputStep).toPrecision(4)));
    inputStep = outputStep;
    return { kernelSize, stride, weights: Buffer.from(weights.buffer).toString("base64"), biases, multipliers };
  });
};
