import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { dateOf } from '@/core/basics/time/day';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import type { SpendingReport } from './report';
import { comparedWith } from './spendingWords';

type Money = (cents: Cents) => string;
type Observer = (report: SpendingReport, money: Money) => string | false | undefined;

const MOST = 3;
const SMALL_CENTS = 1000;
const WORTH_SAYING_CENTS = 500;
const FEWEST_VISITS = 3;
const FEWEST_PURCHASES = 5;
const PAYDAY_DAYS = 3;

const percentOf = (part: Cents, whole: Cents): number => Math.round((100 * part) / whole);

const biggestChange: Observer = (report, money) => {
  // A bill falls in one period and not the next, which says nothing of habits.
  const [change] = report.categories
    .filter(({ category, beforeCents }) => category !== 'bills' && beforeCents)
    .map(({ category, cents, beforeCents }) => ({ category, cents: cents - beforeCents! }))
    .sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents));
  if (!change || Math.abs(change.cents) < WORTH_SAYING_CENTS) return false;
  const amount = `${money(Math.abs(change.cents))} ${change.cents > 0 ? 'more' : 'less'}`;
  return `${amount} went to ${CATEGORY_NAMES[change.category]} than ${comparedWith(report)}.`;
};

const mostVisited: Observer = ({ merchants }, money) => {
  const [top] = [...merchants].sort((a, b) => b.count - a.count);
  return (
    top &&
    top.count >= FEWEST_VISITS &&
    `${top.name} came up ${top.count} times, for ${money(top.cents)} in all.`
  );
};

const afterPayday: Observer = ({ span, purchases, everydayByDay }) => {
  if (span.unit !== 'period' || everydayByDay.length < 3 * PAYDAY_DAYS) return false;
  const early = everydayByDay.slice(0, PAYDAY_DAYS).reduce((sum, cents) => sum + cents);
  const percent = percentOf(
    early,
    everydayByDay.reduce((sum, cents) => sum + cents),
  );
  return (
    purchases.length >= FEWEST_PURCHASES &&
    percent >= 60 &&
    `${percent}% of your everyday spending came in the first ${PAYDAY_DAYS} days.`
  );
};

const weekends: Observer = ({ purchases, everydayByDay }) => {
  if (purchases.length < FEWEST_PURCHASES || everydayByDay.length < 7) return false;
  const onWeekends = purchases.filter(({ date }) => dateOf(date).getDay() % 6 === 0);
  const percent = percentOf(sumCents(onWeekends), sumCents(purchases));
  return percent >= 50 && `${percent}% of what you bought was on a weekend.`;
};

const smallThings: Observer = ({ purchases }, money) => {
  const small = purchases.filter(({ amountCents }) => amountCents < SMALL_CENTS);
  return (
    small.length >= FEWEST_PURCHASES &&
    `${small.length} purchases under $10 came to ${money(sumCents(small))}.`
  );
};

const biggestPurchase: Observer = ({ purchases }, money) => {
  const [top] = [...purchases].sort((a, b) => b.amountCents - a.amountCents);
  if (!top || purchases.length < FEWEST_VISITS) return false;
  return `Your biggest purchase was ${money(top.amountCents)}, ${top.merchant ? `at ${top.merchant}` : `on ${CATEGORY_NAMES[top.category]}`}.`;
};

/** A few facts from the user's own figures. They describe, and never advise. */
export const observations = (report: SpendingReport, money: Money): string[] =>
  [biggestChange, mostVisited, afterPayday, weekends, smallThings, biggestPurchase]
    .flatMap((observe) => observe(report, money) || [])
    .slice(0, MOST);
