import type { Bill } from '@/core/features/bills/records';
import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import { remembered } from '@/core/basics/remembered';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day, FIRST_DAY, LAST_DAY } from '@/core/basics/time/day';
import { type Candidate, candidatesIn } from './candidates';
import { type Link, pairUp, rivalsAmong, spareRights } from './pairUp';
import type { BankRow } from './records';
import { bestFirst, RANKS } from './sameMoney';
import { type Entry, paymentBy } from './sides';
import { type Surroundings, surroundingsIn, type Typed } from './surroundings';

/** Pairs further than this from what is new are settled, which keeps the cost the same however long the history. */
const REACH_DAYS = 14;
const BEFORE_ALL = -1;
const AFTER_ALL = RANKS.roughly + 1;

export interface Arrivals {
  entries?: readonly Entry[];
  rows?: readonly BankRow[];
  /** Lines that are not stored. */
  unsaved?: readonly BankRow[];
  bills?: readonly Bill[];
}

export interface MatchPlan {
  /** Joined lines that lose their entry to a better match, or trade it. */
  parts: BankRow[];
  joins: Candidate[];
  /** What is left to ask, best first. */
  asks: Candidate[];
}

/** Where a pair stands among those that need no question. */
function rankOf({ row, verdict, rank, isTypedLater }: Candidate): number | undefined {
  if (row.outcome !== 'history') return verdict === 'same' ? rank : undefined;
  // An entry's own charge may be from before the link. Nothing is written for that pair, but it joins no other.
  if (verdict === 'same') return isTypedLater ? rank + 0.5 : BEFORE_ALL;
  return rank === RANKS.common && !isTypedLater ? AFTER_ALL : undefined;
}

const isMade = ({ entry, row }: Candidate): boolean => row.outcome === 'joined' && row.entryId === entry.id;

/** The days in which pairs can be rearranged. */
function reachOf(arrived: readonly { date: Day }[]): { from: Day; to: Day } {
  let [first, last] = [LAST_DAY, FIRST_DAY];
  for (const { date } of arrived) {
    if (date < first) first = date;
    if (date > last) last = date;
  }
  return { from: addDays(first, -REACH_DAYS), to: addDays(last, REACH_DAYS) };
}

/** Every pair that what has arrived could make, and those that it could push aside. */
function candidatesAround(
  source: RowSource,
  { entries = [], rows = [], unsaved = [], bills = [] }: Arrivals,
  around: Surroundings,
): Candidate[] {
  const toVisit: (Typed | BankRow)[] = [...entries.flatMap((entry) => around.typedOf(entry) ?? []), ...rows];
  const candidates = candidatesIn(source, around, bills);
  const ofRow = remembered(candidates.ofRow);
  let reach: ReturnType<typeof reachOf> | undefined;

  /** Not joined to an entry that the user confirmed or edited, or that pays a bill. */
  function isAvailable(row: BankRow | undefined): boolean {
    if (row?.outcome !== 'joined') return true;
    reach ??= reachOf([...entries, ...rows, ...unsaved]);
    if (row.date < reach.from || row.date > reach.to) return false;
    const own = ofRow(row).find(isMade);
    return own?.verdict === 'same' && !paymentBy(source, own.entry);
  }

  function take(candidate: Candidate): boolean {
    if (!isAvailable(candidate.row) || !isAvailable(candidate.typed.joined)) return false;
    toVisit.push(candidate.typed);
    return true;
  }
  const ofUnsaved: Candidate[] = [];
  const keep = (candidate: Candidate): unknown => take(candidate) && ofUnsaved.push(candidate);
  unsaved.forEach((row) => candidates.ofRow(row).forEach(keep));

  // A stored line's pair is met from both of its sides.
  const ofStored = new Map<string, Candidate>();
  const seen = new Set<Id>();
  for (const next of toVisit) {
    const { id } = 'outcome' in next ? next : next.entry;
    if (seen.has(id)) continue;
    seen.add(id);
    for (const candidate of 'outcome' in next ? ofRow(next) : candidates.ofEntry(next)) {
      if (!take(candidate)) continue;
      const { entry, row } = candidate;
      ofStored.set(entry.id + row.id, candidate);
      if (rankOf(candidate) !== undefined || row.outcome === 'joined') toVisit.push(row);
    }
  }
  return [...ofUnsaved, ...ofStored.values()];
}

/** Works out who joins whom around what has arrived, so that the order of arrival makes no difference. */
export function planMatches(
  source: RowSource,
  arrivals: Arrivals,
  around = surroundingsIn(source),
): MatchPlan {
  const found = candidatesAround(source, arrivals, around);
  const links: (Link & { candidate: Candidate })[] = [];
  for (const candidate of found) {
    const { entry, row, isTypedLater } = candidate;
    const rank = rankOf(candidate);
    if (rank === undefined) continue;
    // A charge posts on the day of its purchase or after it.
    const daysApart = candidate.daysApart + (isTypedLater ? 0.25 : 0);
    const made = isMade(candidate) ? (isTypedLater ? 'loose' : 'firm') : undefined;
    const isFixed = row.outcome === 'history';
    links.push({ left: entry.id, right: row.id, rank, daysApart, made, isFixed, candidate });
  }
  const rivals = rivalsAmong(links);
  const winners = new Set(pairUp([...rivals]));
  const stands = (link: (typeof links)[number]): boolean => !rivals.has(link) || winners.has(link);
  const pairs = links.filter(stands);
  const parts = links.filter((link) => link.made && !stands(link));
  const paired = new Set<Id>();
  for (const { left, right } of pairs) paired.add(left).add(right);
  const spare = spareRights([...rivals], [...winners]);
  const byIds = (a: Candidate, b: Candidate): number =>
    compareText(a.row.id, b.row.id) || compareText(a.entry.id, b.entry.id);

  return {
    parts: parts.map(({ candidate }) => candidate.row),
    joins: pairs
      .filter(({ made, isFixed }) => !made && !isFixed)
      .map(({ candidate }) => candidate)
      .sort(byIds),
    // A joined line is worth asking about too, when its entry has another to fall back on.
    asks: found
      .filter(({ entry, row }) => !paired.has(entry.id) && row.outcome !== 'history')
      .filter(({ row }) => !paired.has(row.id) || spare.has(row.id))
      .sort((a, b) => bestFirst(a, b) || byIds(a, b)),
  };
}
