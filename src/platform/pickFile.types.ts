export interface PickedFile {
  name: string;
  /** Null when the file is over the limit, and so was not read. */
  bytes: Uint8Array | null;
}

/** Answers null when the user picks nothing. */
export type PickFile = (maxBytes: number) => Promise<PickedFile | null>;
