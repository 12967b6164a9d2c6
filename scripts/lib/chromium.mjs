import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** The CHROMIUM setting, or a Chromium on PATH. Undefined leaves the choice to Playwright's own download. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM || NAMES.flatMap((name) => folders.map((dir) => join(dir, name))).find(existsSync)
  );
}
