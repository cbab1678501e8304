import { AppError, toAppError } from '@/src/domain/errors';
import type { Clock } from '@/src/services/platform/clock';

import { expandUuid, type GattConnection, type GattTransport } from '../gattTransport';
import { createCancelledError, throwIfAborted } from '../loggerErrors';

const CONFIGURATION_SERVICE = expandUuid('fea0');
const REQUEST_CHARACTERISTIC = {
  serviceUuid: CONFIGURATION_SERVICE,
  characteristicUuid: expandUuid('fea1'),
};
const REPLY_CHARACTERISTIC = {
  serviceUuid: CONFIGURATION_SERVICE,
  characteristicUuid: expandUuid('fea2'),
};
const SYSTEM_ID_CHARACTERISTIC = {
  serviceUuid: expandUuid('180a'),
  characteristicUuid: expandUuid('2a23'),
};
const SYSTEM_ID_TIMEOUT_MS = 5000;

interface OpenOptions {
  timeoutMs: number;
  signal: AbortSignal;
}

/** One GATT connection to a KBeacon, as a queue of packets that an abort or a lost link ends. */
export class PacketLink {
  private readonly packets: Uint8Array[] = [];
  private closeError: AppError | null = null;
  private disconnection = Promise.resolve();
  private notifyWaiter: (() => void) | null = null;
  private readonly handleAbort = (): void => this.close(createCancelledError());

  private constructor(
    private readonly connection: GattConnection,
    private readonly clock: Clock,
    private readonly signal: AbortSignal,
  ) {}

  static async open(
    { gatt, clock }: { gatt: GattTransport; clock: Clock },
    deviceId: string,
    { timeoutMs, signal }: OpenOptions,
  ): Promise<PacketLink> {
    throwIfAborted(signal);
    let link: PacketLink | null = null;
    const onDisconnect = (): void =>
      link?.close(new AppError('loggerDisconnected', `Link to device ${deviceId} was lost`));
    const connection = await gatt.connect(deviceId, { timeoutMs, signal, onDisconnect });
    link = new PacketLink(connection, clock, signal);
    link.start();
    return link;
  }

  get mtu(): number {
    return this.connection.mtu;
  }

  async readSystemId(): Promise<Uint8Array> {
    this.throwIfClosed();
    const result: { systemId?: Uint8Array } = {};
    this.connection.read(SYSTEM_ID_CHARACTERISTIC).then(
      (systemId) => {
        result.systemId = systemId;
        this.notifyWaiter?.();
      },
      (error: unknown) => this.close(toAppError(error)),
    );
    await this.waitUntil(() => result.systemId !== undefined, SYSTEM_ID_TIMEOUT_MS);
    return result.systemId ?? this.failWithTimeout(SYSTEM_ID_TIMEOUT_MS);
  }

  /** Does not wait for the phone's stack. A failed write rejects the next `receivePacket`. */
  sendPacket(packet: Uint8Array): void {
    this.throwIfClosed();
    this.connection
      .write(REQUEST_CHARACTERISTIC, packet)
      .catch((error: unknown) => this.close(toAppError(error)));
  }

  /** Returns null after `timeoutMs`. A packet that arrived before a disconnect is still returned. */
  async receivePacket(timeoutMs: number): Promise<Uint8Array | null> {
    await this.waitUntil(() => this.packets.length > 0, timeoutMs);
    return this.packets.shift() ?? null;
  }

  discardReceivedPackets(): void {
    this.packets.length = 0;
  }

  /** Closes the link too: replies carry no request id, so a late one would answer the next request. */
  failWithTimeout(timeoutMs: number): never {
    const error = new AppError('loggerTimeout', `No packet received within ${timeoutMs} ms`);
    this.close(error);
    throw error;
  }

  async disconnect(): Promise<void> {
    this.close(new AppError('loggerDisconnected', 'The link was closed by the app'));
    await this.disconnection;
  }

  private start(): void {
    if (this.signal.aborted) {
      this.handleAbort();
    } else if (!this.connection.serviceUuids.includes(CONFIGURATION_SERVICE)) {
      this.close(new AppError('notALogger', `Device has no service ${CONFIGURATION_SERVICE}`));
    } else {
      this.signal.addEventListener('abort', this.handleAbort);
      this.connection.subscribe(REPLY_CHARACTERISTIC, (packet) => {
        this.packets.push(packet);
        this.notifyWaiter?.();
      });
    }
  }

  private close(error: AppError): void {
    if (this.closeError === null) {
      this.closeError = error;
      this.signal.removeEventListener('abort', this.handleAbort);
      this.disconnection = this.connection.disconnect();
      this.notifyWaiter?.();
    }
  }

  private throwIfClosed(): void {
    if (this.closeError !== null) {
      throw this.closeError;
    }
  }

  /** Resolves when `isReady` holds or after `timeoutMs`, and rejects if the link closes first. */
  private async waitUntil(isReady: () => boolean, timeoutMs: number): Promise<void> {
    if (!isReady() && this.closeError === null) {
      await new Promise<void>((resolve) => {
        const cancelTimer = this.clock.setTimer(resolve, timeoutMs);
        this.notifyWaiter = () => {
          if (isReady() || this.closeError !== null) {
            cancelTimer();
            resolve();
          }
        };
      });
      this.notifyWaiter = null;
    }
    if (!isReady()) {
      this.throwIfClosed();
    }
  }
}
