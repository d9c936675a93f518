import { CELL_CHANNEL_COUNT, PATCH_UNIT } from "@cloverleaf/core/vision/holes";
import * as tf from "@tensorflow/tfjs-core";
import type { Random } from "../random";
import { ConvolutionLayer, type LayerShape } from "./convolution-layer";

export type TrainableNetwork = readonly ConvolutionLayer[];

/** A logit, and the x and y of the offset to the hole's centre. */
export const OUTPUT_COUNT = 3;

export const createNetwork = (random: Random, hiddenShapes: readonly LayerShape[]): TrainableNetwork =>
  [...hiddenShapes, { kernelSize: 1, stride: 1, channelCount: OUTPUT_COUNT }].map((shape, index) => {
    const inputChannelCount = hiddenShapes[index - 1]?.channelCount ?? CELL_CHANNEL_COUNT;
    return new ConvolutionLayer(random, inputChannelCount, shape, index < hiddenShapes.length);
  });

/** Returns the network's inputs followed by the outputs of each layer. */
const computeActivations = (network: TrainableNetwork, patches: readonly ArrayLike<number>[]): tf.Tensor4D[] => {
  const patchLength = patches[0]!.length;
  const cellCount = Math.sqrt(patchLength / CELL_CHANNEL_COUNT);
  const values = new Float32Array(patches.length * patchLength);
  patches.forEach((patch, index) => values.set(patch, index * patchLength));
  const inputs = tf.tensor4d(values, [patches.length, cellCount, cellCount, CELL_CHANNEL_COUNT]);
  const activations = [tf.mul<tf.Tensor4D>(inputs, 1 / PATCH_UNIT)];
  for (const layer of network) activations.push(layer.propagateForward(activations.at(-1)!));
  return activations;
};

export const predictBatch = (network: TrainableNetwork, patches: readonly ArrayLike<number>[]): Float32Array => {
  const outputs = tf.tidy(() => computeActivations(network, patches).at(-1)!);
  const values = outputs.dataSync<"float32">();
  outputs.dispose();
  return values;
};

/** Takes one optimiser step. `computeGradients` maps the network's outputs to the gradients of the loss. */
export const trainBatch = (
  network: TrainableNetwork,
  patches: readonly ArrayLike<number>[],
  learningRate: number,
  computeGradients: (outputs: Float32Array) => Float32Array,
): void =>
  tf.tidy(() => {
    const activations = computeActivations(network, patches);
    const outputs = activations.at(-1)!;
    let gradients = tf.tensor4d(computeGradients(outputs.dataSync<"float32">()), outputs.shape);
    for (let index = network.length - 1; index >= 0; index--) {
      const [layer, inputs, layerGradients] = [network[index]!, activations[index]!, gradients];
      if (index > 0) gradients = layer.propagateBackward(inputs, layerGradients);
      layer.updateParameters(inputs, layerGradients, learningRate);
    }
  });
