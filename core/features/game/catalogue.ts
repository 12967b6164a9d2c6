import type { Measure } from './measure';
import * as measures from './measures';

export const BADGE_GROUPS = ['paydays', 'habits', 'spending', 'saving', 'future'] as const;
export type BadgeGroup = (typeof BADGE_GROUPS)[number];

interface BadgeRule {
  group: BadgeGroup;
  name: string;
  /** What earns it, as an instruction. */
  how: string;
  measure: Measure;
  target: number;
}

const rule = (group: BadgeGroup, name: string, how: string, measure: Measure, target = 1): BadgeRule => ({
  group,
  name,
  how,
  measure,
  target,
});

const streak = (length: number): BadgeRule =>
  rule(
    'paydays',
    `${length}-payday streak`,
    `Finish your moves ${length} paydays in a row.`,
    measures.streakLength,
    length,
  );

const checkIns = (name: string, count: number): BadgeRule =>
  rule('habits', name, `Check in on ${count} days, in a row or not.`, measures.checkIns, count);

const saved = (name: string, amount: string, cents: number): BadgeRule =>
  rule(
    'saving',
    name,
    `Move ${amount} to savings, all paydays and Extra Money added up.`,
    measures.movedTo('save'),
    cents,
  );

/** Every badge, in the order shown. Earned rows hold the code, so never rename one. */
const RULES = {
  first_paycheck: rule(
    'paydays',
    'First paycheck',
    'Check off every move of a paycheck.',
    measures.paychecksFinished,
  ),
  streak_4: streak(4),
  streak_12: streak(12),
  streak_26: streak(26),
  streak_52: streak(52),
  same_day: rule('paydays', 'Right away', 'Finish your moves on payday itself.', measures.sameDayPaydays),
  same_day_5: rule(
    'paydays',
    'Like clockwork',
    'Finish your moves on payday itself, 5 times.',
    measures.sameDayPaydays,
    5,
  ),
  paydays_10: rule(
    'paydays',
    'Ten paydays',
    'Finish 10 paydays on time, in a row or not.',
    measures.paydaysInTime,
    measures.MOST.checklists,
  ),
  comeback: rule(
    'paydays',
    'Comeback',
    'If a payday ever slips by, finish the next one.',
    measures.comebacks,
  ),

  check_in_7: checkIns('In the know', 7),
  check_in_30: checkIns('Finger on the pulse', 30),
  check_in_100: checkIns('Second nature', measures.MOST.checkIns),
  challenge_1: rule(
    'habits',
    'Challenge met',
    'Pick a challenge and see it through.',
    measures.challengesWon,
  ),
  challenge_5: rule(
    'habits',
    'On a roll',
    'Meet 5 challenges.',
    measures.challengesWon,
    measures.MOST.challenges,
  ),
  challenge_kinds: rule(
    'habits',
    'All-rounder',
    'Meet one challenge of each of the three kinds.',
    measures.kindsOfChallengeWon,
    3,
  ),

  within_spend: rule(
    'spending',
    'Made it last',
    'Log your spending and reach payday within Spend.',
    measures.roundsWithinSpend,
  ),
  within_spend_6: rule(
    'spending',
    'Steady spender',
    'Reach payday within Spend 6 times.',
    measures.roundsWithinSpend,
    measures.MOST.withinSpend,
  ),
  first_tab: rule('spending', 'First tab settled', 'Get paid back in full on a tab.', measures.tabsSettled),

  saved_100: saved('Rainy day', '$100', 10_000),
  saved_500: saved('Safety net', '$500', 50_000),
  saved_1000: saved('Four figures', '$1,000', measures.MOST.cents),
  leftover: rule(
    'saving',
    'Leftovers',
    'On payday, send what is left in Spend to Save or Goals.',
    measures.leftoversPutAway,
  ),
  extra_split: rule(
    'saving',
    'Bonus round',
    'Split Extra Money and check off its moves.',
    measures.extrasFinished,
  ),
  extra_split_5: rule(
    'saving',
    'Every bit counts',
    'Split Extra Money and check it off 5 times.',
    measures.extrasFinished,
    5,
  ),

  goal_started: rule('future', 'On my way', 'Add money to a goal.', measures.goalDeposits),
  first_goal: rule('future', 'First goal done', 'Save all the way to a goal.', measures.goalsDone),
  goals_3: rule('future', 'Hat trick', 'Finish 3 goals.', measures.goalsDone, 3),
  invested_250: rule(
    'future',
    'Seed money',
    'Set aside $250 to invest, over any number of paydays.',
    measures.movedTo('invest'),
    25_000,
  ),
  first_roth: rule('future', 'Hello, future me', 'Log a Roth IRA contribution.', measures.rothMonths),
  roth_6: rule(
    'future',
    'The long game',
    'Log Roth IRA contributions in 6 different months.',
    measures.rothMonths,
    6,
  ),
};

export type BadgeCode = keyof typeof RULES;
export type Badge = BadgeRule & { code: BadgeCode };

export const BADGE_CODES = Object.keys(RULES) as BadgeCode[];

export const badgeOf = (code: BadgeCode): Badge => ({ code, ...RULES[code] });

export const BADGES: Badge[] = BADGE_CODES.map(badgeOf);
