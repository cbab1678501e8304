import { deleteUnusedToken } from '@/src/features/auth/services/token';
import { recoverInterruptedWork } from '@/src/features/extraction/services/recovery';
import { clearHistoryOnSignOut } from '@/src/features/upload-history/services/historyCache';
import { startSyncTriggers } from '@/src/features/uploads/services/syncTriggers';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { useUiStore } from '@/src/shared/store/useUiStore';

/** Starts the work that no screen waits for, and returns a function that stops it. */
export function startAppServices(services: PlatformServices): () => void {
  const reportError = (error: unknown): void => services.crashReporter.reportError(error);
  const setIsOnline = (isOnline: boolean): void => useUiStore.setState({ isOnline });

  services.network.isConnected().then(setIsOnline, reportError);
  recoverInterruptedWork(services).catch(reportError);
  void deleteUnusedToken(services);

  const stopFunctions = [
    services.network.subscribe(setIsOnline),
    clearHistoryOnSignOut(services),
    startSyncTriggers(services),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
