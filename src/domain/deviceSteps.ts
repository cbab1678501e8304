/** What Register does to a logger, in order. */
export const DEVICE_STEPS = ['connect', 'factoryReset', 'erase', 'interval', 'clock'] as const;
export type DeviceStep = (typeof DEVICE_STEPS)[number];
