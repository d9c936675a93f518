import type { LayerShape } from "./networks/convolution-layer";

/** How the network of one cascade stage is trained. Distances are in hole diameters. */
type StageHyperparameters = {
  hiddenShapes: LayerShape[];
  peakLearningRate: number;
  /** A patch nearer than this to a hole is a positive sample. */
  positiveDistance: number;
  /** A patch farther than this from every hole is a negative sample. */
  negativeDistance: number;
  /** The number of negative samples taken from each scene. */
  negativeCount: number;
};

const createShapes = (...shapes: [kernelSize: number, stride: number, channelCount: number][]): LayerShape[] =>
  shapes.map(([kernelSize, stride, channelCount]) => ({ kernelSize, stride, channelCount }));

/** One entry for each of `CASCADE_STAGES`. */
export const STAGE_HYPERPARAMETERS: readonly StageHyperparameters[] = [
  {
    hiddenShapes: createShapes([5, 1, 64], [1, 1, 32]),
    peakLearningRate: 0.002,
    positiveDistance: 0.5,
    negativeDistance: 0.8,
    negativeCount: 150,
  },
  {
    hiddenShapes: createShapes([2, 2, 32], [2, 1, 48], [3, 1, 64]),
    peakLearningRate: 0.003,
    positiveDistance: 0.45,
    negativeDistance: 0.7,
    negativeCount: 70,
  },
  {
    hiddenShapes: createShapes([2, 1, 24], [3, 2, 48], [3, 1, 64], [3, 1, 96]),
    peakLearningRate: 0.002,
    positiveDistance: 0.3,
    negativeDistance: 0.5,
    negativeCount: 40,
  },
];
