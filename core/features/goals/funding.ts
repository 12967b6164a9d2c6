import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { pour } from '@/core/basics/money/pour';
import { sumCents } from '@/core/basics/money/sum';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import { goalProgress } from './progress';
import { purchaseOf } from './purchase';
import { shareOut, sharingRuleOf, wantsOf } from './shareOut';
import { sureRoom } from './sureRoom';
import { settleGoal } from './upkeep';

const fundingId = (sourceId: Id, goalId: Id): Id => nameId('goal funding', sourceId, goalId);

export const leftoverSourceId = (incomeId: Id): Id => nameId('leftover to goals', incomeId);

/** Shares an amount among the goals, on top of what the same source has given them. */
export function fundGoals(
  context: CommandContext,
  sourceId: Id,
  cents: Cents,
  paidOn: Day,
  date = context.today,
): void {
  const wants = wantsOf(context);
  shareOut(cents, wants, paidOn, sharingRuleOf(context, context.userId)).forEach((amountCents, index) => {
    if (amountCents === 0) return;
    const goalId = wants[index]!.goal.id;
    const id = fundingId(sourceId, goalId);
    const earlier = context.get('goalContributions', id) ?? {
      id,
      goalId,
      sourceId,
      date,
      amountCents: 0,
      createdAt: context.at,
    };
    context.put('goalContributions', { ...earlier, amountCents: earlier.amountCents + amountCents });
    settleGoal(context, goalId);
  });
}

/** Takes an amount back from what a source gave, in proportion. What has been spent or taken out since stays gone. */
function withdraw(context: CommandContext, sourceId: Id, cents: Cents): void {
  const given = [...context.where('goalContributions', 'sourceId', sourceId)].sort((a, b) =>
    compareText(a.id, b.id),
  );
  const cups = given.map(({ goalId, amountCents }) => {
    const goal = context.peek('goals', goalId)?.row;
    const heldCents = goal && !purchaseOf(context, goalId) ? goalProgress(context, goal).savedCents : 0;
    return { weight: amountCents, roomCents: Math.min(amountCents, heldCents) };
  });
  pour(cents, cups).forEach((takenCents, index) => {
    const { id, goalId, amountCents } = given[index]!;
    if (takenCents === amountCents) context.remove('goalContributions', id);
    else context.update('goalContributions', id, { amountCents: amountCents - takenCents });
    if (takenCents > 0 && context.get('goals', goalId)) settleGoal(context, goalId);
  });
}

/** A leftover sent to Goals is named on its payday's checklist, so it goes in with that Goals move. */
export function fundWithLeftover(context: CommandContext, incomeId: Id, cents: Cents): void {
  const income = context.get('incomes', incomeId);
  const sourceId = leftoverSourceId(incomeId);
  const isFunded = context.where('goalContributions', 'sourceId', sourceId).length > 0;
  if (income && !isFunded && sharingRuleOf(context, context.userId).isOn)
    fundGoals(context, sourceId, cents, income.date);
}

export interface Check {
  on: Day;
  /** The most that it may put into goals, when that is known. */
  roomCents?: Cents;
}

export interface MoveChange {
  /** How much of the income's Goals share was checked off before, and is now. */
  fromCents: Cents;
  toCents: Cents;
  /** Set when the user has just checked it. Otherwise its income was edited, deleted or brought back. */
  check?: Check;
}

/** Keeps goals in step with an income's Goals move. */
export function followGoalsMove(
  context: CommandContext,
  incomeId: Id,
  { fromCents, toCents, check }: MoveChange,
): void {
  if (fromCents === toCents) return;
  if (toCents === 0) withdraw(context, leftoverSourceId(incomeId), MAX_CENTS);
  const unfundedCents = toCents - sumCents(context.where('goalContributions', 'sourceId', incomeId));
  if (toCents < fromCents) return withdraw(context, incomeId, -unfundedCents);

  const income = context.get('incomes', incomeId);
  if (!income || !sharingRuleOf(context, context.userId).isOn) return;
  // An edit only gives back what one took away. A move that never filled a goal was shared out by hand.
  const wants = wantsOf(context);
  const fundedOn = wants.flatMap(
    ({ goal }) => context.peek('goalContributions', fundingId(incomeId, goal.id))?.row.date ?? [],
  );
  const date = check?.on ?? fundedOn[0];
  if (!date || wants.length === 0) return;
  const roomCents = check ? (check.roomCents ?? sureRoom(context, income.date)) : Infinity;
  const cents = Math.min(toCents - fromCents, unfundedCents, roomCents);
  fundGoals(context, incomeId, cents, income.date, date);
}
