import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { catchUp } from '@/src/background/catchUp';
import type { WantBackgroundRuns } from './backgroundTask.types';

const NAME = 'catch-up';
const MINUTES_APART = 60;

defineTask(NAME, async () =>
  (await catchUp()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
);

export const wantBackgroundRuns: WantBackgroundRuns = (isWanted) =>
  isWanted ? registerTaskAsync(NAME, { minimumInterval: MINUTES_APART }) : unregisterTaskAsync(NAME);
