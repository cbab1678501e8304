import { createMalformedReplyError } from '../loggerErrors';
import { formatMac } from './bytes';

/** System ID is the little-endian MAC. The 8-byte form has two filler bytes in the middle. */
export function decodeSystemId(systemId: Uint8Array): string {
  if (systemId.length !== 6 && systemId.length !== 8) {
    throw createMalformedReplyError(`System ID has ${systemId.length} bytes, expected 6 or 8`);
  }
  return formatMac(Uint8Array.of(...systemId.subarray(0, 3), ...systemId.subarray(-3)).reverse());
}
