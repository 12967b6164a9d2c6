import type { BackgroundTask } from './backgroundTask.types';

/** A page that is closed runs nothing. */
export const backgroundTask: BackgroundTask = { define: () => undefined, setWanted: async () => undefined };
