export const REPLY_FORMS = ['inline', 'fragments', 'startInAck', 'multipleMessages'] as const;

/** Behaviour that differs between loggers, or that no source documents. See docs/logger-protocol.md. */
export interface LoggerOptions {
  mac: string;
  serial: string;
  /** A `beacon` is a KBeacon without a humidity sensor; a `foreignDevice` is no KBeacon at all. */
  kind: 'logger' | 'beacon' | 'foreignDevice';
  batteryPercent: number;
  rssiDbm: number;
  advertisedIdentity: 'systemFrame' | 'macSuffix' | 'name' | 'none';
  systemIdBytes: 6 | 8;

  mtu: number;
  /** A round trip takes two. Real links use about 30 ms; browsers clamp a timer to 4 ms. */
  connectionIntervalMs: number;
  /** `inline` falls back to fragments for a reply that does not fit into one packet. */
  replyForm: (typeof REPLY_FORMS)[number];
  /** Fragments sent before the device waits for acknowledgements. */
  windowFragmentCount: number;
  retransmitsOnMismatch: boolean;
  sendsCompletion: boolean;
  maxPageRecordCount: number;
  outOfRangeRead: 'reject' | 'emptyPage';

  dropsLinkAfterReset: boolean;
  rebootDurationMs: number;
  resetErasesRecords: boolean;
  resetClearsClock: boolean;
  resetRestoresPassword: boolean;

  minIntervalSec: number;
  ignoresInterval: boolean;
  acceptsOptionalSettings: boolean;

  eraseDurationMs: number;
  keepsIndexAfterErase: boolean;
  recordsRightAfterErase: boolean;

  capacity: number;
  fullMemory: 'shiftIndexes' | 'keepIndexes' | 'stopRecording';
  /** Records removed at once when the memory wraps. */
  wrapRecordCount: number;

  keepsClockWithoutBattery: boolean;
  keepsRecordsWithoutBattery: boolean;
}

export const DEFAULT_OPTIONS: Omit<LoggerOptions, 'mac'> = {
  serial: '633640',
  kind: 'logger',
  batteryPercent: 91,
  rssiDbm: -58,
  advertisedIdentity: 'name',
  systemIdBytes: 8,
  mtu: 247,
  connectionIntervalMs: 2,
  replyForm: 'inline',
  windowFragmentCount: 1,
  retransmitsOnMismatch: true,
  sendsCompletion: true,
  maxPageRecordCount: 400,
  outOfRangeRead: 'reject',
  dropsLinkAfterReset: true,
  rebootDurationMs: 500,
  resetErasesRecords: false,
  resetClearsClock: true,
  resetRestoresPassword: true,
  minIntervalSec: 1,
  ignoresInterval: false,
  acceptsOptionalSettings: true,
  eraseDurationMs: 300,
  keepsIndexAfterErase: false,
  recordsRightAfterErase: false,
  capacity: 60_000,
  fullMemory: 'shiftIndexes',
  wrapRecordCount: 1,
  keepsClockWithoutBattery: false,
  keepsRecordsWithoutBattery: true,
};

export type LoggerCommand =
  'setClock' | 'readSettings' | 'writeSettings' | 'reset' | 'erase' | 'readCount' | 'readRecords';

/** Packet indexes count the logger's notifications from 0, as `sentPacketCount` does. */
export interface LoggerFaults {
  isOutOfRange: boolean;
  /** Stays connected and sends nothing. */
  isSilent: boolean;
  /** Sets `isSilent` once, when a read passes this fraction of the records. */
  silentAtFraction: number | null;
  /** Drops the link once, when a read passes this fraction of the records. */
  disconnectAtFraction: number | null;
  /** How long the logger is unreachable after `disconnectAtFraction`. */
  outageMs: number;
  droppedPacketIndexes: number[];
  dropEveryNthPacket: number | null;
  /** Each swaps places with the next packet of its connection event. */
  reorderedPacketIndexes: number[];
  reorderEveryNthPacket: number | null;
  /** Each loses its last byte. */
  truncatedPacketIndexes: number[];
  /** Answered with "execution failed". */
  rejectedCommands: LoggerCommand[];
  /** Acknowledges an erase and keeps the records. */
  ignoresErase: boolean;
}

export function createNoFaults(): LoggerFaults {
  return {
    isOutOfRange: false,
    isSilent: false,
    silentAtFraction: null,
    disconnectAtFraction: null,
    outageMs: 5000,
    droppedPacketIndexes: [],
    dropEveryNthPacket: null,
    reorderedPacketIndexes: [],
    reorderEveryNthPacket: null,
    truncatedPacketIndexes: [],
    rejectedCommands: [],
    ignoresErase: false,
  };
}
