import type { ReactNode } from 'react';

import { BluetoothProblem } from '@/src/shared/components/BluetoothProblem';
import { LoadingState } from '@/src/shared/components/LoadingState';
import { useBluetoothStatus } from '@/src/shared/hooks/useBluetoothStatus';

/** Mounts `children` only while Bluetooth is ready. Otherwise it explains how to make it so. */
export function BluetoothGate({ children }: { children: ReactNode }): ReactNode {
  const status = useBluetoothStatus();
  if (status === null) {
    return <LoadingState />;
  }
  return status === 'ready' ? children : <BluetoothProblem status={status} />;
}
