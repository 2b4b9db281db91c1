/** Errors below this, in the targets' unit, all weigh the same. */
const SMALL_ERROR = 0.7;
/** How far a weight may wander with each example, which lets old examples fade. */
const DRIFT = 4e-6;

/**
 * Recursive least squares. Each example is weighted by the inverse of its error,
 * so that what is minimised comes close to the absolute error.
 */
export class Regression {
  private readonly weights: Float64Array;
  /** It is symmetric, so only the lower triangle is kept, row after row. */
  private readonly covariance: Float64Array;
  private readonly gain: Float64Array;

  /** `variance` says how far the weights are expected to lie from those given. */
  constructor(weights: number[], variance: number) {
    this.weights = Float64Array.from(weights);
    this.gain = new Float64Array(weights.length);
    this.covariance = Float64Array.from(
      weights.flatMap((_, row) => [
        ...new Array<number>(row).fill(0),
        variance,
      ]),
    );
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
    for (let i = 0, cell = 0; i < size; i++) {
      const input = inputs[i]!;
      let sum = 0;
      for (let j = 0; j < i; j++, cell++) {
        sum += covariance[cell]! * inputs[j]!;
        gain[j]! += covariance[cell]! * input;
      }
      gain[i] = sum + covariance[cell++]! * input;
    }

    const error = target - this.predict(inputs);
    let doubt = Math.max(SMALL_ERROR, Math.abs(error));
    for (let i = 0; i < size; i++) doubt += gain[i]! * inputs[i]!;
    for (let i = 0, cell = 0; i < size; i++) {
      const step = gain[i]! / doubt;
      weights[i]! += step * error;
      for (let j = 0; j <= i; j++) covariance[cell++]! -= step * gain[j]!;
      covariance[cell - 1]! += DRIFT;
    }
  }
}
