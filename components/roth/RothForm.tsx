import { type ReactElement, useState } from 'react';
import { useOverdraftNote } from '@/components/buckets/useOverdraftNote';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { typedCents } from '@/components/forms/typedCents';
import { SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { ListCard } from '@/components/ui/List';
import { NoAdviceNotice, Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MoneyField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { formatForInput } from '@/core/basics/money/formatMoney';
import type { Id } from '@/core/basics/ids';
import { balances } from '@/core/features/buckets/balances';
import { rothOfferFor } from '@/core/features/roth/offer';
import type { RothContribution } from '@/core/features/roth/records';
import { overWith, rothYear } from '@/core/features/roth/rothYear';
import { openTaxYears } from '@/core/features/roth/taxYears';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { ceilingName } from './RothHero';
import { useAnnualLimits } from './useAnnualLimits';
import { yearOptions } from './yearOptions';

interface RothFormProps {
  /** The contribution being edited, if any. */
  entry: RothContribution | undefined;
  /** The tax year that the user was looking at. */
  shownYear?: number;
  /** The income whose Invest move this records. */
  incomeId?: Id;
}

export function RothForm({ entry, shownYear, incomeId }: RothFormProps): ReactElement {
  const today = useToday();
  const money = useMoney();
  const ledger = useLedger();
  const [start] = useState(() => entry ?? (incomeId ? rothOfferFor(ledger, incomeId) : undefined));
  const [id] = useState(() => start?.id ?? newId());
  const form = useForm({
    amountCents: start ? formatForInput(start.amountCents) : '',
    date: start?.date ?? today,
    fromInvest: entry?.fromInvest ?? null,
    taxYear: entry?.taxYear ?? (shownYear || null),
  });
  const years = openTaxYears(form.values.date || today);
  const taxYear = years.find((year) => year === form.values.taxYear) ?? years[0]!;
  const year = rothYear(ledger, useAnnualLimits(), taxYear);
  const typed = form.busy ? 0 : typedCents(form.values.amountCents);
  const overCents = typed && overWith(year, typed, entry);
  // Money that Invest could not be holding must come from somewhere else.
  const fromInvest =
    form.values.fromInvest ?? balances(ledger).invest >= Math.max(1, typedCents(form.values.amountCents));
  const overdraft = useOverdraftNote(fromInvest ? 'invest' : null, typed, ledger.get('transactions', id));

  const save = form.submit(async ({ date, ...values }) => {
    const amountCents = readAmount(values.amountCents);
    if (entry) {
      await run('roth.edit', {
        id,
        fromInvest: form.changed.fromInvest ?? undefined,
        ...('amountCents' in form.changed && { amountCents }),
        ...(('date' in form.changed || taxYear !== entry.taxYear) && { date, taxYear }),
      });
    } else {
      await run('roth.add', { id, amountCents, date, taxYear, fromInvest });
    }
    goBack();
    showToast(`Saved for ${taxYear}.`);
  });

  return (
    <FormScreen
      title={entry ? 'Edit contribution' : 'Add contribution'}
      form={form}
      submitLabel={overCents > 0 ? 'Save anyway' : 'Save contribution'}
      onSubmit={save}
    >
      <MoneyField
        large
        label="How much?"
        testID="amount"
        autoFocus={!entry}
        onSubmitEditing={save}
        {...form.field('amountCents')}
      />
      {overCents > 0 && (
        <Notice
          urgent
          icon="alert-circle-outline"
          title={`This goes ${money(overCents)} over ${ceilingName(year)} for ${taxYear}`}
          body="You can still save it. Going over can mean extra tax."
        />
      )}
      <ListCard>
        <SwitchRow
          icon="trending-up-outline"
          label="Take it out of Invest"
          hint={
            overdraft ??
            (fromInvest ? 'Invest then shows what isn’t in your Roth yet' : 'Your buckets stay as they are')
          }
          {...form.field('fromInvest')}
          value={fromInvest}
        />
      </ListCard>
      <DateField label="Date" today={today} {...form.field('date')} />
      {years.length > 1 && (
        <SegmentField
          label="Counts for tax year"
          hint="Money put in by April 15 can count for the year before."
          options={yearOptions(years)}
          {...form.field('taxYear')}
          value={taxYear}
        />
      )}
      <NoAdviceNotice />
      {entry && <DeleteButton kind="roth" id={entry.id} form={form} />}
    </FormScreen>
  );
}
