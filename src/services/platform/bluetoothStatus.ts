import type { BluetoothStatus } from './bluetoothAccess';
import type { PlatformServices } from './platformServices';

/** Reports the status now and whenever it may have changed. Returns a function that stops. */
export function watchBluetoothStatus(
  { bluetooth, lifecycle, crashReporter }: PlatformServices,
  listener: (status: BluetoothStatus) => void,
): () => void {
  let latestRequestId = 0;

  function refreshStatus(): void {
    latestRequestId += 1;
    const requestId = latestRequestId;
    bluetooth.getStatus().then(
      (status) => requestId === latestRequestId && listener(status),
      (error: unknown) => crashReporter.reportError(error),
    );
  }

  const unsubscribeBluetooth = bluetooth.subscribe(refreshStatus);
  // A change in the system settings is announced only by the return to the foreground.
  const unsubscribeLifecycle = lifecycle.subscribe(refreshStatus);
  refreshStatus();

  return () => {
    latestRequestId += 1;
    unsubscribeBluetooth();
    unsubscribeLifecycle();
  };
}

/** Resolves when Bluetooth is ready, or as soon as `signal` aborts. */
export function waitForBluetooth(services: PlatformServices, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = watchBluetoothStatus(services, (status) => {
      if (status === 'ready' || signal.aborted) {
        finishWait();
      }
    });
    signal.addEventListener('abort', finishWait);

    function finishWait(): void {
      stopWatching();
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
