import { type ReactElement, useState } from 'react';
import { BillShares } from '@/components/bills/BillShares';
import { FormScreen } from '@/components/forms/FormScreen';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { celebrateIncome, saveAndCelebrate } from '@/components/game/celebrateIncome';
import { Footnote } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { isInRange } from '@/core/basics/time/day';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import { allTo, splitAmount, splitColumns } from '@/core/features/buckets/split';
import { recentIncomes } from '@/core/features/income/incomes';
import { likelyKind } from '@/core/features/income/likelyKind';
import { billSharesWith } from '@/core/features/period/billShares';
import { chosenFor } from '@/core/features/period/carry';
import { carryPreview, KEEP } from '@/core/features/period/carryPreview';
import { router } from '@/src/navigation/router';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { depositIncomeId } from '@/core/features/bank/deposits';
import { waitingPaycheck } from '@/core/features/bank/figures';
import { CarryField } from './CarryField';
import { confirmAmount, confirmRepeat } from './confirmUnusual';
import { depositTerms } from './depositTerms';
import { FoundPaycheck } from './FoundPaycheck';
import { IncomeFields } from './IncomeFields';
import type { LogValues } from './incomeValues';
import { JobChips } from './JobChips';
import { NewJobQuestion } from './NewJobQuestion';
import { RecentIncomeChips } from './RecentIncomeChips';
import { StatedBalanceQuestions } from './StatedBalanceQuestions';
import { usePaycheckDraft } from './usePaycheckDraft';

interface LogIncomeProps extends Pick<LogValues, 'kind' | 'jobId' | 'amountCents' | 'date'> {
  /** A balance check opened it. */
  isForCheck: boolean;
}

export function LogIncome({ isForCheck, ...start }: LogIncomeProps): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const split = useSplit();
  const money = useMoney();
  // Made once, so a second tap on Save names the same row.
  const [id] = useState(newId);
  const form = useForm<LogValues>({
    ...start,
    ...{ source: undefined, returnedTo: null, keepsSchedule: undefined },
    ...{ isAnotherJob: undefined, payFrequency: 'varies', isInBalance: false, stillToMove: undefined },
  });
  const { kind, leftoverChoice, overspendChoice } = form.values;
  const draft = usePaycheckDraft(id, form.values);
  const { date, source, standing, newJob, keepsSchedule, holdingCheck, stillToMove } = draft;

  const isPaycheck = kind === 'paycheck';
  const isHistory = holdingCheck !== undefined && !stillToMove;
  const returnedTo = (kind === 'refund' && form.values.returnedTo) || (isHistory ? 'spend' : null);
  const typed = typedCents(form.values.amountCents);
  const jobId = (newJob ?? standing?.job)?.id ?? null;
  const terms = { jobId, keepsSchedule, isInBalance: !!draft.sameDayCheck && form.values.isInBalance };
  const carry =
    isPaycheck && isInRange(date) ? carryPreview(ledger, date, { ...terms, amountCents: typed }) : null;
  const picked = { ...(leftoverChoice && { leftoverChoice }), ...(overspendChoice && { overspendChoice }) };
  // Unless this is the check's whole gap, the check goes on. What was left is not known until it is done.
  const resumesCheck = isForCheck && (typed === 0 || typed !== typedCents(start.amountCents));
  const answer = { ...(newJob || resumesCheck ? KEEP : carry?.answer), ...picked };
  const billShares =
    carry && typed > 0
      ? billSharesWith(
          ledger,
          today,
          { ...terms, ...answer, ...splitColumns(split), date, amountCents: typed, returnedTo },
          newJob,
        )
      : [];

  const found = isPaycheck ? waitingPaycheck(ledger, today) : undefined;
  const leave = (): void => (resumesCheck ? goBack() : router.popTo('/'));

  const splitFound = form.submit(async () => {
    if (!found) return;
    await run('bank.placeDeposit', { id: found.id, kind, split, ...(await depositTerms(ledger, found)) });
    celebrateIncome(depositIncomeId(found));
    leave();
  });

  const save = form.submit(async (values) => {
    const amountCents = readAmount(values.amountCents);
    const income = { id, amountCents, date, kind, source, jobId };
    const isJobGuessed = isPaycheck && values.jobId === undefined && values.source === undefined;
    const isRepeat = !newJob && (await confirmRepeat(ledger, today, income, money, isJobGuessed));
    if (!newJob && !isRepeat) await confirmAmount(amountCents, standing?.usualCents ?? null, money);
    const log = (): Promise<void> =>
      run('income.log', { ...income, ...terms, ...answer, split, returnedTo, isRepeat, stillToMove, newJob });
    await (returnedTo || resumesCheck ? log() : saveAndCelebrate(id, log));
    if (isHistory) showToast('Recorded. Your balance already counted it.');
    else if (returnedTo) showToast(`${money(amountCents)} is back in ${BUCKET_NAMES[returnedTo]}.`);
    else if (resumesCheck) showToast(`Logged and split ${money(amountCents)}.`);
    leave();
  });

  function changeSource(next: string): void {
    const isGuessed = kind === likelyKind(ledger, source);
    form.set({ source: next, ...(isGuessed && { kind: likelyKind(ledger, next) }) });
  }

  return (
    <FormScreen
      title={isPaycheck ? 'Log paycheck' : 'Extra Money'}
      form={form}
      submitLabel={isHistory ? 'Record it' : returnedTo ? 'Save refund' : 'Save and split'}
      onSubmit={save}
    >
      {found && <FoundPaycheck deposit={found} onSplit={splitFound} />}
      {isPaycheck && (
        <JobChips
          value={standing?.job.id}
          onChange={(picks) => form.set({ jobId: picks, source: undefined })}
        />
      )}
      <IncomeFields
        form={form}
        shown={{ date, source, keepsSchedule }}
        onSource={changeSource}
        split={isHistory ? null : returnedTo ? allTo(returnedTo) : split}
        onSubmit={save}
        autoFocus={!found}
        offers={
          <RecentIncomeChips
            incomes={
              found ? [] : isPaycheck ? (standing?.paychecks.slice(-1) ?? []) : recentIncomes(ledger, 2)
            }
            onPick={form.set}
          />
        }
        underSplit={<BillShares shares={billShares} />}
        underSource={<NewJobQuestion form={form} draft={draft} />}
        likelyDate={draft.missed}
        schedule={draft.schedule}
      >
        <StatedBalanceQuestions form={form} draft={draft} />
        {carry && !holdingCheck && !resumesCheck && (
          <CarryField
            cents={carry.cents}
            payday={date}
            unloggedSaveCents={splitAmount(typed, split).save}
            quiet={typed === 0}
            chosen={chosenFor(carry.cents, answer)}
            onAnswer={form.set}
          />
        )}
        {carry && carry.heldCents > 0 && (
          <Footnote icon="lock-closed-outline">{`${money(carry.heldCents)} from before stays in Spend for bills.`}</Footnote>
        )}
        {carry && carry.spentThatDayCents > 0 && !holdingCheck && (
          <Footnote>{`The ${money(carry.spentThatDayCents)} you spent on payday comes out of this paycheck.`}</Footnote>
        )}
      </IncomeFields>
    </FormScreen>
  );
}
