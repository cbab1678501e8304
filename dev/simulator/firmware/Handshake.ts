import { md5 } from '@noble/hashes/legacy.js';

import type { FakeLogger } from '../FakeLogger';
import { type Bytes, fromBigEndian, toBigEndian, toMacBytes } from './wireFormat';

/** The full challenge has 22 bytes, and an ATT packet has a 3-byte header. */
const MIN_MTU_FOR_FULL_FORM = 25;

/** The device's side of authentication, for one connection. */
export class Handshake {
  isAuthenticated = false;
  private deviceNonce: Bytes = [];
  private requestedTimeSec: number | null = null;

  constructor(private readonly logger: FakeLogger) {}

  createReply([, subtype, ...body]: Bytes): Bytes {
    const { logger } = this;
    const isShortForm = logger.options.mtu < MIN_MTU_FOR_FULL_FORM;

    if (subtype === 0x01) {
      this.deviceNonce = toBigEndian(0x5eed_0000 + logger.sentPacketCount, 4);
      this.requestedTimeSec = body.length === 8 ? fromBigEndian(body.slice(4)) : null;
      const proof = this.computeProof(body.slice(0, 4), isShortForm);
      return [0x13, isShortForm ? 0x0b : 0x01, ...this.deviceNonce, ...proof];
    }

    const expectedProof = this.computeProof(this.deviceNonce, isShortForm);
    if (subtype !== (isShortForm ? 0x0c : 0x02) || body.join() !== expectedProof.join()) {
      return [0x13, 0xf1];
    }
    this.isAuthenticated = true;
    if (this.requestedTimeSec !== null && !logger.faults.rejectedCommands.includes('setClock')) {
      logger.commandLog.push('setClock');
      logger.setClockSec(this.requestedTimeSec);
    }
    return [0x13, 0x02, logger.options.mtu];
  }

  private computeProof(nonce: Bytes, isShortForm: boolean): Bytes {
    const { options, memory } = this.logger;
    const password = new TextEncoder().encode(memory.password);
    const input = [...toMacBytes(options.mac).reverse(), 0xa9, 0xb1, ...nonce, ...password];
    const digest = Array.from(md5(Uint8Array.from(input)));
    return isShortForm ? digest.slice(8).map((byte, index) => byte ^ (digest[index] ?? 0)) : digest;
  }
}
