export interface BackgroundTask {
  /** Call it as the bundle loads: the system can start the app with no screen. `work` answers whether it succeeded. */
  define(work: () => Promise<boolean>): void;
  /** Whether the system should run it from time to time, when it sees fit. */
  setWanted(isWanted: boolean): Promise<void>;
}
