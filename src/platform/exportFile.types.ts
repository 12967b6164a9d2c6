export interface ExportFile {
  /** Opens the share sheet, or downloads the file in a browser. */
  share(fileName: string, csv: string): Promise<void>;
  /** Removes the app's own copy of the last file. */
  remove(): void;
}
