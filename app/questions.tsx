import type { ReactElement } from 'react';
import { QuestionNotice } from '@/components/bank/QuestionNotice';
import { UncountedList } from '@/components/bank/UncountedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { openQuestions } from '@/core/features/bank/questions';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

/** A year's statement can raise hundreds. Each answer brings up the next. */
const SHOWN = 20;

export default function QuestionsScreen(): ReactElement {
  const questions = openQuestions(useLedger(), useToday());
  return (
    <Screen title="Things to check">
      {questions.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to check"
          body="Questions about your bank or a statement will wait here."
        >
          <Button small kind="secondary" label="Done" onPress={goBack} />
        </EmptyState>
      ) : (
        <Column>
          {questions.slice(0, SHOWN).map((question) => (
            <QuestionNotice key={question.kind + question.key} question={question} />
          ))}
          {questions.length > SHOWN && <Footnote>{`${questions.length - SHOWN} more after these.`}</Footnote>}
        </Column>
      )}
      <UncountedList />
    </Screen>
  );
}
