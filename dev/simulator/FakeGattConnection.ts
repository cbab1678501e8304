import { AppError } from '@/src/domain/errors';
import {
  type CharacteristicAddress,
  expandUuid,
  type GattConnection,
} from '@/src/services/logger/gattTransport';
import { type Clock, sleep } from '@/src/services/platform/clock';

import type { FakeLogger } from './FakeLogger';
import { createSystemId } from './firmware/advertising';
import { Firmware } from './firmware/Firmware';
import type { Bytes } from './firmware/wireFormat';

const ATT_HEADER_BYTES = 3;

/** The radio link to one simulated logger. It adds the latency and the packet faults. */
export class FakeGattConnection implements GattConnection {
  readonly mtu: number;
  readonly serviceUuids: string[];
  private readonly firmware: Firmware;
  private readonly roundTripMs: number;
  private pendingWrites: Bytes[] = [];
  private listener: ((bytes: Uint8Array) => void) | null = null;
  private isOpen = true;

  constructor(
    private readonly clock: Clock,
    private readonly logger: FakeLogger,
    onDisconnect: () => void,
  ) {
    const { connectionIntervalMs, kind, mtu } = logger.options;
    this.mtu = mtu;
    this.serviceUuids = (kind === 'foreignDevice' ? ['180a'] : ['180a', 'fea0']).map(expandUuid);
    this.firmware = new Firmware(logger);
    this.roundTripMs = 2 * connectionIntervalMs;

    // A logger has one link: a new connection ends the previous one.
    logger.closeLink?.();
    logger.connectionCount += 1;
    logger.closeLink = () => {
      this.closeLink();
      onDisconnect();
    };
  }

  async read(address: CharacteristicAddress): Promise<Uint8Array> {
    assertCharacteristic(address, '180a', '2a23');
    await sleep(this.clock, this.roundTripMs);
    this.assertOpen();
    return createSystemId(this.logger);
  }

  async write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void> {
    assertCharacteristic(address, 'fea0', 'fea1');
    this.assertOpen();
    if (bytes.length > this.mtu - ATT_HEADER_BYTES) {
      throw new Error(`Write of ${bytes.length} bytes exceeds MTU ${this.mtu}`);
    }
    this.pendingWrites.push(Array.from(bytes));
    if (this.pendingWrites.length === 1) {
      this.clock.setTimer(() => this.runConnectionEvent(), this.roundTripMs);
    }
  }

  subscribe(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): void {
    assertCharacteristic(address, 'fea0', 'fea2');
    this.listener = listener;
  }

  async disconnect(): Promise<void> {
    this.closeLink();
  }

  private runConnectionEvent(): void {
    const writes = this.pendingWrites;
    this.pendingWrites = [];
    if (this.isOpen && this.logger.faults.isOutOfRange) {
      this.logger.dropLink();
    }
    if (!this.isOpen || this.logger.faults.isSilent) {
      return;
    }
    const { packets, delayMs } = this.firmware.handleWrites(writes);
    if (delayMs > 0) {
      this.clock.setTimer(() => this.deliverPackets(packets), delayMs);
    } else {
      this.deliverPackets(packets);
    }
  }

  private deliverPackets(packets: Bytes[]): void {
    const { logger } = this;
    if (!this.isOpen || logger.faults.isSilent) {
      return;
    }
    for (const packet of applyPacketFaults(logger, packets)) {
      this.listener?.(Uint8Array.from(packet));
    }
    logger.sentPacketCount += packets.length;
    if (logger.isResetPending && logger.options.dropsLinkAfterReset) {
      logger.dropLink();
    }
  }

  private closeLink(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.logger.handleLinkClosed();
    }
  }

  private assertOpen(): void {
    if (!this.isOpen) {
      throw new AppError('loggerDisconnected', `Link to ${this.logger.options.mac} is closed`);
    }
  }
}

function applyPacketFaults({ faults, sentPacketCount }: FakeLogger, packets: Bytes[]): Bytes[] {
  const deliveredPackets: Bytes[] = [];
  let delayedPackets: Bytes[] = [];

  packets.forEach((sentPacket, offset) => {
    const index = sentPacketCount + offset;
    const isAffected = (indexes: number[], period: number | null): boolean =>
      indexes.includes(index) || (period !== null && (index + 1) % period === 0);
    const isTruncated = faults.truncatedPacketIndexes.includes(index);
    const packet = isTruncated ? sentPacket.slice(0, -1) : sentPacket;

    if (isAffected(faults.droppedPacketIndexes, faults.dropEveryNthPacket)) {
      return;
    }
    if (isAffected(faults.reorderedPacketIndexes, faults.reorderEveryNthPacket)) {
      delayedPackets.push(packet);
      return;
    }
    deliveredPackets.push(packet, ...delayedPackets);
    delayedPackets = [];
  });
  return [...deliveredPackets, ...delayedPackets];
}

function assertCharacteristic(
  { serviceUuid, characteristicUuid }: CharacteristicAddress,
  service: string,
  characteristic: string,
): void {
  if (serviceUuid !== expandUuid(service) || characteristicUuid !== expandUuid(characteristic)) {
    throw new Error(`Expected characteristic ${characteristic}, received ${characteristicUuid}`);
  }
}
