import "@tensorflow/tfjs-backend-wasm";
import * as tf from "@tensorflow/tfjs-core";
import type { Random } from "../random";
import { AdamParameters } from "./adam-parameters";

export type LayerShape = { kernelSize: number; stride: number; channelCount: number };

const WEIGHT_DECAY = 0.03;

export const initializeTensorBackend = (): Promise<boolean> => tf.setBackend("wasm");

/** Adds the gradients of overlapping windows, in the order of the output positions, into one map of `inputShape`. */
const accumulateWindows = (
  windows: Float32Array,
  inputShape: tf.Tensor4D["shape"],
  { kernelSize, stride }: LayerShape,
): tf.Tensor4D => {
  const [batchSize, size, , channelCount] = inputShape;
  const sums = new Float32Array(batchSize * size * size * channelCount);
  let source = 0;
  for (let sample = 0; sample < batchSize; sample++) {
    for (let top = 0; top + kernelSize <= size; top += stride) {
      for (let left = 0; left + kernelSize <= size; left += stride) {
        for (let row = top; row < top + kernelSize; row++) {
          const start = ((sample * size + row) * size + left) * channelCount;
          for (let index = start, end = start + kernelSize * channelCount; index < end; index++)
            sums[index]! += windows[source++]!;
        }
      }
    }
  }
  return tf.tensor4d(sums, inputShape);
};

/**
 * A trainable unpadded convolution, whose windows must tile its input exactly. Call its methods inside `tf.tidy`.
 * The gradients are written out because the WebAssembly backend has none for convolution filters.
 */
export class ConvolutionLayer {
  readonly weights: AdamParameters;
  readonly biases: AdamParameters;
  private readonly filterShape: [number, number, number, number];

  constructor(
    random: Random,
    inputChannelCount: number,
    readonly shape: LayerShape,
    readonly isHidden: boolean,
  ) {
    const { kernelSize, channelCount } = shape;
    const windowLength = kernelSize * kernelSize * inputChannelCount;
    const deviation = Math.sqrt((isHidden ? 2 : 0.1) / windowLength);
    const weights = Float32Array.from({ length: windowLength * channelCount }, () => random.normal(deviation));
    this.filterShape = [kernelSize, kernelSize, inputChannelCount, channelCount];
    this.weights = new AdamParameters(weights, WEIGHT_DECAY);
    this.biases = new AdamParameters(new Float32Array(channelCount), 0);
  }

  propagateForward(inputs: tf.Tensor4D): tf.Tensor4D {
    return tf.fused.conv2d({
      x: inputs,
      filter: tf.tensor4d(this.weights.values, this.filterShape),
      bias: tf.tensor1d(this.biases.values),
      strides: this.shape.stride,
      pad: "valid",
      activation: this.isHidden ? "relu" : "linear",
    });
  }

  /** `gradients` are those of this layer's sums, and the result is those of the previous layer's sums. */
  propagateBackward(inputs: tf.Tensor4D, gradients: tf.Tensor4D): tf.Tensor4D {
    const { channelCount } = this.shape;
    const weights = tf.tensor2d(this.weights.values, [this.weights.values.length / channelCount, channelCount]);
    const windows = tf.matMul(tf.reshape(gradients, [-1, channelCount]), tf.transpose(weights));
    return tf.mul(accumulateWindows(windows.dataSync<"float32">(), inputs.shape, this.shape), tf.step(inputs));
  }

  updateParameters(inputs: tf.Tensor4D, gradients: tf.Tensor4D, learningRate: number): void {
    // The filter's gradient is a convolution of the inputs with `gradients`, with batch and channel axes exchanged.
    const filter = tf.transpose(gradients, [1, 2, 0, 3]);
    const products = tf.conv2d(tf.transpose(inputs, [3, 1, 2, 0]), filter, 1, "valid", "NHWC", this.shape.stride);
    this.weights.applyGradients(tf.transpose(products, [1, 2, 0, 3]).dataSync<"float32">(), learningRate);

    const values = gradients.dataSync<"float32">();
    const biasGradients = new Float32Array(this.shape.channelCount);
    for (let index = 0; index < values.length;) {
      for (let channel = 0; channel < biasGradients.length; channel++) biasGradients[channel]! += values[index++]!;
    }
    this.biases.applyGradients(biasGradients, learningRate);
  }
}
