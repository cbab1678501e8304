/** The simulator shares no codec with the driver, so that a mistake in one shows against the other. */
export type Bytes = number[];

export function toBigEndian(value: number, byteCount: number): Bytes {
  return Array.from({ length: byteCount }, (_, index) => {
    return (value >> (8 * (byteCount - 1 - index))) & 0xff;
  });
}

export function fromBigEndian(bytes: Bytes): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

export function toMacBytes(mac: string): Bytes {
  return mac.split(':').map((pair) => parseInt(pair, 16));
}

export const ErrorCause = {
  invalidParameter: 0x0103,
  executionFailed: 0x0107,
  sensorNotSupported: 0x0118,
  unknownMessage: 0x0119,
} as const;

/** A command's outcome: an error cause, or the messages of its reply, which may be none. */
export type CommandResult = { errorCause: number } | { messages: Bytes[]; durationMs?: number };
