/** Errors below this, in the targets' unit, all weigh the same. */
const SMALL_ERROR = 0.7;
/** How far a weight may wander with each example, which lets old examples fade. */
const DRIFT = 4e-6;

/**
 * Recursive least squares. Each example is weighted by the inverse of its error,
 * so that what is minimised comes close to the absolute error.
 */
export class Regression {
  private readonly covariance: Float64Array;
  private readonly gain: Float64Array;

  /** `variance` says how far the weights are expected to lie from those given. */
  constructor(
    private readonly weights: number[],
    variance: number,
  ) {
    const size = weights.length;
    this.gain = new Float64Array(size);
    this.covariance = new Float64Array(size * size);
    for (let i = 0; i < size; i++) this.covariance[i * size + i] = variance;
  }

  predict(inputs: number[]): number {
    let sum = 0;
    for (let i = 0; i < inputs.length; i++)
      sum += inputs[i]! * this.weights[i]!;
    return sum;
  }

  learn(inputs: number[], target: number): void {
    const { weights, covariance, gain } = this;
    const size = weights.length;
    const error = target - this.predict(inputs);
    let doubt = Math.max(SMALL_ERROR, Math.abs(error));
    for (let i = 0; i < size; i++) {
      let sum = 0;
      for (let j = 0; j < size; j++)
        sum += covariance[i * size + j]! * inputs[j]!;
      gain[i] = sum;
      doubt += sum * inputs[i]!;
    }
    for (let i = 0; i < size; i++) {
      const step = gain[i]! / doubt;
      weights[i]! += step * error;
      for (let j = 0; j < size; j++)
        covariance[i * size + j]! -= step * gain[j]!;
      covariance[i * size + i]! += DRIFT;
    }
  }
}
