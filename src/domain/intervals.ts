export const INTERVALS_SEC = [10, 30, 60, 300, 600, 900, 1800, 3600] as const;

/** The capacity that the app promises. Some loggers hold 60,000 records. */
export const NOMINAL_RECORD_CAPACITY = 56_000;
