import { type ReactElement, useState } from 'react';
import { BeforeCheckSwitch } from '@/components/balanceCheck/BeforeCheckSwitch';
import { GapNote } from '@/components/balanceCheck/GapNote';
import { BankMatch } from '@/components/bank/BankMatch';
import { PaysBillSwitch } from '@/components/bills/PaysBillSwitch';
import { BucketField } from '@/components/buckets/bucketLook';
import { useOverdraftNote } from '@/components/buckets/useOverdraftNote';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { BuysGoalSwitch } from '@/components/goals/BuysGoalSwitch';
import { DeleteExpenseButton } from '@/components/tabs/DeleteExpenseButton';
import { SharesSwitch } from '@/components/tabs/SharesSwitch';
import { SplitAction } from '@/components/tabs/SplitAction';
import { Button } from '@/components/ui/Button';
import { Chip, ChipField, optionsOf } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Column, Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { checkHolding } from '@/core/features/balanceCheck/checks';
import { sameDayGap } from '@/core/features/balanceCheck/madeBefore';
import { billNamedBy } from '@/core/features/bills/billNamedBy';
import type { Bucket } from '@/core/features/buckets/buckets';
import { purchaseId } from '@/core/features/goals/purchase';
import type { Id } from '@/core/basics/ids';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { LAST_DAY } from '@/core/basics/time/day';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { goalForExpense } from '@/core/features/spending/loggedAlready';
import { rememberedCategory, suggestMerchants } from '@/core/features/spending/merchants';
import {
  CATEGORIES,
  type Category,
  CATEGORY_NAMES,
  type Transaction,
} from '@/core/features/spending/records';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { CATEGORY_ICONS } from './categoryIcons';
import { FrequentChips } from './FrequentChips';
import { JustSaved } from './JustSaved';
import { useLeavesNote } from './useLeavesNote';

const CATEGORY_OPTIONS = optionsOf(CATEGORIES, CATEGORY_NAMES, CATEGORY_ICONS);
const BEFORE_PAYDAY = 'That’s before your last payday, so it changes what was left then, wherever that went.';

interface ExpenseFormProps {
  expense?: Transaction;
  bucket?: Bucket;
  /** The expense that was just saved with "Save and add another", and the date that was given for it. */
  previous?: Pick<Transaction, 'id' | 'date'>;
  onAnother?: (saved: Pick<Transaction, 'id' | 'date'>) => void;
}

export function ExpenseForm({
  expense,
  bucket = 'spend',
  previous,
  onAnother,
}: ExpenseFormProps): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  // Made once, so a second tap on Save names the same row.
  const [id] = useState(() => expense?.id ?? newId());
  const form = useForm({
    amountCents: expense ? formatForInput(expense.amountCents) : '',
    merchant: expense?.merchant ?? '',
    category: expense?.category as Category | undefined,
    bucket: expense?.bucket ?? bucket,
    date: (expense ?? previous)?.date,
  });
  const { values, changed } = form;
  const date = values.date ?? today;
  const typed = { ...values, date, amountCents: typedCents(values.amountCents) };

  const [saidPays, setSaidPays] = useState<Record<Id, boolean>>({});
  const named = expense ? undefined : billNamedBy(ledger, today, typed);
  const pays = named && (saidPays[named.bill.id] ?? named.isLikely) ? named : undefined;
  const savedFor = expense || named ? undefined : goalForExpense(ledger, typed);
  const buys = savedFor && (saidPays[savedFor.goal.id] ?? savedFor.isLikely) ? savedFor.goal : undefined;
  const paidFrom = buys ? 'goals' : values.bucket;

  const [saidBefore, setSaidBefore] = useState(false);
  const sameDayCheck = expense || paidFrom !== 'spend' ? undefined : sameDayGap(ledger, date);
  const beforeCheckId = saidBefore ? sameDayCheck?.id : undefined;

  const category =
    values.category ?? (pays ? 'bills' : rememberedCategory(ledger, values.merchant)) ?? 'other';
  const suggestions = expense && !changed.merchant ? [] : suggestMerchants(ledger, values.merchant, 2);
  const leavesNote = useLeavesNote(
    expense || buys || form.isSubmitted()
      ? undefined
      : { ...typed, id, category, isInBalance: !!beforeCheckId },
    pays,
  );
  const isBeforePayday =
    paidFrom === 'spend' &&
    date < (safeToSpend(ledger, today).period.start ?? '') &&
    !checkHolding(ledger, { date, createdAt: LAST_DAY });
  const isOtherBucket = paidFrom !== 'spend' && !form.isSubmitted();
  const overdraft = useOverdraftNote(isOtherBucket ? paidFrom : null, typed.amountCents, expense);

  const [withShares, setWithShares] = useState(true);
  const editCommand =
    withShares && sharesOfCharge(ledger, id).length > 0 ? 'expense.editWithShares' : 'expense.edit';
  const edits = form.dirty && typed.amountCents > 0 ? onlyChanged(form, typed) : undefined;
  const leaveSaved = form.submit(async () => edits && goBack());

  async function write(): Promise<void> {
    const amountCents = readAmount(values.amountCents);
    const due = pays && { billId: pays.bill.id, dueOn: pays.dueOn };
    if (buys) await run('goal.buy', { id: buys.id, amountCents, date });
    else if (!expense)
      await run('expense.add', { ...values, id, amountCents, category, date, pays: due, beforeCheckId });
    else if (form.dirty) await run(editCommand, { id, ...onlyChanged(form, { ...values, amountCents }) });
  }
  const save = form.submit(() => write().then(goBack));
  const saveAndStay = form.submit(() =>
    write().then(() => onAnother?.({ id: buys ? purchaseId(buys.id) : id, date })),
  );

  return (
    <FormScreen
      title={expense ? 'Edit expense' : 'Add expense'}
      action={expense && <SplitAction transactionId={id} edits={edits} onSplit={leaveSaved} />}
      form={form}
      submitLabel="Save expense"
      onSubmit={save}
      belowSubmit={
        onAnother && <Button kind="quiet" label="Save and add another" onPress={() => void saveAndStay()} />
      }
    >
      {previous && <JustSaved id={previous.id} />}
      {expense && <GapNote id={id} />}
      <MoneyField
        testID="amount"
        label="How much?"
        large
        autoFocus={!expense}
        hint={leavesNote ?? overdraft}
        onSubmitEditing={save}
        {...form.field('amountCents')}
      />
      {!expense && (
        <FrequentChips
          typed={typed}
          onPick={({ amountCents, merchant, category }) =>
            form.set({ amountCents: formatForInput(amountCents), merchant, category })
          }
        />
      )}
      {expense && (
        <SharesSwitch
          expense={expense}
          amountCents={typed.amountCents}
          value={withShares}
          onChange={setWithShares}
        />
      )}
      <Column gap="sm">
        <TextField
          testID="merchant"
          label="Where?"
          icon="storefront-outline"
          placeholder="Store, app or person (optional)"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={save}
          {...form.field('merchant')}
        />
        {suggestions.length > 0 && (
          <Row wrap gap="sm">
            {suggestions.map((merchant) => (
              <Chip key={merchant} label={merchant} onPress={() => form.set({ merchant })} />
            ))}
          </Row>
        )}
        {named && (
          <PaysBillSwitch
            due={named}
            value={!!pays}
            onChange={(said) => setSaidPays({ [named.bill.id]: said })}
          />
        )}
        {sameDayCheck && <BeforeCheckSwitch value={saidBefore} onChange={setSaidBefore} />}
        {savedFor && (
          <BuysGoalSwitch
            goal={savedFor.goal}
            value={!!buys}
            onChange={(said) => setSaidPays({ [savedFor.goal.id]: said })}
          />
        )}
      </Column>
      {!buys && <BucketField label="From which bucket?" {...form.field('bucket')} />}
      {!buys && (
        <ChipField label="Category" options={CATEGORY_OPTIONS} {...form.field('category')} value={category} />
      )}
      <DateField
        label="Date"
        today={today}
        hint={isBeforePayday ? BEFORE_PAYDAY : undefined}
        {...form.field('date')}
        value={date}
      />
      {expense && <BankMatch entryId={id} />}
      {expense && <DeleteExpenseButton id={id} form={form} />}
    </FormScreen>
  );
}
