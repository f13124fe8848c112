export interface Baseline {
  mean: number;
  /** Sample standard deviation, raised to the metric's floor. */
  standardDeviation: number;
  /** Σ (sample − mean)², from which the baseline with one sample changed follows. */
  squaredDeviationSum: number;
  sampleCount: number;
  status: 'learning' | 'ready';
}

/** A value with the baseline that it is scored against. */
export interface BaselineComparison {
  value: number;
  baseline: Baseline;
}
