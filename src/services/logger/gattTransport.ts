/** The Bluetooth operations that a logger driver needs. */
export interface GattTransport {
  /** True on Android, where a device's id is its MAC and connecting needs no scan. */
  isDeviceIdMac: boolean;
}
