import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeUploadServer, stallUpload } from '@/dev/fakes/FakeUploadServer';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { getExportFile } from '@/src/features/exports/services/exportFileRows';

import { defineBackgroundTask, registerBackgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  registerTaskAsync: jest.fn(),
}));

async function setUpTask() {
  const services = await createNodeServices(new FakeClock());
  const server = new FakeUploadServer(services.http);
  const { id } = await addQueuedFile(services);
  defineBackgroundTask(async () => services);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { services, server, taskName, runTask, getFile: () => getExportFile(services, id) };
}

test('the defined task is registered for every 15 minutes', async () => {
  const { taskName } = await setUpTask();

  await registerBackgroundTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the task resolves only after its uploads have ended', async () => {
  const { runTask, getFile } = await setUpTask();

  const result = await runTask();

  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(getFile().uploadState).toBe('Uploaded');
});

test('expiration ends the task without counting an attempt', async () => {
  const { server, runTask, getFile } = await setUpTask();
  server.handleUpload = (request) => {
    const response = stallUpload(request);
    const [expireTask] = BackgroundTask.addExpirationListener.mock.lastCall;
    expireTask();
    return response;
  };

  await runTask();

  expect(getFile()).toMatchObject({ uploadState: 'Pending', attempts: 0 });
});
