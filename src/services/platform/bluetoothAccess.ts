export type BluetoothStatus =
  | 'ready'
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'permissionBlocked'
  | 'poweredOff'
  | 'locationOff'
  | 'unsupported';

/** What must hold before the GATT transport can be used. */
export interface BluetoothAccess {
  /** Never shows a prompt. */
  getStatus(): Promise<BluetoothStatus>;
  /** Calls `listener` when the status may have changed. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  requestPermission(): Promise<void>;
  /** Android only. On iOS an app cannot switch Bluetooth on. */
  requestEnable(): Promise<void>;
  openLocationSettings(): Promise<void>;
}
