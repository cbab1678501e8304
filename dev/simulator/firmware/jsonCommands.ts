import type { FakeLogger } from '../FakeLogger';
import type { LoggerCommand } from '../loggerOptions';
import { type Bytes, type CommandResult, ErrorCause } from './wireFormat';

interface SensorSettings {
  log: number;
  lgItvl: number;
  tsThd: number;
  hsThd: number;
}

interface JsonRequest {
  msg: string;
  type?: number;
  stype?: string;
  atPwr?: number;
  srObj?: Partial<SensorSettings>[];
  advObj?: { type: number }[];
}

const SettingsGroup = { common: 1, slots: 2, sensors: 8 } as const;
const LOGGER_IDENTITY = { model: 'K6p_NRF52XX', ver: 'V6.74', bCap: 0x10_2008 };
const BEACON_IDENTITY = { model: 'K4p_NRF52XX', ver: 'V6.73', bCap: 3_129_093 };
const MAX_INTERVAL_SEC = 14_400;
const SYSTEM_SLOT_TYPE = 6;

export function runJsonCommand(logger: FakeLogger, bytes: Bytes): CommandResult {
  const request = JSON.parse(String.fromCharCode(...bytes)) as JsonRequest;
  const command = identifyCommand(request);
  if (command === null) {
    return { errorCause: ErrorCause.unknownMessage };
  }
  logger.commandLog.push(command);
  if (logger.faults.rejectedCommands.includes(command)) {
    return { errorCause: ErrorCause.executionFailed };
  }
  if (command === 'reset') {
    logger.isResetPending = true;
    return { messages: [] };
  }
  return command === 'readSettings'
    ? readSettings(logger, request.type ?? 0)
    : writeSettings(logger, request);
}

function identifyCommand({ msg, stype }: JsonRequest): LoggerCommand | null {
  if (msg === 'getPara') {
    return 'readSettings';
  }
  if (msg === 'cfg') {
    return 'writeSettings';
  }
  return msg === 'admin' && stype === 'reset' ? 'reset' : null;
}

function readSettings({ memory, options }: FakeLogger, groupMask: number): CommandResult {
  const common = {
    ...(options.kind === 'logger' ? LOGGER_IDENTITY : BEACON_IDENTITY),
    btPt: options.batteryPercent,
    id: Number(options.serial),
    maxSlot: 3,
    atPwr: Number(memory.isPowerButtonDisabled),
  };
  const slotTypes = [1, memory.hasSystemSlot ? SYSTEM_SLOT_TYPE : 0, 0];
  const sensor = {
    srType: 2,
    log: Number(memory.isLogging),
    msItvl: 5,
    lgItvl: memory.intervalSec,
    tsThd: memory.temperatureThreshold,
    hsThd: memory.humidityThreshold,
  };
  const reply = JSON.stringify({
    ...(groupMask & SettingsGroup.common && common),
    ...(groupMask & SettingsGroup.slots && {
      advObj: slotTypes.map((type, slot) => ({ slot, type })),
    }),
    ...(groupMask & SettingsGroup.sensors && { srObj: [sensor] }),
  });
  return { messages: [Array.from(reply, (character) => character.charCodeAt(0))] };
}

function writeSettings({ memory, options }: FakeLogger, request: JsonRequest): CommandResult {
  const { log, lgItvl, tsThd, hsThd } = request.srObj?.[0] ?? {};
  const isIntervalInvalid =
    lgItvl !== undefined && (lgItvl < options.minIntervalSec || lgItvl > MAX_INTERVAL_SEC);
  const hasOptionalSetting = request.atPwr !== undefined || request.advObj !== undefined;
  if (isIntervalInvalid || (hasOptionalSetting && !options.acceptsOptionalSettings)) {
    return { errorCause: ErrorCause.invalidParameter };
  }

  if (lgItvl !== undefined && !options.ignoresInterval) {
    memory.intervalSec = lgItvl;
  }
  if (log !== undefined) {
    memory.isLogging = log === 1;
  }
  if (request.atPwr !== undefined) {
    memory.isPowerButtonDisabled = request.atPwr === 1;
  }
  memory.temperatureThreshold = tsThd ?? memory.temperatureThreshold;
  memory.humidityThreshold = hsThd ?? memory.humidityThreshold;
  memory.hasSystemSlot ||= request.advObj?.[0]?.type === SYSTEM_SLOT_TYPE;
  return { messages: [] };
}
