import { type ReactElement, useState } from 'react';
import { AccountPicker } from '@/components/balanceCheck/AccountPicker';
import { GapPreview, type Surplus } from '@/components/balanceCheck/GapPreview';
import { OpenQuestion, useOpenQuestion } from '@/components/balanceCheck/OpenQuestion';
import { act } from '@/components/forms/act';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { showToast } from '@/components/ui/Toast';
import { MoneyField } from '@/components/ui/TextField';
import { refuse } from '@/core/basics/commands/command';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';
import { checksInOrder } from '@/core/features/balanceCheck/checks';
import { expectedBalance } from '@/core/features/balanceCheck/expected';
import { router } from '@/src/navigation/router';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';

export default function BalanceCheck(): ReactElement {
  const ledger = useLedger();
  const [id] = useState(newId);
  const form = useForm({
    statedCents: '',
    alsoHolds:
      checksInOrder(ledger)
        .filter(({ standing }) => standing !== 'start')
        .at(-1)?.alsoHolds ?? [],
    surplus: 'correction' as Surplus,
  });
  const { alsoHolds, surplus } = form.values;
  const { question, putOff } = useOpenQuestion();
  const expected = expectedBalance(ledger, alsoHolds);
  const typed = parseAmount(form.values.statedCents, { allowZero: true });
  const gapCents = typed.ok ? typed.cents - expected.cents : null;
  const incomeKind = gapCents !== null && gapCents > 0 && surplus !== 'correction' ? surplus : null;

  const save = form.submit(async (values) => {
    const statedCents = readAmount(values.statedCents, 'statedCents', { allowZero: true });
    if (question) refuse(null, 'Answer the question above first, so that nothing counts twice.');
    if (incomeKind)
      return router.replace('/log-income', { kind: incomeKind, amount: formatForInput(gapCents!) });
    await run('balance.check', { id, statedCents, alsoHolds, gapCents: statedCents - expected.cents });
    router.popTo('/');
    showToast('You’re caught up.', () => act('balance.undoCheck', { id }));
  });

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
        large
        autoFocus={!question}
        onSubmitEditing={save}
        {...form.field('statedCents')}
      />
      <GapPreview expected={expected} gapCents={gapCents} surplus={form.field('surplus')} />
      <AccountPicker {...form.field('alsoHolds')} />
    </FormScreen>
  );
}
