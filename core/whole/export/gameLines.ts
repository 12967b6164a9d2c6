import { heldSince } from '@/core/features/game/badges';
import { BADGES } from '@/core/features/game/catalogue';
import type { GameTables } from '@/core/features/game/records';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import { type Exports, inWords, yesOrNo } from './line';

export const gameLines: Exports<keyof GameTables> = {
  achievements({ code, earnedOn }, ledger) {
    const badge = BADGES.find((known) => known.code === code);
    const date = badge ? heldSince(badge, ledger, earnedOn) : earnedOn;
    return date ? { record: 'Badge', date, name: badge?.name ?? code } : null;
  },

  checkIns: ({ date, answer }) => ({
    record: 'Check-in',
    date,
    name: answer === 'nothing' ? 'Spent nothing' : 'That’s everything',
  }),

  challenges: ({ kind, startsOn, endsOn, target, category }) => ({
    record: 'Challenge',
    date: startsOn,
    name: inWords(kind),
    cents: kind === 'keep' || kind === 'category' ? target : undefined,
    category: category ? CATEGORY_NAMES[category] : undefined,
    details: { Days: kind === 'no_spend' ? target : null, Until: endsOn },
  }),

  playedCelebrations: { leftOut: 'Marks that an animation has played, with nothing to read.' },

  gameSettings: (setting) => ({
    record: 'Settings',
    name: 'Celebrations and reminders',
    details: {
      Celebrations: inWords(setting.celebrations),
      Haptics: yesOrNo(setting.haptics),
      Flame: inWords(setting.flameStyle),
      Accent: inWords(setting.accent),
      'Payday reminder': yesOrNo(setting.paydayReminder),
      'Streak reminder': yesOrNo(setting.deadlineReminder),
      'Bill reminder': yesOrNo(setting.billReminder),
      'Check-in reminder': yesOrNo(setting.checkInReminder),
    },
  }),
};
