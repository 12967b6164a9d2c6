import type { ReactElement, ReactNode } from 'react';
import { SplitBar } from '@/components/buckets/SplitBar';
import { typedCents } from '@/components/forms/typedCents';
import type { Form } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { ChipField, optionsOf, SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { BUCKET_NAMES, BUCKETS, perBucket } from '@/core/features/buckets/buckets';
import { type Split, splitAmount } from '@/core/features/buckets/split';
import { INCOME_KIND_NAMES, INCOME_KINDS, type IncomeKind } from '@/core/features/income/records';
import { formatMoney } from '@/core/basics/money/formatMoney';
import type { SchedulePreview } from '@/core/features/jobs/schedulePreview';
import type { Day } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useToday } from '@/src/store/today';
import type { IncomeValues } from './incomeValues';
import { KeepPaydaySwitch } from './KeepPaydaySwitch';

interface IncomeFieldsProps {
  form: Pick<Form<IncomeValues>, 'values' | 'field'>;
  /** As typed, or else the likely ones. */
  shown: { date: Day; source: string; keepsSchedule: boolean };
  /** Null when it changes no bucket. */
  split: Split | null;
  onSubmit: () => unknown;
  onSource?: (source: string) => void;
  autoFocus?: boolean;
  /** Shortcuts under the amount. */
  offers?: ReactNode;
  underSplit?: ReactNode;
  underSource?: ReactNode;
  likelyDate?: Day | null;
  schedule?: SchedulePreview;
  /** Goes under the preview. */
  children?: ReactNode;
}

const KIND_OPTIONS = optionsOf(INCOME_KINDS, INCOME_KIND_NAMES);
const REFUND_OPTIONS = [
  { value: null, label: 'Split it up' },
  ...BUCKETS.map((value) => ({ value, label: `Back to ${BUCKET_NAMES[value]}` })),
];
const SOURCE_EXAMPLES: Record<IncomeKind, string> = {
  paycheck: 'Your job',
  gift: 'Who it’s from',
  side_gig: 'Tips, babysitting…',
  refund: 'Who paid you back',
};

export function IncomeFields({
  form,
  shown,
  split,
  onSubmit,
  onSource = form.field('source').onChange,
  autoFocus,
  offers,
  underSplit,
  underSource,
  likelyDate,
  schedule,
  children,
}: IncomeFieldsProps): ReactElement {
  const today = useToday();
  const { amountCents, kind } = form.values;
  const shares = split && splitAmount(typedCents(amountCents), split);
  return (
    <>
      <Column>
        <MoneyField
          testID="amount"
          label={kind === 'paycheck' ? 'How much did you take home?' : 'How much did you get?'}
          large
          autoFocus={autoFocus}
          onSubmitEditing={onSubmit}
          {...form.field('amountCents')}
        />
        {offers}
        {split && shares && (
          <Card>
            <SplitBar split={split} amounts={perBucket((bucket) => formatMoney(shares[bucket]))} />
            {underSplit}
          </Card>
        )}
      </Column>
      {children}
      <SegmentField label="Type" options={KIND_OPTIONS} {...form.field('kind')} />
      {kind === 'refund' && (
        <ChipField label="Where does it go?" options={REFUND_OPTIONS} {...form.field('returnedTo')} />
      )}
      <TextField
        label="From (optional)"
        icon="briefcase-outline"
        placeholder={SOURCE_EXAMPLES[kind]}
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
        {...form.field('source')}
        value={shown.source}
        onChange={onSource}
      />
      {underSource}
      <DateField
        label="Date"
        today={today}
        likely={likelyDate}
        hint={
          schedule?.next ? `That makes your next payday ${weekdayDate(schedule.next, today)}.` : undefined
        }
        {...form.field('date')}
        value={shown.date}
      />
      {schedule?.keepable && (
        <KeepPaydaySwitch
          payday={schedule.keepable}
          {...form.field('keepsSchedule')}
          value={shown.keepsSchedule}
        />
      )}
    </>
  );
}
