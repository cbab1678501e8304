import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

export function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}

/** Returns upper-case hex pairs joined by colons. */
export function formatMac(bytes: Uint8Array): string {
  return bytesToHex(bytes)
    .toUpperCase()
    .replace(/(..)(?=.)/g, '$1:');
}

export function encodeMac(mac: string): Uint8Array {
  return hexToBytes(mac.replaceAll(':', ''));
}
