import { refuse } from '@/core/basics/commands/command';
import { exportCsv } from '@/core/whole/export/exportCsv';
import { exportFile } from '@/src/platform/exportFile';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';

/** Reads the device's own rows, so it works offline and includes what is not sent yet. Throws `Refused`. */
export async function exportData(): Promise<void> {
  const csv = exportCsv(useBudget.getState().ledger, useSession.getState().session?.user.email ?? null);
  await exportFile
    .share(`teen-budget-${useToday.getState()}.csv`, csv)
    .catch(() =>
      refuse(null, 'The file couldn’t be shared. Check that this device has free space, and try again.'),
    );
}
