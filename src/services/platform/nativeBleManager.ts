import { BleManager } from 'react-native-ble-plx';
import { createStore } from 'zustand/vanilla';

/**
 * Its subscribers run whenever the Bluetooth status may have changed. Android reports that
 * location services are off only by failing a scan, so the transport records it here.
 */
export const bleStatusStore = createStore(() => ({ isLocationOff: false }));

let manager: BleManager | null = null;

export function notifyBleStatusChanged(): void {
  bleStatusStore.setState({});
}

/** On iOS the first call shows the system's permission prompt, so nothing calls it at app start. */
export function getBleManager(): BleManager {
  if (manager === null) {
    manager = new BleManager();
    manager.onStateChange(notifyBleStatusChanged);
  }
  return manager;
}
