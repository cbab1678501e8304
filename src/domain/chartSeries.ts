export interface ChartPoint {
  timeSec: number;
  /** °C or %RH. */
  value: number;
}

/** Runs of connected points. A logging gap or a missing value separates two segments. */
export type ChartSeries = ChartPoint[][];
