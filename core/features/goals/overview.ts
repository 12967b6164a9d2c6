import { balances } from '@/core/features/buckets/balances';
import { derive } from '@/core/basics/ledger/ledger';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { goalProgress } from './progress';
import { purchaseOf } from './purchase';
import type { Goal, GoalContribution } from './records';
import { soonestGoal } from './shareOut';

export type GoalStage = Goal['status'] | 'bought';

export const stageOf = (rows: RowSource, goal: Goal): GoalStage =>
  purchaseOf(rows, goal.id) ? 'bought' : goal.status;

export interface GoalsOverview {
  /** Soonest due first. */
  active: Goal[];
  /** Finished, bought or not. Newest first. */
  trophies: Goal[];
  archived: Goal[];
  bucketCents: Cents;
  /** Held by goals that are neither archived nor bought. */
  assignedCents: Cents;
  /** What those goals come to. */
  targetCents: Cents;
  /** Negative when goals hold more than the bucket does. */
  unassignedCents: Cents;
}

/** Apart from the bucket's balance, so that pay coming in does not add up every goal again. */
const goalsByStage = derive((ledger): Omit<GoalsOverview, 'bucketCents' | 'unassignedCents'> => {
  const goals = [...ledger.all('goals')].sort(soonestGoal);
  const stageOfEach = goals.map((goal) => stageOf(ledger, goal));
  const at = (...stages: GoalStage[]): Goal[] =>
    goals.filter((_, index) => stages.includes(stageOfEach[index]!));
  const holding = at('active', 'completed');
  const assignedCents = holding.reduce((total, goal) => total + goalProgress(ledger, goal).savedCents, 0);
  return {
    active: at('active'),
    trophies: at('completed', 'bought').sort((a, b) => compareText(b.completedAt ?? '', a.completedAt ?? '')),
    archived: at('archived'),
    assignedCents,
    targetCents: holding.reduce((total, goal) => total + goal.targetCents, 0),
  };
});

export const goalsOverview = derive((ledger): GoalsOverview => {
  const [goals, bucketCents] = [goalsByStage(ledger), balances(ledger).goals];
  return { ...goals, bucketCents, unassignedCents: bucketCents - goals.assignedCents };
});

/** How much of an amount the unassigned money does not cover. An entry being edited frees its own. */
export const shortfall = (
  { unassignedCents }: GoalsOverview,
  cents: Cents,
  replacing?: GoalContribution,
): Cents => Math.max(0, cents - (replacing?.amountCents ?? 0) - Math.max(0, unassignedCents));
