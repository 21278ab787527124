import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => registerTaskAsync.mockResolvedValue());

test('registers the task that it defines, hourly', () => {
  registerBackgroundTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 60,
  });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('failed'))],
])('reports %s to the system', async (resultName, runTask) => {
  registerBackgroundTask(runTask);

  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult[resultName]);
});
