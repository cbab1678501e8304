/** As the device stores it: both values are signed 16-bit integers in units of 1/256. */
export type RawRecord = [timeSec: number, rawTemperature: number, rawHumidity: number];

export interface SimulatedReading {
  timeSec: number;
  /** Null is a sensor fault. */
  temperatureC: number | null;
  humidityRh: number | null;
}

/** Everything that outlasts a connection. It is plain JSON. */
export interface LoggerMemory {
  records: RawRecord[];
  /** The device's index of `records[0]`. */
  firstIndex: number;
  /** The logger's clock minus the simulation's. */
  clockOffsetSec: number;
  password: string;
  intervalSec: number;
  isLogging: boolean;
  temperatureThreshold: number;
  humidityThreshold: number;
  isPowerButtonDisabled: boolean;
  hasSystemSlot: boolean;
}

export const FACTORY_PASSWORD = '0'.repeat(16);

export const FACTORY_SETTINGS = {
  intervalSec: 300,
  isLogging: true,
  temperatureThreshold: 5,
  humidityThreshold: 30,
  isPowerButtonDisabled: false,
  hasSystemSlot: false,
};

const SENSOR_FAULT = -0x8000;

export function createFactoryMemory(): LoggerMemory {
  return {
    records: [],
    firstIndex: 0,
    clockOffsetSec: 0,
    password: FACTORY_PASSWORD,
    ...FACTORY_SETTINGS,
  };
}

export function toRawRecord({ timeSec, temperatureC, humidityRh }: SimulatedReading): RawRecord {
  return [timeSec, toRawValue(temperatureC), toRawValue(humidityRh)];
}

function toRawValue(value: number | null): number {
  if (value === null) {
    return SENSOR_FAULT;
  }
  const rawValue = Math.round(value * 256);
  if (!(Math.abs(rawValue) < 0x7fff)) {
    throw new RangeError(`Value ${value} is outside the logger's range of -127.99 to 127.99`);
  }
  return rawValue;
}
