import { fromByteArray } from "base64-js";
import fc from "fast-check";
import { runInTimeSlices } from "../../scheduling";
import { CELL_CHANNEL_COUNT } from "./patch-encoding";
import { compileNetwork, MAX_ACTIVATION } from "./quantized-network";

const generateBytes = (length) => fc.int8Array({ min: -127, minLength: length, maxLength: length });

const generateLayer = (kernelSize, stride, inputCount, outputCount) =>
  fc.record({
    kernelSize: fc.constant(kernelSize),
    stride: fc.constant(stride),
    weights: generateBytes(kernelSize ** 2 * inputCount * outputCount),
    biases: fc.array(fc.integer({ min: -50_000, max: 50_000 }), { minLength: outputCount, maxLength: outputCount }),
    multipliers: fc.constant(Array.from({ length: outputCount }, (_, channel) => 0.002 * (channel + 1))),
  });

const convolveDirectly = (values, size, { kernelSize, stride, weights, biases, multipliers }) => {
  const inputCount = values.length / size ** 2;
  const outputs = [];
  for (let top = 0; top + kernelSize <= size; top += stride) {
    for (let left = 0; left + kernelSize <= size; left += stride) {
      const window = Array.from({ length: kernelSize }, (_, row) => ((top + row) * size + left) * inputCount).flatMap(
        (start) => values.slice(start, start + kernelSize * inputCount),
      );
      biases.forEach((bias, channel) => {
        const sum = window.reduce(
          (total, value, index) => total + value * weights[index * biases.length + channel],
          bias,
        );
        outputs.push(sum * multipliers[channel]);
      });
    }
  }
  return outputs;
};

test("packed lanes give exactly the result of a direct convolution", () =>
  fc.assert(
    fc.asyncProperty(
      generateBytes(25 * CELL_CHANNEL_COUNT),
      generateLayer(3, 2, CELL_CHANNEL_COUNT, 6),
      generateLayer(2, 1, 6, 3),
      async (patch, hiddenLayer, outputLayer) => {
        const layers = [hiddenLayer, outputLayer].map((layer) => ({
          ...layer,
          weights: fromByteArray(new Uint8Array(layer.weights)),
        }));
        const network = await runInTimeSlices(compileNetwork(layers));
        const activations = convolveDirectly([...patch], 5, hiddenLayer).map((value) =>
          Math.min(MAX_ACTIVATION, Math.max(0, Math.round(value))),
        );
        expect(network(new Int16Array(patch))).toEqual(convolveDirectly(activations, 2, outputLayer));
      },
    ),
    { seed: 1, numRuns: 50 },
  ));
