import type { WantBackgroundRuns } from './backgroundTask.types';

/** A page that is closed runs nothing. */
export const wantBackgroundRuns: WantBackgroundRuns = async () => undefined;
