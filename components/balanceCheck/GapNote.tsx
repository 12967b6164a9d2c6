import type { ReactElement } from 'react';
import { Footnote } from '@/components/ui/Notice';
import type { Id } from '@/core/basics/ids';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

/** Says where an expense that a balance check wrote came from. */
export function GapNote({ id }: { id: Id }): ReactElement | null {
  const today = useToday();
  const check = useLedger().get('balanceChecks', id);
  if (check?.standing !== 'recent') return null;
  return (
    <Footnote>
      {`Your ${shortDate(check.date, today)} balance check found this much missing. Add a purchase from before then, and it shrinks by itself.`}
    </Footnote>
  );
}
