import type { ReactNode } from 'react';

import { useBluetoothStatus } from '@/src/shared/hooks/useBluetoothStatus';

import { BluetoothProblem } from './BluetoothProblem';
import { LoadingState } from './LoadingState';

/** Mounts `children` only while Bluetooth is ready. Otherwise it explains how to make it so. */
export function BluetoothGate({ children }: { children: ReactNode }): ReactNode {
  const status = useBluetoothStatus();
  if (status === null) {
    return <LoadingState />;
  }
  return status === 'ready' ? children : <BluetoothProblem status={status} />;
}
