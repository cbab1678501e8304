import { useEffect, useState } from 'react';

import type { BluetoothStatus } from '@/src/services/platform/bluetoothAccess';
import { watchBluetoothStatus } from '@/src/services/platform/bluetoothStatus';

import { useServices } from './useServices';

/** Returns null until the status has been read. */
export function useBluetoothStatus(): BluetoothStatus | null {
  const services = useServices();
  const [status, setStatus] = useState<BluetoothStatus | null>(null);
  useEffect(() => watchBluetoothStatus(services, setStatus), [services]);
  return status;
}
