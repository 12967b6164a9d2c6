import { type Id, nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Command } from '@/core/basics/sync/protocol';
import type { Day } from '@/core/basics/time/day';
import { achievementOf, heldBadges } from './badges';
import type { BadgeCode } from './catalogue';
import { type Level, levelOf } from './levels';
import { type Moment, momentsAfter } from './moments';

export interface Rewards {
  badges: BadgeCode[];
  /** The level reached, when this moment reached one. */
  level: Level | null;
}

export type Celebration = Moment & Rewards;
export type FullCelebration = Exclude<Celebration, { kind: 'note' }>;
export type CelebrationOf<Kind extends Celebration['kind']> = Extract<Celebration, { kind: Kind }>;

export const playedId = (key: string): Id => nameId('celebration', key);

export const hasPlayed = (ledger: Ledger, key: string): boolean =>
  ledger.get('playedCelebrations', playedId(key)) !== undefined;

export function incomeCelebration(incomeId: Id): Celebration {
  return { kind: 'income', key: `income/${incomeId}`, incomeId, badges: [], level: null };
}

/** What the user holds, to compare with what they hold after their next change. */
export interface Progress {
  badges: BadgeCode[];
  level: Level;
}

export const progressOf = (ledger: Ledger, today: Day): Progress => ({
  badges: heldBadges(ledger, today),
  level: levelOf(ledger, today),
});

/** The marks that a level still lacks, its own and those of the levels just below it. */
export function unmarkedLevels(ledger: Ledger, { number }: Level): string[] {
  if (number === 1 || hasPlayed(ledger, `level/${number}`)) return [];
  return Array.from({ length: Math.min(number - 1, 20) }, (_, below) => `level/${number - below}`);
}

/** Putting an entry right is no feat, so what it earns comes quietly. */
const isCorrection = ({ name, args }: Command): boolean =>
  /\.(edit|delete|restore)$/.test(name) || (args as { moved?: boolean }).moved === false;

export interface Played {
  celebrations: Celebration[];
  /** To mark as played, so that none of it plays again on any device. */
  keys: string[];
}

/** What to play for a command that has just run on this device. */
export function celebrationsAfter(command: Command, ledger: Ledger, before: Progress): Played {
  const keysOf = ({ key, alias }: Moment): string[] => (alias ? [key, alias] : [key]);
  const moments = momentsAfter(command, ledger).filter(
    (moment) => !keysOf(moment).some((key) => hasPlayed(ledger, key)),
  );
  const after = isCorrection(command) && moments.length === 0 ? before : progressOf(ledger, command.day);
  const badges = after.badges.filter(
    (code) =>
      !before.badges.includes(code) &&
      achievementOf(ledger, code)?.provenAt !== null &&
      !hasPlayed(ledger, `badge/${code}`),
  );
  const levelKeys = after.level.number > before.level.number ? unmarkedLevels(ledger, after.level) : [];
  const level = levelKeys[0] ? after.level : null;
  const keys = [...moments.flatMap(keysOf), ...badges.map((code) => `badge/${code}`), ...levelKeys];

  const [first = { kind: level ? 'level' : 'note', key: keys.join() }, ...others] = moments;
  const celebrations = [
    { ...first, badges, level },
    ...others.map((moment) => ({ ...moment, badges: [], level: null })),
  ];
  return { celebrations: keys.length > 0 ? celebrations : [], keys };
}
