/** A value exactly on a limit is inside. */
export interface Limits {
  tempLowC: number;
  tempHighC: number;
  rhLow: number;
  rhHigh: number;
}

export const LIMIT_PRESETS = {
  chilled: { tempLowC: 2, tempHighC: 8, rhLow: 0, rhHigh: 100 },
  frozen: { tempLowC: -25, tempHighC: -15, rhLow: 0, rhHigh: 100 },
  roomTemperature: { tempLowC: 15, tempHighC: 25, rhLow: 0, rhHigh: 100 },
} as const satisfies Record<string, Limits>;

export type LimitPresetName = keyof typeof LIMIT_PRESETS;
