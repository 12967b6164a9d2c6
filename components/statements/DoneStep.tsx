import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { goBack, Screen } from '@/components/ui/Screen';
import { countOf } from '@/core/basics/text/countOf';
import { foundSubscriptions } from '@/core/features/bank/figures';
import { openQuestions } from '@/core/features/bank/questions';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Preview } from '@/core/features/statements/previewImport';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { IMPORT_TITLE } from './importWords';

function summaryOf(preview: Preview): string {
  const asked = preview.asked.filter(({ amountCents }) => amountCents < 0);
  const added = preview.new.length + preview.bill.length + asked.length;
  const parts = [
    added > 0 && `${countOf(added, 'expense')} added.`,
    preview.joined.length > 0 && `${preview.joined.length} matched what you had logged.`,
    preview.history.length > 0 && `${countOf(preview.history.length, 'earlier line')} changed no figure.`,
  ];
  return parts.filter(Boolean).join(' ') || 'Your budget has this statement now.';
}

interface DoneStepProps {
  preview: Preview;
  /** Another account of the file that is still to import. */
  next?: { name: string; open: () => void };
  onUndo: () => void;
}

export function DoneStep({ preview, next, onUndo }: DoneStepProps): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const { cents } = safeToSpend(ledger, today);
  const questions = openQuestions(ledger, today).length;
  const subscriptions = foundSubscriptions(ledger).length;
  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        <>
          {next && <Button label={`Next: ${next.name}`} onPress={next.open} />}
          <Button testID="import-done" kind={next ? 'secondary' : 'primary'} label="Done" onPress={goBack} />
          <Button kind="quiet" label="Undo this import" onPress={onUndo} />
        </>
      }
    >
      <EmptyState icon="checkmark-outline" title="Imported" body={summaryOf(preview)} />
      {/* The next account may show some of this one's lines to be transfers. */}
      {!next && (
        <HeroCard overline={cents < 0 ? 'Over by' : 'Safe to Spend now'} figure={money(Math.abs(cents))} />
      )}
      <Column gap="sm">
        {questions > 0 && !next && (
          <MenuRow
            icon="help-circle-outline"
            title={`Answer ${countOf(questions, 'question')}`}
            caption="Then your figure is right"
            onPress={() => router.navigate('/questions')}
          />
        )}
        {subscriptions > 0 && (
          <MenuRow
            icon="repeat-outline"
            title={`${countOf(subscriptions, 'subscription')} found`}
            caption="Keep the ones to set money aside for"
            onPress={() => router.navigate('/bills')}
          />
        )}
      </Column>
    </Screen>
  );
}
