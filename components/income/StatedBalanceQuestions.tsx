import type { ReactElement } from 'react';
import type { Form } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { ChipField } from '@/components/ui/Chips';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import type { LogValues } from './incomeValues';
import type { PaycheckDraft } from './usePaycheckDraft';

const INCLUDED = [
  { value: false, label: 'No, it came after' },
  { value: true, label: 'Yes, it’s in there' },
];
const SHARES = [
  { value: false, label: 'Just record it' },
  { value: true, label: 'Split it from that money' },
];

/** For income from before a balance that the user stated, which must not count a second time. */
export function StatedBalanceQuestions({
  form,
  draft,
}: {
  form: Form<LogValues>;
  draft: PaycheckDraft;
}): ReactElement | null {
  const money = useMoney();
  const today = useToday();
  const { sameDayCheck, holdingCheck, stillToMove } = draft;
  const canSplit = form.values.kind !== 'refund' || !form.values.returnedTo;
  if (!sameDayCheck && !(holdingCheck && canSplit)) return null;
  return (
    <Card tinted>
      {sameDayCheck && (
        <ChipField
          label={`Was this part of the ${money(sameDayCheck.statedCents)} you entered?`}
          options={INCLUDED}
          {...form.field('isInBalance')}
        />
      )}
      {holdingCheck && canSplit && (
        <ChipField
          label={`Your ${shortDate(holdingCheck.date, today)} balance already counts this`}
          hint={
            stillToMove
              ? 'The other buckets’ shares come out of Safe to Spend.'
              : 'Your buckets stay as they are.'
          }
          options={SHARES}
          {...form.field('stillToMove')}
          value={stillToMove}
        />
      )}
    </Card>
  );
}
