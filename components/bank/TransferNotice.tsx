import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { leftoverIn } from '@/core/features/bank/leftoverMove';
import { type BankRow, type MadeMove, MOST_IDS, type Treatment } from '@/core/features/bank/records';
import { moveLike } from '@/core/features/bank/unclearMoves';
import { sumCents } from '@/core/basics/money/sum';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const DONE: Record<Treatment, string> = {
  spending: 'Counted as spending.',
  counted: 'Not counted as spending.',
  save: 'Moved from Spend to Save.',
  invest: 'Moved from Spend to Invest.',
};

const ASKS = {
  like: 'That’s the amount of a payday move, and moves aren’t spending.',
  card: 'Do you log or import what you buy with it?',
  other: 'It isn’t one of your payday moves. What was it?',
};

function answersFor({ purpose }: BankRow, hasLeftover: boolean, like?: MadeMove): [Treatment, string][] {
  if (like) {
    // The payee's later transfers are then moves, or come out of Spend.
    return [
      [like.buckets.join() === 'invest' ? 'invest' : 'save', 'Yes, it was my move'],
      ['spending', 'No, it was spending'],
    ];
  }
  if (purpose === 'card') {
    return [
      ['counted', 'Yes, don’t count it'],
      ['spending', 'No, count it as spending'],
    ];
  }
  const move: [Treatment, string] =
    purpose === 'broker'
      ? ['invest', 'Move it from Spend to Invest']
      : ['save', 'Move it from Spend to Save'];
  const spent: [Treatment, string] = ['spending', 'It was spending'];
  return hasLeftover
    ? [['counted', 'Yes, that’s it'], move, spent]
    : [move, ['counted', 'It was set aside already'], spent];
}

/** Asks what one payee's transfers or card payments were. The answer holds for the later ones too. */
export function TransferNotice({ rows }: { rows: BankRow[] }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const ledger = useLedger();
  const leftoverCents = leftoverIn(ledger, rows[0]!);
  // One with a leftover is asked about alone, and the answer for the others is not its answer.
  const asked = leftoverCents
    ? rows.slice(0, 1)
    : rows.slice(0, MOST_IDS).filter((row) => !leftoverIn(ledger, row));
  const latest = asked[0]!;
  const isCard = latest.purpose === 'card';
  const isUnclear = latest.purpose === 'unclear';
  const like = isUnclear && !leftoverCents ? moveLike(ledger, latest) : undefined;
  const amount = money(sumCents(asked));
  const when = asked.length === 1 ? shortDate(latest.date, today) : `${asked.length} times`;

  const question = leftoverCents
    ? `That matches ${leftoverCents < latest.amountCents ? 'your payday move plus ' : ''}the ${money(leftoverCents)} you had left at payday.`
    : `${like ? ASKS.like : isCard ? ASKS.card : ASKS.other} We’ll remember for next time.`;

  const say = async (treatAs: Treatment): Promise<void> => {
    const answer = { treatAs, leftoverCents: treatAs === 'counted' ? leftoverCents : undefined };
    if (await act('bank.answerTransfer', { rowIds: asked.map(({ id }) => id), ...answer }))
      showToast(DONE[like && treatAs !== 'spending' ? 'counted' : treatAs]);
  };

  return (
    <Notice
      testID="transfer-question"
      icon={isCard ? 'card-outline' : 'swap-horizontal-outline'}
      title={
        isCard
          ? `You paid ${amount} to a card`
          : isUnclear
            ? `Did you move ${amount}?`
            : `You moved ${amount}`
      }
      body={`${latest.merchant}, ${when}. ${question}`}
    >
      {answersFor(latest, !!leftoverCents, like).map(([treatAs, label], index) => (
        <Button
          key={treatAs}
          small
          kind={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() => void say(treatAs)}
        />
      ))}
    </Notice>
  );
}
