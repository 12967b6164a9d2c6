import { altered } from '@/core/basics/ledger/altered';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Instant } from '@/core/basics/time/day';

/** The rows that had been entered by `at`, with every correction made to them since. */
export const enteredBy = (ledger: Ledger, at: Instant): Ledger =>
  altered(ledger, (table) => ledger.all(table).filter((row) => !('createdAt' in row) || row.createdAt <= at));
