import type { LoggerOptions } from '../loggerOptions';
import { type Bytes, fromBigEndian, toBigEndian } from './wireFormat';

const JSON_REQUEST_CHANNEL = 2;
/** The ATT header takes 3 bytes of the MTU; a fragment header 3 more, or an acknowledgement's 7. */
const FRAGMENT_OVERHEAD_BYTES = 6;
const ACK_OVERHEAD_BYTES = 10;

/** The driver must ignore the tag and the window, so both vary with the cause. */
export function encodeAck(channel: number, cause: number, offset = 0, payload: Bytes = []): Bytes {
  const header = (channel << 4) | (cause % 4);
  const window = 1000 + cause;
  return [header, ...[offset, window, cause].flatMap((field) => toBigEndian(field, 2)), ...payload];
}

/** Sends one request's reply in the form that the options select. */
export class ReplySender {
  private acknowledgedBytes = 0;
  private hasNewAck = false;
  private hasMismatch = false;

  constructor(
    private readonly options: LoggerOptions,
    private readonly requestChannel: number,
    /** The first one is being sent. */
    private messages: Bytes[],
  ) {}

  createFirstPackets(): Bytes[] {
    const { mtu, replyForm } = this.options;
    const [message = []] = this.messages;
    const ackCapacity = mtu - ACK_OVERHEAD_BYTES;

    if (message.length === 0 || (replyForm === 'inline' && message.length <= ackCapacity)) {
      this.messages = [];
      return [encodeAck(this.requestChannel, 0, 0, message)];
    }
    if (replyForm === 'startInAck') {
      const start = message.slice(0, Math.min(ackCapacity, message.length - 1));
      return [encodeAck(this.requestChannel, 5, 0, start)];
    }
    return [encodeAck(this.requestChannel, 5), ...this.createFragments(message)];
  }

  handleAck(packet: Bytes): void {
    this.acknowledgedBytes = fromBigEndian(packet.slice(1, 3));
    this.hasMismatch ||= fromBigEndian(packet.slice(5, 7)) !== 0;
    this.hasNewAck = true;
  }

  /** Returns what follows the acknowledgements received since the last call. */
  createNextPackets(): Bytes[] {
    const [message, nextMessage] = this.messages;
    if (message === undefined || !this.hasNewAck) {
      return [];
    }
    this.hasNewAck = false;
    if (this.hasMismatch && !this.options.retransmitsOnMismatch) {
      return this.finishReply();
    }
    if (this.acknowledgedBytes < message.length) {
      return this.createFragments(message);
    }
    if (nextMessage === undefined) {
      return this.finishReply();
    }
    this.messages.shift();
    this.acknowledgedBytes = 0;
    return [encodeAck(this.requestChannel, 7), ...this.createFragments(nextMessage)];
  }

  private finishReply(): Bytes[] {
    this.messages = [];
    const isBinary = this.requestChannel !== JSON_REQUEST_CHANNEL;
    return isBinary && this.options.sendsCompletion ? [encodeAck(this.requestChannel, 6)] : [];
  }

  private createFragments(message: Bytes): Bytes[] {
    const channel = this.requestChannel === JSON_REQUEST_CHANNEL ? 3 : 5;
    const fragments: Bytes[] = [];
    let offset = this.acknowledgedBytes;
    while (offset < message.length && fragments.length < this.options.windowFragmentCount) {
      const payload = message.slice(offset, offset + this.options.mtu - FRAGMENT_OVERHEAD_BYTES);
      const tag = getTag(offset === 0, offset + payload.length === message.length);
      fragments.push([(channel << 4) | tag, ...toBigEndian(offset, 2), ...payload]);
      offset += payload.length;
    }
    return fragments;
  }
}

function getTag(isFirst: boolean, isLast: boolean): number {
  if (isFirst) {
    return isLast ? 3 : 0;
  }
  return isLast ? 2 : 1;
}
