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

export function areLimitsEqual(first: Limits, second: Limits): boolean {
  return (
    first.tempLowC === second.tempLowC &&
    first.tempHighC === second.tempHighC &&
    first.rhLow === second.rhLow &&
    first.rhHigh === second.rhHigh
  );
}

export const LIMIT_PRESET_NAMES = Object.keys(LIMIT_PRESETS) as LimitPresetName[];

/** Returns null for custom limits. */
export function findPresetName(limits: Limits): LimitPresetName | null {
  return LIMIT_PRESET_NAMES.find((name) => areLimitsEqual(LIMIT_PRESETS[name], limits)) ?? null;
}

/** Copies the limits out of a larger object, such as the settings. */
export function pickLimits({ tempLowC, tempHighC, rhLow, rhHigh }: Limits): Limits {
  return { tempLowC, tempHighC, rhLow, rhHigh };
}
