import { type ReactElement, useState } from 'react';
import { AccountPicker } from '@/components/balanceCheck/AccountPicker';
import { CardDebtField } from '@/components/balanceCheck/CardDebtField';
import { GapPreview, type Surplus } from '@/components/balanceCheck/GapPreview';
import { MadeMovesQuestion } from '@/components/balanceCheck/MadeMovesQuestion';
import { OpenQuestion, useOpenQuestion } from '@/components/balanceCheck/OpenQuestion';
import { act } from '@/components/forms/act';
import { FormScreen } from '@/components/forms/FormScreen';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { showToast } from '@/components/ui/Toast';
import { MoneyField } from '@/components/ui/TextField';
import { refuse } from '@/core/basics/commands/command';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';
import { knownCardDebt, usesCard } from '@/core/features/balanceCheck/cardDebt';
import { latestCheck } from '@/core/features/balanceCheck/checks';
import { expectedBalance } from '@/core/features/balanceCheck/expected';
import { router } from '@/src/navigation/router';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function BalanceCheck(): ReactElement {
  const ledger = useLedger();
  const [id] = useState(newId);
  const [hasCard] = useState(() => usesCard(ledger));
  const knownCents = knownCardDebt(ledger, useToday());
  const form = useForm({
    statedCents: '',
    cardCents: !hasCard ? null : knownCents === null ? '' : formatForInput(knownCents),
    alsoHolds: latestCheck(ledger)?.alsoHolds.filter((held) => held !== 'card') ?? [],
    surplus: 'correction' as Surplus,
  });
  const { alsoHolds, surplus, cardCents: owed } = form.values;
  const { question, putOff } = useOpenQuestion();
  const expected = expectedBalance(ledger, alsoHolds, owed === null ? undefined : typedCents(owed));
  const typed = parseAmount(form.values.statedCents, { allowZero: true });
  const gapCents = typed.ok && owed !== '' ? typed.cents - expected.cents : null;
  const incomeKind = gapCents !== null && gapCents > 0 && surplus !== 'correction' ? surplus : null;

  const save = form.submit(async (values) => {
    const statedCents = readAmount(values.statedCents, 'statedCents', { allowZero: true });
    const cardCents = owed === null ? undefined : readAmount(owed, 'cardCents', { allowZero: true });
    if (question) refuse(null, 'Answer the question above first, so that nothing counts twice.');
    if (incomeKind) {
      form.set({ surplus: 'correction' });
      return router.navigate('/log-income', {
        kind: incomeKind,
        amount: formatForInput(gapCents!),
        then: 'check',
      });
    }
    await run('balance.check', {
      id,
      statedCents,
      alsoHolds,
      cardCents,
      gapCents: statedCents - expected.cents,
    });
    router.popTo('/');
    showToast('You’re caught up.', () => act('balance.undoCheck', { id }));
  });

  // Most people have no card, and the preview has to show above their keyboard.
  const cardField = <CardDebtField {...form.field('cardCents')} />;

  return (
    <FormScreen
      title="Balance check"
      form={form}
      submitLabel={incomeKind ? 'Log it' : 'Catch up'}
      onSubmit={save}
    >
      {question && <OpenQuestion question={question} onPutOff={putOff} />}
      <MoneyField
        testID="amount"
        label="What does your account hold now?"
        hint="Add any cash that you carry."
        large
        autoFocus={!question}
        onSubmitEditing={save}
        {...form.field('statedCents')}
      />
      {hasCard && cardField}
      <GapPreview expected={expected} gapCents={gapCents} surplus={form.field('surplus')} />
      {!question && gapCents !== null && <MadeMovesQuestion missingCents={-gapCents} alsoHolds={alsoHolds} />}
      {!hasCard && cardField}
      <AccountPicker {...form.field('alsoHolds')} />
    </FormScreen>
  );
}
