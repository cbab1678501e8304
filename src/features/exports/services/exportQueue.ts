import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

const getLastTasks = defineRuntimeState(() => new Map<string, Promise<unknown>>());

/** Runs `work` after all earlier work with the same `queueName` has settled. */
export async function runInQueue<Result>(
  services: PlatformServices,
  queueName: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const lastTasks = getLastTasks(services);
  const task = (lastTasks.get(queueName) ?? Promise.resolve()).then(work, work);
  lastTasks.set(queueName, task);
  try {
    return await task;
  } finally {
    if (lastTasks.get(queueName) === task) {
      lastTasks.delete(queueName);
    }
  }
}
