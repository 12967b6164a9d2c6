import { addDays } from '@/core/basics/time/day';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { unpaidBillsThrough } from '@/core/features/bills/unpaid';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { doubtAbout, sameDayGap } from '../madeBefore';
import { uncheckedMoves } from '../uncheckedMoves';

const DAYS = 40;
const CARD_DAY = 25;

/**
 * A real account and card, and a user who tells the app about them late, wrongly, or through statements, and who
 * answers its questions truthfully. Each thing still to be told is a chore, and chores are done in any order.
 */
export function carelessLife(random, leftoverChoice) {
  const budget = linkedBudget({ spendCents: 60_000 });
  const { ledger } = budget;
  const real = { bankCents: 60_000, cardCents: 0, lines: { checking: [], card: [] } };
  const chores = [];
  /** The real checks' ids, in order. */
  const checks = [];
  const soonOrLater = (chore) => (random.chance(0.4) ? chore() : chores.push(chore));
  const doAChore = () => chores.splice(random.int(0, chores.length - 1), 1)[0]();
  let count = 0;
  /** No two amounts are alike, so that no entry is taken for another's line. */
  const anyCents = (most) => random.int(1, most) * 100 + (count += 1);

  /** Some are left to the statement, but not one from just before a check: only the user knows which came first. */
  function buy(isCheckDue) {
    const [date, cents, merchant] = [
      budget.today,
      anyCents(25),
      `Shop ${'bcdfghjklm'[count % 10]}o${'npqrstvwxz'[Math.floor(count / 10) % 10]}a`,
    ];
    const account = random.chance(0.3) ? 'card' : 'checking';
    if (account === 'card') real.cardCents += cents;
    else real.bankCents -= cents;
    real.lines[account].push({ amountCents: -cents, date, descriptor: merchant });
    const checksBefore = checks.length;
    function type() {
      const check = sameDayGap(ledger, date);
      const beforeCheckId = check && checks.indexOf(check.id) >= checksBefore ? check.id : undefined;
      budget.spend(cents, { date, merchant, beforeCheckId });
    }
    if (!isCheckDue && random.chance(0.4)) return;
    soonOrLater(type);
  }

  function tickOff(incomeId, checksBefore) {
    const all = ledger.where('allocations', 'incomeId', incomeId);
    for (const shares of random.chance(0.5) ? [all] : all.map((share) => [share])) {
      const doubt = doubtAbout(ledger, shares);
      const beforeCheckId = doubt && checks.length > checksBefore ? doubt.checkId : undefined;
      const moves = shares.map(({ bucket }) => ({ incomeId, bucket }));
      budget.run('moves.check', { moves, moved: true, beforeCheckId });
    }
  }

  function move(incomeId) {
    const { date } = ledger.get('incomes', incomeId);
    const { cents } = uncheckedMoves(ledger).find((day) => day.date === date);
    real.bankCents -= cents.save + cents.invest + cents.goals;
    const checksBefore = checks.length;
    soonOrLater(() => {
      tickOff(incomeId, checksBefore);
      if (!random.chance(0.2)) return;
      budget.run('moves.check', { moves: BUCKETS.map((bucket) => ({ incomeId, bucket })), moved: false });
      chores.push(() => tickOff(incomeId, checksBefore));
    });
  }

  function earn(cents, kind) {
    const date = budget.today;
    real.bankCents += cents;
    const checksBefore = checks.length;
    soonOrLater(() => {
      const isInBalance = checks
        .slice(checksBefore)
        .some((id) => ledger.get('balanceChecks', id).date === date);
      const typedCents = random.chance(0.2) ? cents + 5_000 : cents;
      const answer = kind === 'paycheck' &&
        date === budget.today && { leftoverChoice, overspendChoice: 'spend' };
      const id = budget.earn(typedCents, { date, kind, isInBalance, stillToMove: true, ...answer });
      soonOrLater(() => {
        if (typedCents !== cents) budget.run('income.edit', { id, amountCents: cents });
        soonOrLater(() => move(id));
      });
    });
  }

  function payBill({ bill, dueOn }) {
    real.bankCents -= bill.amountCents;
    real.lines.checking.push({ amountCents: -bill.amountCents, date: dueOn, descriptor: bill.name });
  }

  function payCard() {
    const [cents, date] = [real.cardCents, budget.today];
    if (cents === 0) return;
    real.bankCents -= cents;
    real.cardCents = 0;
    real.lines.checking.push({ amountCents: -cents, date, descriptor: 'CHASE CREDIT CRD AUTOPAY' });
    real.lines.card.push({ amountCents: cents, date, descriptor: 'Payment Thank You-Mobile' });
  }

  function makeAMistake() {
    const isGift = random.chance(0.5);
    const id = isGift
      ? budget.earn(7_000, { kind: 'gift' })
      : budget.spend(9_000 + count, { merchant: 'Oops' });
    if (isGift)
      budget.run('moves.check', { moves: BUCKETS.map((bucket) => ({ incomeId: id, bucket })), moved: true });
    chores.push(() => budget.run(isGift ? 'income.delete' : 'expense.delete', { id }));
  }

  function check() {
    const card = random.chance(0.3) && { cardCents: real.cardCents };
    checks.push(budget.run('balance.check', { id: budget.newId(), statedCents: real.bankCents, ...card }));
  }

  function importStatement(type) {
    const lines = real.lines[type];
    if (lines.length === 0) return;
    const { undo } = budget.importFile(lines, { type, mask: type === 'card' ? '1111' : '2222', batch: 7 });
    return undo;
  }

  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Verizon',
    amountCents: 4_300,
    dueDay: 18,
    recurring: true,
  });
  const start = budget.today;
  for (let day = 1; day <= DAYS; day += 1) {
    budget.today = addDays(start, day);
    if (day % 14 === 7) earn(50_000 + day, 'paycheck');
    else if (random.chance(0.08)) earn(anyCents(60), 'gift');
    else if (random.chance(0.05)) makeAMistake();
    const checksAt =
      day === DAYS ? 'night' : day !== CARD_DAY && random.chance(0.2) && random.pick(['dawn', 'night']);
    if (checksAt === 'dawn') check();
    if (random.chance(0.7)) buy(checksAt === 'night');
    if (budget.today.endsWith('-18')) payBill(unpaidBillsThrough(ledger, budget.today).at(-1));
    if (day === CARD_DAY) payCard();
    if (random.chance(0.05)) importStatement(random.pick(['card', 'checking']))?.();
    if (checksAt === 'night') check();
    while (chores.length > 0 && random.chance(0.3)) doAChore();
  }

  budget.wait(1);
  chores.push(
    () => importStatement('card'),
    () => importStatement('checking'),
  );
  while (chores.length > 0) doAChore();
  return { budget, real, checks };
}
