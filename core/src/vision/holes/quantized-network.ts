import { toByteArray } from "base64-js";
import type { SlicedTask } from "../../scheduling";
import { CELL_CHANNEL_COUNT } from "./patch-encoding";

/** An unpadded convolution. Each layer but the last is followed by a ReLU that saturates at `MAX_ACTIVATION`. */
export type QuantizedLayer = {
  kernelSize: number;
  stride: number;
  /** Base64 of signed bytes, ordered by kernel row, kernel column, input channel and output channel. */
  weights: string;
  biases: number[];
  /** Converts each output channel's integer sum to an activation. */
  multipliers: number[];
};

export type Network = (patch: Int16Array) => number[];

export const MAX_ACTIVATION = 255;

/*
 * An interpreter spends its time on dispatch, not arithmetic. So the weights of all output channels are packed into the
 * 24-bit lanes of one BigInt, and a single native multiplication serves them all. Zero activations are skipped.
 */
export const MAX_LANE_MAGNITUDE = 0x800000;

type PackedLayer = Omit<QuantizedLayer, "weights"> & {
  packedWeights: bigint[];
  packedBiases: bigint;
  lanes: Int32Array;
};

/** The non-zero values of a square feature map. Those of position `p` are entries `starts[p]` to `starts[p + 1]`. */
type SparseMap = { size: number; channelCount: number; starts: number[]; indices: number[]; values: bigint[] };

const LEVEL_OFFSET = 128;
const LEVELS = Array.from({ length: LEVEL_OFFSET + MAX_ACTIVATION + 1 }, (_, index) => BigInt(index - LEVEL_OFFSET));

const packLanes = (values: ArrayLike<number>): bigint => {
  let packed = 0n;
  for (let index = (values.length - 1) & ~1; index >= 0; index -= 2) {
    packed = (packed << 48n) + BigInt(values[index]! + (values[index + 1] ?? 0) * 0x1000000);
  }
  return packed;
};

function* packLayer({ weights, ...layer }: QuantizedLayer): SlicedTask<PackedLayer> {
  const values = new Int8Array(toByteArray(weights));
  const laneCount = layer.biases.length;
  const packedWeights: bigint[] = [];
  for (let start = 0; start < values.length; start += laneCount) {
    packedWeights.push(packLanes(values.subarray(start, start + laneCount)));
    yield;
  }
  return {
    ...layer,
    packedWeights,
    // The offset keeps every lane positive, so that none borrows from its neighbour.
    packedBiases: packLanes(layer.biases.map((bias) => bias + MAX_LANE_MAGNITUDE)),
    lanes: new Int32Array(laneCount + (laneCount % 2)),
  };
}

/** Writes to `layer.lanes` the sums of the kernel whose top-left corner is at `position` of `input`. */
const accumulateKernel = (layer: PackedLayer, input: SparseMap, position: number): void => {
  const { kernelSize, packedWeights, lanes } = layer;
  const { size, channelCount, starts, indices, values } = input;
  let sum = layer.packedBiases;
  for (let kernelRow = 0, first = position; kernelRow < kernelSize; kernelRow++, first += size) {
    const weightOffset = (kernelRow * kernelSize - first) * channelCount;
    for (let entry = starts[first]!, end = starts[first + kernelSize]!; entry < end; entry++) {
      sum += values[entry]! * packedWeights[indices[entry]! + weightOffset]!;
    }
  }
  for (let lane = 0, laneCount = lanes.length; lane < laneCount; sum >>= 48n) {
    const pair = Number(sum & 0xffffffffffffn);
    lanes[lane++] = (pair & 0xffffff) - MAX_LANE_MAGNITUDE;
    lanes[lane++] = ((pair / 0x1000000) | 0) - MAX_LANE_MAGNITUDE;
  }
};

const applyHiddenLayer = (input: SparseMap, layer: PackedLayer): SparseMap => {
  const { kernelSize, stride, multipliers, lanes } = layer;
  const size = Math.floor((input.size - kernelSize) / stride) + 1;
  const channelCount = multipliers.length;
  const output: SparseMap = { size, channelCount, starts: [0], indices: [], values: [] };
  const { starts, indices, values } = output;
  for (let position = 0, entry = 0; position < size * size; position++) {
    accumulateKernel(layer, input, (Math.floor(position / size) * input.size + (position % size)) * stride);
    for (let channel = 0; channel < channelCount; channel++) {
      const sum = lanes[channel]!;
      const level = sum > 0 ? (sum * multipliers[channel]! + 0.5) | 0 : 0;
      if (level === 0) continue;
      indices[entry] = position * channelCount + channel;
      values[entry++] = LEVELS[LEVEL_OFFSET + (level < MAX_ACTIVATION ? level : MAX_ACTIVATION)]!;
    }
    starts.push(entry);
  }
  return output;
};

const compressPatch = (patch: Int16Array): SparseMap => {
  const size = Math.round(Math.sqrt(patch.length / CELL_CHANNEL_COUNT));
  const map: SparseMap = { size, channelCount: CELL_CHANNEL_COUNT, starts: [0], indices: [], values: [] };
  const { starts, indices, values } = map;
  for (let index = 0, entry = 0, length = patch.length; index < length; starts.push(entry)) {
    for (const end = index + CELL_CHANNEL_COUNT; index < end; index++) {
      const level = patch[index]!;
      if (level === 0) continue;
      indices[entry] = index;
      values[entry++] = LEVELS[LEVEL_OFFSET + level]!;
    }
  }
  return map;
};

/** Prepares `layers`, the last of which must have a single output position, for repeated evaluation. */
export function* compileNetwork(layers: readonly QuantizedLayer[]): SlicedTask<Network> {
  const hiddenLayers: PackedLayer[] = [];
  for (const layer of layers) hiddenLayers.push(yield* packLayer(layer));
  const outputLayer = hiddenLayers.pop()!;
  return (patch) => {
    accumulateKernel(outputLayer, hiddenLayers.reduce(applyHiddenLayer, compressPatch(patch)), 0);
    return outputLayer.multipliers.map((multiplier, channel) => multiplier * outputLayer.lanes[channel]!);
  };
}
