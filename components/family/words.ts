import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { formatSplit } from '@/core/features/buckets/split';
import type { TeenSummary } from '@/core/features/family/api';
import type { FamilyNews } from '@/core/features/family/records';
import { dateOn, listNames } from '@/src/plans/words';
import type { MoneyFormatter } from '@/src/store/profile';

/** `keptOld` is for a new split: some income since has been logged under the old one. */
export function newsWords(
  { kind, fromName, change }: FamilyNews,
  keptOld: boolean,
): { title: string; body: string } {
  const fromTo =
    change &&
    `From ${formatSplit(change.before)} to ${formatSplit(change.after)} (Spend, Save, Invest, Goals).`;
  const ended = (who: string): string =>
    fromName ? `${fromName} is no longer linked` : `${who} deleted their account`;
  return {
    split: {
      title: `${fromName || 'A parent'} changed your split`,
      body: `${fromTo} ${keptOld ? 'Pay that you logged before this reached you kept the old split.' : 'It applies to pay that you log from now on.'}`,
    },
    joined: {
      title: `${fromName} joined your family`,
      body: 'They can see your totals, split, goals and streak, but never what you buy.',
    },
    left: { title: ended('A linked parent'), body: 'Your budget and your split stay as they are.' },
    teenLeft: { title: ended('A linked teen'), body: 'You won’t see their progress any more.' },
    covered: {
      title: `${fromName}’s Family plan covers you`,
      body: 'You can link your bank, and you pay nothing. They never see what’s in it.',
    },
    declinedToPay: {
      title: `${fromName} said not now to Family`,
      body: 'You can keep budgeting by hand, and ask again later.',
    },
  }[kind];
}

export function weekSentence({ name, week }: TeenSummary, money: MoneyFormatter): string {
  const did = [
    week.paychecks > 0 &&
      `split ${week.paychecks === 1 ? 'a paycheck' : countOf(week.paychecks, 'paycheck')}`,
    week.savedCents > 0 && `put ${money(week.savedCents, formatMoneyShort)} into Save`,
    week.goalsFunded.length > 0 &&
      `added to ${week.goalsFunded.length > 1 ? countOf(week.goalsFunded.length, 'goal') : `“${week.goalsFunded[0]}”`}`,
  ].filter((words) => words !== false);
  if (did.length > 0) return `This week ${name} ${listNames(did)}.`;
  return `${name} logged no pay this week.`;
}

export function splitSentence({ name, split, splitSet }: TeenSummary, today: Day): string {
  if (!splitSet) return `${name} hasn’t picked a split yet.`;
  const who = { teen: name, you: 'You', anotherParent: 'Another parent' }[splitSet.by];
  const replaced = splitSet.replacedYours ? ', in place of yours' : '';
  return `${who} set the split to ${formatSplit(split)} on ${dateOn(splitSet.at, today)}${replaced}.`;
}
