import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { DeviceServices } from '../services';

const TASK_NAME = 'rostra-queue-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundSync: DeviceServices['backgroundSync'] = {
  schedule(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
    // The system can restrict background work. The queue is then sent on foreground and reconnect only.
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => undefined);
  },
};
