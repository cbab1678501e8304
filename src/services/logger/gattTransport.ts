export interface Advertisement {
  deviceId: string;
  rssiDbm: number;
  localName: string | null;
  /** Keyed by the full lower-case service UUID. */
  serviceData: Record<string, Uint8Array>;
  /** Starts with the little-endian company ID. */
  manufacturerData: Uint8Array | null;
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface GattConnection {
  /** The link's ATT MTU in bytes. */
  mtu: number;
  /** Full lower-case UUIDs. */
  serviceUuids: string[];
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  /** Writes without response. */
  write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
  /** Lasts until the link closes. The phone does not report when it takes effect. */
  subscribe(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): void;
  /** Idempotent, and never rejects. */
  disconnect(): Promise<void>;
}

export interface GattConnectOptions {
  timeoutMs: number;
  /** Aborts a pending attempt. It has no effect on an open connection. */
  signal: AbortSignal;
  /** Called at most once, when an open connection is lost other than by `disconnect`. */
  onDisconnect: () => void;
}

/**
 * The Bluetooth operations that a logger driver needs. A failure is an `AppError` with the code
 * `bluetoothUnavailable`, `bluetoothScanFailed`, `loggerNotFound` or `loggerDisconnected`.
 */
export interface GattTransport {
  /** True on Android, where a device's id is its MAC and connecting needs no scan. */
  isDeviceIdMac: boolean;
  /** Reports every advertisement, unfiltered. Returns a function that stops the scan. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Connects, negotiates the MTU and discovers the services. */
  connect(deviceId: string, options: GattConnectOptions): Promise<GattConnection>;
}

/** Expands a 16-bit Bluetooth UUID, given as four lower-case hex digits. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
