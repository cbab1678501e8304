import type { FakeLogger } from '../FakeLogger';
import { runBinaryCommand } from './binaryCommands';
import { Handshake } from './Handshake';
import { runJsonCommand } from './jsonCommands';
import { encodeAck, ReplySender } from './ReplySender';
import { type Bytes, fromBigEndian } from './wireFormat';

const Channel = { binary: 0, authentication: 1, json: 2, jsonAck: 3, binaryAck: 5 } as const;
const Tag = { start: 0, middle: 1, end: 2, single: 3 } as const;
const NEXT_FRAGMENT_CAUSE = 4;

export interface FirmwareOutput {
  packets: Bytes[];
  /** How long the device is busy before it sends `packets`. */
  delayMs: number;
}

/** The device's side of the protocol, for one connection. */
export class Firmware {
  private readonly handshake: Handshake;
  private request: Bytes = [];
  private replySender: ReplySender | null = null;

  constructor(private readonly logger: FakeLogger) {
    this.handshake = new Handshake(logger);
  }

  /** Handles the writes of one connection event and returns the notifications that answer them. */
  handleWrites(writes: Bytes[]): FirmwareOutput {
    const output: FirmwareOutput = { packets: [], delayMs: 0 };
    for (const packet of writes) {
      const channel = (packet[0] ?? 0) >> 4;
      if (channel === Channel.authentication) {
        output.packets.push(this.handshake.createReply(packet));
      } else if (channel === Channel.jsonAck || channel === Channel.binaryAck) {
        this.replySender?.handleAck(packet);
      } else if (this.handshake.isAuthenticated) {
        this.handleRequestFragment(channel, packet, output);
      }
    }
    output.packets.push(...(this.replySender?.createNextPackets() ?? []));
    return output;
  }

  private handleRequestFragment(channel: number, packet: Bytes, output: FirmwareOutput): void {
    const tag = (packet[0] ?? 0) & 0x0f;
    const offset = fromBigEndian(packet.slice(1, 3));
    this.replySender = null;
    this.request = [...this.request.slice(0, offset), ...packet.slice(3)];
    if (tag === Tag.start || tag === Tag.middle) {
      output.packets.push(encodeAck(channel, NEXT_FRAGMENT_CAUSE, this.request.length));
      return;
    }

    const runCommand = channel === Channel.json ? runJsonCommand : runBinaryCommand;
    const result = runCommand(this.logger, this.request);
    if ('errorCause' in result) {
      output.packets.push(encodeAck(channel, result.errorCause));
      return;
    }
    this.replySender = new ReplySender(this.logger.options, channel, result.messages);
    output.packets.push(...this.replySender.createFirstPackets());
    output.delayMs += result.durationMs ?? 0;
  }
}
