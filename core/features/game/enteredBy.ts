import type { Ledger } from '@/core/basics/ledger/ledger';
import { narrowed, type Narrowed } from '@/core/basics/ledger/narrowed';
import { remembered } from '@/core/basics/remembered';
import type { Instant } from '@/core/basics/time/day';

/** The rows that had been entered by `at`, with every correction made to them since. */
export const enteredBy = (ledger: Ledger, at: Instant): Narrowed =>
  ledger.cached(enteredBy, [], () =>
    remembered((until: Instant) =>
      narrowed(ledger, (row) => !('createdAt' in row) || row.createdAt <= until),
    ),
  )(at);
