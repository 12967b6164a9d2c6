import { refuse } from '@/core/basics/commands/command';
import { csvParts } from '@/core/whole/export/exportCsv';
import { exportFile } from '@/src/platform/exportFile';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';

const WORK_MS = 12;

/** Years of history take a second on a phone, so the screen gets its turn between parts. */
async function joinInTurns(parts: Iterable<string>): Promise<string> {
  const made: string[] = [];
  let since = Date.now();
  for (const part of parts) {
    made.push(part);
    if (Date.now() - since < WORK_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    since = Date.now();
  }
  return made.join('');
}

/** Reads the device's own rows, so it works offline and includes what is not sent yet. Throws `Refused`. */
export async function exportData(): Promise<void> {
  const email = useSession.getState().session?.user.email;
  const csv = await joinInTurns(csvParts(useBudget.getState().ledger, email));
  await exportFile
    .share(`teen-budget-${useToday.getState()}.csv`, csv)
    .catch(() =>
      refuse(null, 'The file couldn’t be shared. Check that this device has free space, and try again.'),
    );
}
