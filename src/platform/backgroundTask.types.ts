/** Says whether the system should wake the app from time to time, when it sees fit. */
export type WantBackgroundRuns = (isWanted: boolean) => Promise<void>;
