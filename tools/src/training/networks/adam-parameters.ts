const [MOMENTUM_DECAY, VARIANCE_DECAY] = [0.9, 0.995];

/** Trainable values with the state of the AdamW optimiser, which TensorFlow.js does not provide. */
export class AdamParameters {
  private readonly momenta: Float32Array;
  private readonly variances: Float32Array;
  private stepCount = 0;

  constructor(
    readonly values: Float32Array,
    private readonly weightDecay: number,
  ) {
    this.momenta = new Float32Array(values.length);
    this.variances = new Float32Array(values.length);
  }

  resetState(): void {
    this.momenta.fill(0);
    this.variances.fill(0);
    this.stepCount = 0;
  }

  applyGradients(gradients: Float32Array, learningRate: number): void {
    const { values, momenta, variances } = this;
    this.stepCount++;
    const stepSize =
      (learningRate * Math.sqrt(1 - VARIANCE_DECAY ** this.stepCount)) / (1 - MOMENTUM_DECAY ** this.stepCount);
    const retention = 1 - learningRate * this.weightDecay;
    for (let index = 0; index < values.length; index++) {
      // The offset keeps the state of an inactive unit out of the slow subnormal range.
      const gradient = gradients[index]! + 1e-12;
      const momentum = (momenta[index] = MOMENTUM_DECAY * momenta[index]! + (1 - MOMENTUM_DECAY) * gradient);
      const variance = (variances[index] =
        VARIANCE_DECAY * variances[index]! + (1 - VARIANCE_DECAY) * gradient * gradient);
      values[index] = values[index]! * retention - (stepSize * momentum) / (Math.sqrt(variance) + 1e-6);
    }
  }
}
