import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  BleError,
  BleErrorCode,
  ConnectionPriority,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';

import { AppError, type ErrorCode } from '@/src/domain/errors';
import { getBleManager } from '@/src/services/platform/nativeBleManager';

import type { CharacteristicAddress, GattConnection, GattConnectOptions } from './gattTransport';
import { createCancelledError, throwIfAborted } from './loggerErrors';

/** What the vendor's Android library requests. iOS negotiates the MTU by itself. */
const REQUESTED_MTU = 251;
/** The library's own timeout ends when the link opens, and covers neither the MTU nor discovery. */
const SETUP_TIMEOUT_MS = 10_000;
const UNAVAILABLE_ERROR_CODES = [
  BleErrorCode.BluetoothUnsupported,
  BleErrorCode.BluetoothUnauthorized,
  BleErrorCode.BluetoothPoweredOff,
];

export function toTransportError(error: unknown, fallbackCode: ErrorCode): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const isUnavailable =
    error instanceof BleError && UNAVAILABLE_ERROR_CODES.includes(error.errorCode);
  const code = isUnavailable ? 'bluetoothUnavailable' : fallbackCode;
  return new AppError(code, String(error), { cause: error });
}

export async function openNativeConnection(
  deviceId: string,
  { timeoutMs, signal, onDisconnect }: GattConnectOptions,
): Promise<GattConnection> {
  throwIfAborted(signal);
  const { promise: interruption, reject: interrupt } = Promise.withResolvers<never>();
  const handleAbort = (): void => interrupt(createCancelledError());
  signal.addEventListener('abort', handleAbort);
  const timer = setTimeout(
    () => interrupt(new AppError('loggerTimeout', `Setup of device ${deviceId} did not finish`)),
    timeoutMs + SETUP_TIMEOUT_MS,
  );

  try {
    const device = await Promise.race([connectDevice(deviceId, timeoutMs, signal), interruption]);
    return new NativeGattConnection(device, onDisconnect);
  } catch (error) {
    await cancelConnection(deviceId);
    throw toTransportError(error, 'loggerNotFound');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', handleAbort);
  }
}

async function connectDevice(
  deviceId: string,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Device> {
  const manager = getBleManager();
  await manager.connectToDevice(deviceId, { timeout: timeoutMs });
  if (signal.aborted) {
    // The abort came before the library had started the attempt, so it cancelled nothing.
    await cancelConnection(deviceId);
    throw createCancelledError();
  }
  if (Platform.OS === 'android') {
    // A refusal only makes the transfer slower.
    await Promise.allSettled([
      manager.requestMTUForDevice(deviceId, REQUESTED_MTU),
      manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High),
    ]);
  }
  return manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
}

/** The library rejects if the link is closed already, which is the intended result. */
async function cancelConnection(deviceId: string): Promise<void> {
  await Promise.allSettled([getBleManager().cancelDeviceConnection(deviceId)]);
}

class NativeGattConnection implements GattConnection {
  readonly mtu: number;
  readonly serviceUuids: string[];
  private readonly subscriptions: Subscription[];
  private isOpen = true;

  constructor(
    private readonly device: Device,
    private readonly onDisconnect: () => void,
  ) {
    this.mtu = device.mtu;
    this.serviceUuids = (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
    this.subscriptions = [device.onDisconnected(() => this.handleLinkLost())];
  }

  async read({ serviceUuid, characteristicUuid }: CharacteristicAddress): Promise<Uint8Array> {
    const { value } = await this.device
      .readCharacteristicForService(serviceUuid, characteristicUuid)
      .catch(throwLinkError);
    return toByteArray(value ?? '');
  }

  async write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void> {
    const { serviceUuid, characteristicUuid } = address;
    await this.device
      .writeCharacteristicWithoutResponseForService(
        serviceUuid,
        characteristicUuid,
        fromByteArray(bytes),
      )
      .catch(throwLinkError);
  }

  subscribe(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): void {
    const subscription = this.device.monitorCharacteristicForService(
      address.serviceUuid,
      address.characteristicUuid,
      (error, characteristic) => {
        if (error !== null) {
          this.handleLinkLost();
        } else if (characteristic?.value) {
          listener(toByteArray(characteristic.value));
        }
      },
    );
    this.subscriptions.push(subscription);
  }

  async disconnect(): Promise<void> {
    this.removeSubscriptions();
    await cancelConnection(this.device.id);
  }

  /** A lost link can fire both listeners, and removing a monitor fires its listener too. */
  private handleLinkLost(): void {
    if (this.isOpen) {
      this.removeSubscriptions();
      this.onDisconnect();
    }
  }

  private removeSubscriptions(): void {
    this.isOpen = false;
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }
}

function throwLinkError(error: unknown): never {
  throw toTransportError(error, 'loggerDisconnected');
}
