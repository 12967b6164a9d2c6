import { type ReactElement, useState } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DateField';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote, Notice } from '@/components/ui/Notice';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { formatForInput, formatMoney } from '@/core/basics/money/formatMoney';
import type { Transaction } from '@/core/features/spending/records';
import { roommateBillFor } from '@/core/features/tabs/roommateBills';
import { NAME_LIMIT } from '@/core/basics/text/cleanText';
import { countOf } from '@/core/basics/text/countOf';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { NO_SHARES, readDivision } from './shareDraft';
import { SharesField } from './SharesField';

interface SplitSheetProps {
  /** The expense to split. Without one, the user types the total. */
  charge?: Transaction;
  onClose: () => void;
}

export function SplitSheet({ charge, onClose }: SplitSheetProps): ReactElement {
  const today = useToday();
  const [id] = useState(newId);
  const form = useForm({ totalCents: '', description: '', date: today, shares: NO_SHARES });
  const ledger = useLedger();
  const monthly = charge && roommateBillFor(ledger, charge);
  const total = charge ? formatForInput(charge.amountCents) : form.values.totalCents;

  const save = form.submit(async ({ description, date, shares }) => {
    const what = charge
      ? { sourceTxnId: charge.id, description: charge.merchant.slice(0, NAME_LIMIT), date: charge.date }
      : { description, date };
    await run('expense.split', { id, ...what, ...readDivision(total, shares) });
    onClose();
    showToast(`Added to ${countOf(shares.personIds.length, 'tab')}.`);
  });

  return (
    <FormSheet title="Split expense" form={form} onClose={onClose}>
      {charge ? (
        <ListCard>
          <ListRow
            icon="receipt-outline"
            title={charge.merchant}
            caption={friendlyDate(charge.date, today)}
            value={formatMoney(charge.amountCents)}
          />
        </ListCard>
      ) : (
        <>
          <MoneyField large label="Total you paid" testID="amount" {...form.field('totalCents')} />
          <TextField label="What for" placeholder="Pizza night" {...form.field('description')} />
          <DateField label="Date" today={today} {...form.field('date')} />
        </>
      )}
      {monthly && (
        <Notice
          icon="repeat-outline"
          title={`${monthly.name} is a roommate bill`}
          body="It already goes on their tabs each month, so splitting this would charge them twice."
        />
      )}
      <SharesField total={total} {...form.field('shares')} />
      <Footnote>
        {charge
          ? 'The whole expense stays in your budget. Their shares go on their tabs.'
          : 'This only adds to their tabs. To count it in your budget, add it as an expense too.'}
      </Footnote>
      <Submit form={form} submitLabel="Add to tabs" onSubmit={save} />
    </FormSheet>
  );
}
