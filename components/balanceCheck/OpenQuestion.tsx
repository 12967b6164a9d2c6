import { type ReactElement, useState } from 'react';
import { settleBill } from '@/components/bills/billActions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { compareText } from '@/core/basics/text/compareText';
import { shortDate } from '@/core/basics/time/dayLabels';
import { type BillDue, unpaidBillsThrough } from '@/core/features/bills/unpaid';
import { activeJobs, type JobStanding } from '@/core/features/jobs/standings';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

type Question = { key: string } & ({ due: BillDue } | { job: JobStanding });

/** Pay and bills that may have gone through the account unlogged. Taken for spending, they would count twice. */
export function useOpenQuestion(): { question: Question | undefined; putOff: (key: string) => void } {
  const ledger = useLedger();
  const today = useToday();
  const [notYet, setNotYet] = useState<string[]>([]);
  const questions: Question[] = [
    ...activeJobs(ledger)
      .filter(({ nextPayday }) => nextPayday && nextPayday <= today)
      .sort((a, b) => compareText(a.nextPayday!, b.nextPayday!))
      .map((job) => ({ key: job.job.id, job })),
    ...unpaidBillsThrough(ledger, today).map((due) => ({ key: due.bill.id, due })),
  ];
  return {
    question: questions.find(({ key }) => !notYet.includes(key)),
    putOff: (key) => setNotYet([...notYet, key]),
  };
}

export function OpenQuestion({
  question,
  onPutOff,
}: {
  question: Question;
  onPutOff: (key: string) => void;
}): ReactElement {
  const today = useToday();
  const money = useMoney();
  const hasJobs = activeJobs(useLedger()).length > 1;
  const notYet = <Button small kind="secondary" label="Not yet" onPress={() => onPutOff(question.key)} />;
  if ('job' in question) {
    const { job, name, nextPayday } = question.job;
    return (
      <Notice
        icon="cash-outline"
        title={`First: did you get paid${hasJobs ? ` by ${name}` : ''}?`}
        body={`Payday was ${shortDate(nextPayday!, today)}. Log it, and you’ll come right back here.`}
      >
        <Button
          small
          label="Yes, log it"
          onPress={() => router.navigate('/log-income', { job: job.id, date: nextPayday!, then: 'check' })}
        />
        {notYet}
      </Notice>
    );
  }
  const { bill, dueOn, amountCents } = question.due;
  return (
    <Notice
      icon="receipt-outline"
      title={`First: is ${bill.name} paid?`}
      body={`${money(amountCents)} was due ${shortDate(dueOn, today)}.`}
    >
      <Button small label="Yes, it’s paid" onPress={() => void settleBill('pay', bill, dueOn)} />
      {notYet}
    </Notice>
  );
}
