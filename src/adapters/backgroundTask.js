import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { logError } from '../utils/logError';

const TASK_NAME = 'criss-upkeep';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call at module scope: the system looks the task up before any component mounts. */
export function registerBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    logError,
  );
}
