import { createMalformedReplyError } from '../loggerErrors';
import { createDataView, encodeUint16 } from './bytes';

export const Tag = { start: 0, middle: 1, end: 2, single: 3 } as const;

/** The result field of a device acknowledgement. Any other value is an error. */
export const Cause = {
  success: 0,
  nextFragmentExpected: 4,
  replyFollows: 5,
  executionComplete: 6,
  moreMessagesFollow: 7,
} as const;

/** A request and its acknowledgements use one channel, and its reply fragments another. */
export interface Channels {
  request: number;
  reply: number;
}

export const BINARY_CHANNELS: Channels = { request: 0, reply: 5 };
export const JSON_CHANNELS: Channels = { request: 2, reply: 3 };

export interface Acknowledgement {
  type: 'acknowledgement';
  offset: number;
  cause: number;
  payload: Uint8Array;
}

export interface Fragment {
  type: 'fragment';
  tag: number;
  offset: number;
  payload: Uint8Array;
}

const ATT_HEADER_BYTES = 3;
const FRAGMENT_HEADER_BYTES = 3;
const ACKNOWLEDGEMENT_HEADER_BYTES = 7;
const RECEIVE_WINDOW_BYTES = 1000;

/** Encodes as much of `message` from `offset` as fits into one packet. */
export function encodeRequestFragment(
  channels: Channels,
  message: Uint8Array,
  offset: number,
  mtu: number,
): Uint8Array {
  const payload = message.subarray(offset, offset + mtu - ATT_HEADER_BYTES - FRAGMENT_HEADER_BYTES);
  const isLast = offset + payload.length === message.length;
  const firstTag = isLast ? Tag.single : Tag.start;
  const laterTag = isLast ? Tag.end : Tag.middle;
  const header = (channels.request << 4) | (offset === 0 ? firstTag : laterTag);
  return Uint8Array.of(header, ...encodeUint16(offset), ...payload);
}

export function encodeAcknowledgement(
  channels: Channels,
  receivedBytes: number,
  isOffsetMismatch: boolean,
): Uint8Array {
  return Uint8Array.of(
    (channels.reply << 4) | Tag.single,
    ...encodeUint16(receivedBytes),
    ...encodeUint16(RECEIVE_WINDOW_BYTES),
    ...encodeUint16(isOffsetMismatch ? 1 : 0),
  );
}

/** Returns null for a packet on neither of `channels`. */
export function decodeFrame(
  channels: Channels,
  packet: Uint8Array,
): Acknowledgement | Fragment | null {
  assertMinLength(packet, 1);
  const view = createDataView(packet);
  const header = view.getUint8(0);

  if (header >> 4 === channels.request) {
    assertMinLength(packet, ACKNOWLEDGEMENT_HEADER_BYTES);
    const payload = packet.subarray(ACKNOWLEDGEMENT_HEADER_BYTES);
    return {
      type: 'acknowledgement',
      offset: view.getUint16(1),
      cause: view.getUint16(5),
      payload,
    };
  }
  if (header >> 4 === channels.reply) {
    assertMinLength(packet, FRAGMENT_HEADER_BYTES);
    const tag = header & 0x0f;
    if (tag > Tag.single) {
      throw createMalformedReplyError(`Fragment has unknown tag ${tag}`);
    }
    const payload = packet.subarray(FRAGMENT_HEADER_BYTES);
    return { type: 'fragment', tag, offset: view.getUint16(1), payload };
  }
  return null;
}

function assertMinLength(packet: Uint8Array, minBytes: number): void {
  if (packet.length < minBytes) {
    throw createMalformedReplyError(`Packet has ${packet.length} bytes, expected ${minBytes}`);
  }
}
