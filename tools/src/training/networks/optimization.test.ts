import { runInTimeSlices } from "@cloverleaf/core/scheduling";
import { CELL_CHANNEL_COUNT, compileNetwork, OFFSET_UNIT } from "@cloverleaf/core/vision/holes";
import { createRandom } from "../random";
import { initializeTensorBackend } from "./convolution-layer";
import { optimizeNetwork } from "./optimization";
import { quantizeNetwork } from "./quantization";
import { createNetwork } from "./trainable-network";

const CELL_COUNT = 4;

/** A positive sample has a bright cell in its upper left or upper right corner. */
const createSample = (random, index) => {
  const patch = Int8Array.from({ length: CELL_COUNT ** 2 * CELL_CHANNEL_COUNT }, () => random.normal(3));
  if (index % 3 === 0) return { patch, label: 0, offset: null, priority: 1 };
  const start = index % 3 === 1 ? 0 : (CELL_COUNT - 1) * CELL_CHANNEL_COUNT;
  patch.fill(80, start, start + CELL_CHANNEL_COUNT);
  return { patch, label: 1, offset: { x: start === 0 ? -0.3 : 0.3, y: -0.3 }, priority: 1 };
};

test("a trained and quantized network classifies and locates new samples", async () => {
  await initializeTensorBackend();
  const random = createRandom(1);
  const samples = Array.from({ length: 300 }, (_, index) => createSample(random, index));
  const network = createNetwork(random, [
    { kernelSize: 2, stride: 2, channelCount: 8 },
    { kernelSize: 2, stride: 1, channelCount: 24 },
  ]);
  optimizeNetwork(random, network, samples, { cellCount: CELL_COUNT, stepCount: 150, peakLearningRate: 0.02 });
  const predict = await runInTimeSlices(
    compileNetwork(
      quantizeNetwork(
        network,
        samples.map(({ patch }) => patch),
      ),
    ),
  );

  for (let index = 0; index < 12; index++) {
    const { patch, label, offset } = createSample(random, index);
    const [logit, x, y] = predict(new Int16Array(patch));
    expect(logit > 0).toBe(label === 1);
    if (offset) expect(Math.hypot(x * OFFSET_UNIT - offset.x, y * OFFSET_UNIT - offset.y)).toBeLessThan(0.15);
  }
});
