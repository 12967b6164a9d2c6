import { type ReactElement, useState } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { FormSheet } from '@/components/forms/FormSheet';
import { typedCents } from '@/components/forms/typedCents';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote, Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { formatForInput, formatMoney } from '@/core/basics/money/formatMoney';
import { rememberedCategory } from '@/core/features/spending/merchants';
import { unsplitExpenseLike } from '@/core/features/tabs/unsplitExpenseLike';
import type { CommandArgs } from '@/core/whole/commands/registry';
import { expenseTitle, type Transaction } from '@/core/features/spending/records';
import { roommateBillFor } from '@/core/features/tabs/roommateBills';
import { NAME_LIMIT } from '@/core/basics/text/cleanText';
import { countOf } from '@/core/basics/text/countOf';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { NO_SHARES, readDivision } from './shareDraft';
import { SharesField } from './SharesField';

export interface SplitSheetProps {
  /** The expense to split. Without one, the user types the total. */
  charge?: Transaction;
  /** What its open form has changed, which is saved with the split. */
  edits?: CommandArgs<'expense.split'>['edits'];
  onSplit?: () => void;
  onClose: () => void;
}

export function SplitSheet({ charge: stored, edits, onSplit, onClose }: SplitSheetProps): ReactElement {
  const today = useToday();
  const [id] = useState(newId);
  const [isOtherCharge, setIsOtherCharge] = useState(false);
  const form = useForm({
    totalCents: '',
    description: '',
    date: today,
    shares: NO_SHARES,
    isExpense: true,
    isLogged: true,
  });
  const ledger = useLedger();
  const charge = stored && { ...stored, ...edits };
  const monthly = charge && roommateBillFor(ledger, charge);
  const total = charge ? formatForInput(charge.amountCents) : form.values.totalCents;
  const typed = { amountCents: typedCents(total), date: form.values.date, merchant: form.values.description };
  const logged = charge || form.busy ? undefined : unsplitExpenseLike(ledger, typed);

  const save = form.submit(async ({ description, date, shares, isExpense, isLogged }) => {
    const logAs = { bucket: 'spend', category: rememberedCategory(ledger, description) ?? 'other' } as const;
    const expense = logged && isLogged ? { sourceTxnId: logged.id } : isExpense && { logAs };
    const what = charge
      ? {
          sourceTxnId: charge.id,
          edits,
          description: expenseTitle(charge).slice(0, NAME_LIMIT),
          date: charge.date,
        }
      : { description, date, ...expense };
    const division = await readDivision(total, shares);
    await run('expense.split', { id, ...what, ...division });
    onClose();
    onSplit?.();
    showToast(`Added to ${countOf(division.shares.length, 'tab')}${'logAs' in what ? ', and logged' : ''}.`);
  });

  if (monthly && !isOtherCharge) {
    return (
      <FormSheet title="Split expense" form={form} onClose={onClose}>
        <Notice
          icon="repeat-outline"
          title={`${monthly.name} is split already`}
          body="It’s a roommate bill, so their shares go on their tabs each month."
        />
        <Button label="Done" onPress={onClose} />
        <Button kind="quiet" label="This is a different charge" onPress={() => setIsOtherCharge(true)} />
      </FormSheet>
    );
  }

  return (
    <FormSheet title="Split expense" form={form} onClose={onClose}>
      {charge ? (
        <ListCard>
          <ListRow
            icon="receipt-outline"
            title={expenseTitle(charge)}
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
      <SharesField total={total} {...form.field('shares')} />
      {charge ? (
        <Footnote>The whole expense stays in your budget. Their shares go on their tabs.</Footnote>
      ) : (
        <ListCard>
          {logged && (
            <SwitchRow
              icon="link-outline"
              label={`It’s ${expenseTitle(logged)}, ${formatMoney(logged.amountCents)}`}
              hint={`You logged that already · ${friendlyDate(logged.date, today)}`}
              {...form.field('isLogged')}
            />
          )}
          {!(logged && form.values.isLogged) && (
            <SwitchRow
              icon="receipt-outline"
              label="Log it as an expense"
              hint="The total comes out of Spend until they pay you back"
              {...form.field('isExpense')}
            />
          )}
        </ListCard>
      )}
      <Submit form={form} submitLabel="Add to tabs" onSubmit={save} />
    </FormSheet>
  );
}
