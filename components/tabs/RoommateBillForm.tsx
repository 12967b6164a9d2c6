import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { typedCents } from '@/components/forms/typedCents';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { ListCard } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MoneyField, TextField } from '@/components/ui/TextField';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { formatForInput } from '@/core/basics/money/formatMoney';
import type { RecurringSplit } from '@/core/features/tabs/records';
import { billIdOf, billLike, nextRunOn, runDayLabel } from '@/core/features/tabs/roommateBills';
import { isDividedEqually, ownShareOf } from '@/core/features/tabs/shares';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { parseMonthDay } from '@/core/basics/time/monthDayLabel';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { NO_SHARES, readDivision, type ShareDraft, typedShares } from './shareDraft';
import { SharesField } from './SharesField';

/** A deleted person's share has fallen to the user. */
function draftOf(ledger: Ledger, { totalCents, shares: all }: RecurringSplit): ShareDraft {
  const division = { totalCents, shares: all.filter(({ personId }) => ledger.get('people', personId)) };
  return {
    ...NO_SHARES,
    personIds: division.shares.map(({ personId }) => personId),
    typed: isDividedEqually(division) ? null : typedShares({ ...division, ownCents: ownShareOf(division) }),
  };
}

function dayHint(dayOfMonth: number, today: Day, bill?: RecurringSplit): string {
  if (dayOfMonth < 1 || dayOfMonth > 31)
    return 'From 1 to 31. Days 29 to 31 mean the last day of each month.';
  const next = nextRunOn({ startedOn: today, lastRunOn: null, ...bill, dayOfMonth });
  const when = next <= today ? 'This month’s goes on today' : `Next: ${shortDate(next, today)}`;
  return `Goes on their tabs on ${runDayLabel(dayOfMonth)} of each month. ${when}.`;
}

export function RoommateBillForm({ bill }: { bill?: RecurringSplit }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const [id] = useState(() => bill?.id ?? newId());
  const form = useForm({
    totalCents: bill ? formatForInput(bill.totalCents) : '',
    name: bill?.name ?? '',
    dayOfMonth: bill ? String(bill.dayOfMonth) : '',
    shares: bill ? draftOf(ledger, bill) : NO_SHARES,
    setAside: null as boolean | null,
  });
  const hasBill = !!bill && !!ledger.get('bills', billIdOf(bill));
  const dayOfMonth = parseMonthDay(form.values.dayOfMonth);
  const typed = { name: form.values.name, totalCents: typedCents(form.values.totalCents) };
  const entered = hasBill ? undefined : billLike(ledger, typed);
  const setAside = form.values.setAside ?? (!bill || hasBill || !!entered);

  const save = form.submit(async ({ totalCents, shares, name }) => {
    const terms = { id, setAside, billId: entered?.id, ...(await readDivision(totalCents, shares)) };
    if (!bill) await run('roommateBill.add', { ...terms, name, dayOfMonth });
    else if (form.dirty)
      await run('roommateBill.edit', { ...terms, ...onlyChanged(form, { name, dayOfMonth }) });
    goBack();
  });

  async function end({ name }: RecurringSplit): Promise<void> {
    const body = `${hasBill ? 'It leaves your Bills, and no' : 'No'} more monthly items will be added. What’s already on their tabs stays.`;
    if (!(await confirm({ title: `End ${name}?`, body, yes: 'End it', danger: true }))) return;
    await form.submit(() => run('roommateBill.end', { id }).then(goBack))();
  }

  return (
    <FormScreen title="Roommate bill" form={form} submitLabel="Save roommate bill" onSubmit={save}>
      <MoneyField
        large
        label="Total each month"
        testID="amount"
        autoFocus={!bill}
        {...form.field('totalCents')}
      />
      <TextField label="Name" placeholder="Internet" {...form.field('name')} />
      <TextField
        label="Day of the month"
        placeholder="15"
        inputMode="numeric"
        hint={dayHint(dayOfMonth, today, bill)}
        {...form.field('dayOfMonth')}
      />
      <SharesField total={form.values.totalCents} {...form.field('shares')} />
      <ListCard>
        <SwitchRow
          icon="receipt-outline"
          label="Set the total aside"
          hint={
            setAside
              ? `${entered ? `It becomes one with your ${entered.name} bill` : 'It’s in your Bills'}, and repayments come back to Spend`
              : 'It only adds to their tabs'
          }
          {...form.field('setAside')}
          value={setAside}
        />
      </ListCard>
      {bill && <Footnote>Changes apply from the next item on. Earlier ones stay as they are.</Footnote>}
      {bill && <Button kind="danger" label="End this bill" onPress={() => void end(bill)} />}
    </FormScreen>
  );
}
