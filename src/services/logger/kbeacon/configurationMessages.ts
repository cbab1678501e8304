import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { AppError } from '@/src/domain/errors';

import type { LoggerInfo } from '../logger';
import { createMalformedReplyError } from '../loggerErrors';

const HUMIDITY_CAPABILITY = 0x8;
const HUMIDITY_SENSOR_TYPE = 2;
/** Divides every recording interval that the app offers. */
const MEASUREMENT_INTERVAL_SEC = 5;
const UNUSED_SLOT_TYPE = 0;
const SYSTEM_SLOT_TYPE = 6;

export const READ_COMMON_REQUEST = { msg: 'getPara', type: 1 };
export const READ_SLOTS_REQUEST = { msg: 'getPara', type: 2 };
export const READ_SENSORS_REQUEST = { msg: 'getPara', type: 8 };
export const FACTORY_RESET_REQUEST = { msg: 'admin', stype: 'reset' };
export const DISABLE_POWER_BUTTON_REQUEST = { msg: 'cfg', atPwr: 1 };

const commonSchema = z.object({
  model: z.string().optional(),
  ver: z.string().optional(),
  btPt: z.number().optional(),
  bCap: z.number(),
  atPwr: z.number().optional(),
});
const sensorSchema = z.object({
  srType: z.number(),
  log: z.number().optional(),
  lgItvl: z.number().optional(),
  tsThd: z.number().optional(),
  hsThd: z.number().optional(),
});
const sensorsSchema = z.object({ srObj: z.array(sensorSchema).default([]) });
const slotsSchema = z.object({
  advObj: z.array(z.object({ slot: z.number(), type: z.number() })).default([]),
});

/** Both change thresholds are 0, or the logger would skip a record while the value is steady. */
export function createIntervalRequest(intervalSec: number): object {
  const sensor = {
    srType: HUMIDITY_SENSOR_TYPE,
    log: 1,
    msItvl: MEASUREMENT_INTERVAL_SEC,
    lgItvl: intervalSec,
    tsThd: 0,
    hsThd: 0,
  };
  return { msg: 'cfg', srObj: [sensor] };
}

export function createSystemSlotRequest(slot: number): object {
  const advertisement = {
    slot,
    type: SYSTEM_SLOT_TYPE,
    advPrd: 1022.5,
    txPwr: 0,
    conn: 1,
    trAdv: 0,
    mode: 0,
  };
  return { msg: 'cfg', advObj: [advertisement] };
}

/** Rejects a KBeacon model that has no temperature and humidity sensor. */
export function decodeLoggerInfo(reply: Uint8Array): LoggerInfo {
  const { model, ver, btPt, bCap } = parseReply(commonSchema, reply);
  if ((bCap & HUMIDITY_CAPABILITY) === 0) {
    throw new AppError('notALogger', `Capabilities ${bCap} of model ${model} lack humidity`);
  }
  return {
    model: model ?? null,
    firmware: ver ?? null,
    batteryPercent: btPt === undefined ? null : clampBatteryPercent(btPt),
  };
}

/** Real devices report up to 117. */
export function clampBatteryPercent(percent: number): number {
  return Math.min(100, Math.max(0, Math.round(percent)));
}

export function isPowerButtonDisabled(commonReply: Uint8Array): boolean {
  return parseReply(commonSchema, commonReply).atPwr === 1;
}

export function decodeIntervalSec(sensorsReply: Uint8Array): number | null {
  const intervalSec = findHumiditySensor(sensorsReply)?.lgItvl ?? 0;
  return Number.isInteger(intervalSec) && intervalSec > 0 ? intervalSec : null;
}

/** Firmware ignores a key that it does not know, and still reports success. */
export function assertIntervalApplied(sensorsReply: Uint8Array, intervalSec: number): void {
  const sensor = findHumiditySensor(sensorsReply);
  const isApplied =
    sensor?.log === 1 && sensor.lgItvl === intervalSec && sensor.tsThd === 0 && sensor.hsThd === 0;
  if (!isApplied) {
    throw new AppError(
      'loggerSettingsMismatch',
      `Settings read back as ${JSON.stringify(sensor)} after writing interval ${intervalSec} s`,
    );
  }
}

export function decodeSlots(slotsReply: Uint8Array): {
  hasSystemSlot: boolean;
  unusedSlot: number | null;
} {
  const slots = parseReply(slotsSchema, slotsReply).advObj;
  return {
    hasSystemSlot: slots.some(({ type }) => type === SYSTEM_SLOT_TYPE),
    unusedSlot: slots.find(({ type }) => type === UNUSED_SLOT_TYPE)?.slot ?? null,
  };
}

function findHumiditySensor(reply: Uint8Array): z.infer<typeof sensorSchema> | undefined {
  return parseReply(sensorsSchema, reply).srObj.find(
    ({ srType }) => srType === HUMIDITY_SENSOR_TYPE,
  );
}

function parseReply<Reply>(schema: z.ZodType<Reply>, reply: Uint8Array): Reply {
  try {
    return schema.parse(JSON.parse(strFromU8(reply)));
  } catch (error) {
    throw createMalformedReplyError(`Invalid JSON reply of ${reply.length} bytes`, error);
  }
}
