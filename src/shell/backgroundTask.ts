import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { runBackgroundWork } from '@/src/features/extraction/services/backgroundWork';
import { cancelSync } from '@/src/features/uploads/services/syncWorker';
import type { PlatformServices } from '@/src/services/platform/platformServices';

const TASK_NAME = 'coldtrail-sync';
const TASK_INTERVAL_MINUTES = 15;

/**
 * Call this while the entry module loads. A headless start mounts no screen,
 * and the system unregisters a task that is undefined when its event arrives.
 */
export function defineBackgroundTask(getServices: () => Promise<PlatformServices>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    const services = await getServices();
    const expiration = BackgroundTask.addExpirationListener(() => cancelSync(services));
    try {
      await runBackgroundWork(services);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      services.crashReporter.reportError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      expiration.remove();
    }
  });
}

export function registerBackgroundTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
}
