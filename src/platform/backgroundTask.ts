import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './backgroundTask.types';

const NAME = 'catch-up';
const MINUTES_APART = 60;

export const backgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, async () =>
      (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    ),
  setWanted: (isWanted) =>
    isWanted ? registerTaskAsync(NAME, { minimumInterval: MINUTES_APART }) : unregisterTaskAsync(NAME),
};
