/** The phone's own Face ID, fingerprint or passcode. */
export interface DeviceLock {
  /** False in a browser, which has none. */
  isOffered: boolean;
  isSet(): Promise<boolean>;
  /** Whether its owner answered. */
  ask(reason: string): Promise<boolean>;
}
