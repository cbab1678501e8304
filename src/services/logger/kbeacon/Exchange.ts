import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/src/domain/errors';

import { createMalformedReplyError } from '../loggerErrors';
import {
  type Acknowledgement,
  Cause,
  type Channels,
  decodeFrame,
  encodeAcknowledgement,
  encodeRequestFragment,
  type Fragment,
  JSON_CHANNELS,
  Tag,
} from './frames';

const MAX_MESSAGE_BYTES = 4096;

/** The state of one request and its reply. It has no timers and sends through `sendPacket`. */
export class Exchange {
  /** The reply's complete messages. */
  readonly messages: Uint8Array[] = [];
  isComplete = false;
  /** True if a whole message has arrived and the device has announced nothing further. */
  isAwaitingCompletion = false;
  private buffer: Uint8Array = new Uint8Array();

  constructor(
    private readonly channels: Channels,
    private readonly request: Uint8Array,
    private readonly mtu: number,
    private readonly sendPacket: (packet: Uint8Array) => void,
  ) {}

  sendRequestFragment(offset: number): void {
    if (offset >= this.request.length) {
      throw createMalformedReplyError(
        `Device asked for offset ${offset} of a ${this.request.length}-byte request`,
      );
    }
    this.sendPacket(encodeRequestFragment(this.channels, this.request, offset, this.mtu));
  }

  handlePacket(packet: Uint8Array): void {
    const frame = decodeFrame(this.channels, packet);
    if (frame?.type === 'acknowledgement') {
      this.handleAcknowledgement(frame);
    } else if (frame?.type === 'fragment') {
      this.handleFragment(frame);
    }
  }

  private handleAcknowledgement({ cause, offset, payload }: Acknowledgement): void {
    switch (cause) {
      case Cause.success:
        if (payload.length > 0) {
          this.messages.push(payload);
        }
        this.completeRequest();
        break;
      case Cause.nextFragmentExpected:
        this.sendRequestFragment(offset);
        break;
      case Cause.replyFollows:
        if (payload.length > 0) {
          this.handleFragment({ type: 'fragment', tag: Tag.start, offset: 0, payload });
        }
        break;
      case Cause.executionComplete:
        if (this.channels !== JSON_CHANNELS) {
          this.completeRequest();
        }
        break;
      case Cause.moreMessagesFollow:
        this.isAwaitingCompletion = false;
        break;
      default:
        throw createRejectionError(cause);
    }
  }

  private handleFragment({ tag, offset, payload }: Fragment): void {
    this.isAwaitingCompletion = false;
    if (tag === Tag.start || tag === Tag.single) {
      this.buffer = payload;
    } else if (offset === this.buffer.length) {
      this.buffer = concatBytes(this.buffer, payload);
    } else {
      this.sendPacket(encodeAcknowledgement(this.channels, this.buffer.length, true));
      return;
    }
    if (this.buffer.length > MAX_MESSAGE_BYTES) {
      throw createMalformedReplyError(`Message exceeds ${MAX_MESSAGE_BYTES} bytes`);
    }
    this.sendPacket(encodeAcknowledgement(this.channels, this.buffer.length, false));

    if (tag === Tag.end || tag === Tag.single) {
      this.messages.push(this.buffer);
      this.buffer = new Uint8Array();
      this.isComplete = this.channels === JSON_CHANNELS;
      this.isAwaitingCompletion = true;
    }
  }

  private completeRequest(): void {
    if (this.buffer.length > 0) {
      throw createMalformedReplyError(
        `Reply ended inside a message, at byte ${this.buffer.length}`,
      );
    }
    this.isComplete = true;
  }
}

function createRejectionError(cause: number): AppError {
  const causeText = `0x${cause.toString(16).toUpperCase().padStart(4, '0')}`;
  return new AppError('loggerRejectedCommand', `Device rejected the request with ${causeText}`, {
    parameters: { cause: causeText },
  });
}
