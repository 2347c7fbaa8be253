import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskScheduler } from '../backgroundTaskScheduler';

const TASK_NAME = 'background-jobs';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTaskScheduler: BackgroundTaskScheduler = {
  defineTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
