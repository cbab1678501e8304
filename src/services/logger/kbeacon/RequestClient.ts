import { utf8ToBytes } from '@noble/hashes/utils.js';

import { createMalformedReplyError } from '../loggerErrors';
import { Exchange } from './Exchange';
import { BINARY_CHANNELS, type Channels, JSON_CHANNELS } from './frames';
import type { PacketLink } from './PacketLink';

/** Ends an exchange with a device that never stops sending. A full page at MTU 23 has about 100. */
const MAX_PACKETS_PER_EXCHANGE = 1000;
const SHORT_COMPLETION_TIMEOUT_MS = 250;

/** Sends requests over an authenticated link, one at a time. `timeoutMs` applies to each packet. */
export class RequestClient {
  /** Old firmware may never send "execution complete". A full timeout per page would take hours. */
  private wasCompletionOmitted = false;

  constructor(
    private readonly link: PacketLink,
    private readonly mtu: number,
  ) {}

  /** Returns the reply's messages. */
  sendBinary(request: Uint8Array, timeoutMs: number): Promise<Uint8Array[]> {
    return this.runExchange(BINARY_CHANNELS, request, timeoutMs);
  }

  /** Returns the reply's bytes, which are empty for a plain acknowledgement. */
  async sendJson(request: object, timeoutMs: number): Promise<Uint8Array> {
    const bytes = utf8ToBytes(JSON.stringify(request));
    const [reply] = await this.runExchange(JSON_CHANNELS, bytes, timeoutMs);
    return reply ?? new Uint8Array();
  }

  disconnect(): Promise<void> {
    return this.link.disconnect();
  }

  private async runExchange(
    channels: Channels,
    request: Uint8Array,
    timeoutMs: number,
  ): Promise<Uint8Array[]> {
    const { link } = this;
    const exchange = new Exchange(channels, request, this.mtu, (packet) => link.sendPacket(packet));
    link.discardReceivedPackets();
    exchange.sendRequestFragment(0);

    for (let packetCount = 0; packetCount < MAX_PACKETS_PER_EXCHANGE; packetCount += 1) {
      const isShortWait = exchange.isAwaitingCompletion && this.wasCompletionOmitted;
      const packet = await link.receivePacket(
        isShortWait ? SHORT_COMPLETION_TIMEOUT_MS : timeoutMs,
      );
      if (packet === null) {
        if (!exchange.isAwaitingCompletion) {
          link.failWithTimeout(timeoutMs);
        }
        this.wasCompletionOmitted = true;
        return exchange.messages;
      }
      exchange.handlePacket(packet);
      if (exchange.isComplete) {
        this.wasCompletionOmitted = false;
        return exchange.messages;
      }
    }
    throw createMalformedReplyError(`Reply exceeds ${MAX_PACKETS_PER_EXCHANGE} packets`);
  }
}
