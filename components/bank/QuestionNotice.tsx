import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Question } from '@/core/features/bank/questions';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { BillChargeNotice } from './BillChargeNotice';
import { DepositNotice } from './DepositNotice';
import { DoubleNotice } from './DoubleNotice';
import { TransferNotice } from './TransferNotice';

export function QuestionNotice({ question }: { question: Question }): ReactElement {
  switch (question.kind) {
    case 'deposit':
      return <DepositNotice deposit={question.row} />;
    case 'double':
      return <DoubleNotice typed={question.typed} rows={question.rows} />;
    case 'bill':
      return <BillChargeNotice bill={question.bill} dueOn={question.dueOn} row={question.row} />;
    case 'transfer':
      return <TransferNotice rows={question.rows} />;
  }
}

/** A lone question is asked in place. Several lead to their list. */
export function QuestionsNotice({ questions }: { questions: Question[] }): ReactElement | null {
  const [first] = questions;
  if (!first) return null;
  if (questions.length === 1) return <QuestionNotice key={first.key} question={first} />;
  return (
    <Notice
      testID="things-to-check"
      icon="help-circle-outline"
      title={`${countOf(questions.length, 'thing')} to check`}
      body="A tap each, so that every dollar from your bank counts once."
    >
      <Button small label="Check them" onPress={() => router.navigate('/questions')} />
    </Notice>
  );
}
