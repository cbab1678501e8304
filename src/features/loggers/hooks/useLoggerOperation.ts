import { useEffect, useRef } from 'react';

import { throwIfAborted } from '@/src/services/logger/loggerErrors';
import { waitForBluetooth } from '@/src/services/platform/bluetoothStatus';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useServices } from '@/src/shared/hooks/useServices';

/** Runs `operation` with the screen kept awake, and aborts it when the screen closes. */
export function useLoggerOperation<Request>(
  operation: (request: Request, signal: AbortSignal) => Promise<void>,
): AsyncAction<[Request]> {
  const services = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useAsyncAction(async (request: Request) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const releaseScreen = services.device.keepScreenAwake();
    try {
      await runWhenBluetoothIsReady(services, () => operation(request, signal), signal);
      services.device.playHaptic('success');
    } catch (error) {
      if (!signal.aborted) {
        services.device.playHaptic('error');
        throw error;
      }
    } finally {
      releaseScreen();
    }
  });
}

/** If Bluetooth stops being ready meanwhile, `operation` starts again once it is. */
async function runWhenBluetoothIsReady(
  services: PlatformServices,
  operation: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  await waitForBluetooth(services, signal);
  throwIfAborted(signal);
  try {
    await operation();
  } catch (error) {
    if ((await services.bluetooth.getStatus()) === 'ready') {
      throw error;
    }
    await runWhenBluetoothIsReady(services, operation, signal);
  }
}
