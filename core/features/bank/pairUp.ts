import { groupBy } from '@/core/basics/groupBy';
import { compareText } from '@/core/basics/text/compareText';

/** A pair that could be made. `left` and `right` name things of two kinds. */
export interface Link {
  left: string;
  right: string;
  rank: number;
  daysApart: number;
  /** Made already. A `firm` one yields only to a better rank, and a `loose` one to a nearer day too. */
  made?: 'firm' | 'loose';
  /** Stands by its rank alone, and is never shifted to make room. */
  isFixed?: boolean;
}

const inOrder = (a: Link, b: Link): number =>
  a.rank - b.rank ||
  Number(b.made === 'firm') - Number(a.made === 'firm') ||
  a.daysApart - b.daysApart ||
  Number(!!b.made) - Number(!!a.made) ||
  compareText(a.left, b.left) ||
  compareText(a.right, b.right);

/** A set of pairs, by either side. */
interface Pairs<Each> {
  ofLeft: Map<string, Each>;
  ofRight: Map<string, Each>;
}

function make<Each extends Link>({ ofLeft, ofRight }: Pairs<Each>, link: Each): void {
  ofLeft.set(link.left, link);
  ofRight.set(link.right, link);
}

/** A week of equal fares that each post a day late leaves one over at each end, until every pair shifts along. */
function makeRoom<Each extends Link>(pairs: Pairs<Each>, linksOf: Map<string, Each[]>): void {
  const reachedBy = new Map<string, Each>();
  function lastLinkFrom(start: string): Each | undefined {
    const queue = [start];
    for (const left of queue) {
      for (const link of linksOf.get(left) ?? []) {
        if (reachedBy.has(link.right)) continue;
        reachedBy.set(link.right, link);
        const taken = pairs.ofRight.get(link.right);
        if (!taken) return link;
        if (!taken.isFixed) queue.push(taken.left);
      }
    }
    return undefined;
  }
  for (const start of linksOf.keys()) {
    let link = pairs.ofLeft.has(start) ? undefined : lastLinkFrom(start);
    if (!link) continue;
    while (link) {
      const given: Each | undefined = pairs.ofLeft.get(link.left);
      make(pairs, link);
      link = given && reachedBy.get(given.right);
    }
    reachedBy.clear();
  }
}

/** Swaps partners while that brings two pairs nearer their own days. */
function uncross<Each extends Link>(pairs: Pairs<Each>, links: Each[], linksOf: Map<string, Each[]>): void {
  const strain = (a: Link, b: Link): number => a.daysApart ** 2 + b.daysApart ** 2;
  for (let hasSwapped = true; hasSwapped;) {
    hasSwapped = false;
    for (const link of links) {
      const [mine, theirs] = [pairs.ofLeft.get(link.left), pairs.ofRight.get(link.right)];
      if (!mine || !theirs || mine === theirs) continue;
      const crossed = linksOf.get(theirs.left)!.find(({ right }) => right === mine.right);
      if (!crossed || strain(link, crossed) >= strain(mine, theirs)) continue;
      make(pairs, link);
      make(pairs, crossed);
      hasSwapped = true;
    }
  }
}

/** The links that share a side with another. Any other is a pair as it stands. */
export function rivalsAmong<Each extends Link>(links: readonly Each[]): Set<Each> {
  const first: Pairs<Each> = { ofLeft: new Map(), ofRight: new Map() };
  const rivals = new Set<Each>();
  for (const link of links) {
    const onLeft = first.ofLeft.get(link.left);
    const onRight = first.ofRight.get(link.right);
    if (onLeft) rivals.add(onLeft).add(link);
    if (onRight) rivals.add(onRight).add(link);
    make(first, link);
  }
  return rivals;
}

/** Pairs one to one: the best rank first, then the nearest day, and as many as can be. The order given is of no account. */
export function pairUp<Each extends Link>(links: readonly Each[]): Each[] {
  const pairs: Pairs<Each> = { ofLeft: new Map(), ofRight: new Map() };
  const isFree = ({ left, right }: Link): boolean => !pairs.ofLeft.has(left) && !pairs.ofRight.has(right);
  const byLeft = (some: Each[]): Map<string, Each[]> => groupBy(some, ({ left }) => left);
  const sorted = [...links].sort(inOrder);
  for (const ofRank of groupBy(sorted, ({ rank }) => rank).values()) {
    const open = ofRank.filter(isFree);
    const linksOf = byLeft(open);
    for (const link of open) if (isFree(link)) make(pairs, link);
    makeRoom(pairs, linksOf);
    uncross(pairs, open, linksOf);
  }
  const shiftable = sorted.filter(({ isFixed }) => !isFixed);
  makeRoom(pairs, byLeft(shiftable));
  return [...pairs.ofLeft.values()];
}

/** The paired `right`s that could be given up with no `left` losing out. */
export function spareRights(links: readonly Link[], pairs: readonly Link[]): Set<string> {
  const rightOf = new Map(pairs.filter(({ isFixed }) => !isFixed).map(({ left, right }) => [left, right]));
  const linksTo = groupBy(
    links.filter(({ isFixed }) => !isFixed),
    ({ right }) => right,
  );
  const taken = new Set(pairs.map(({ right }) => right));
  const open = new Set([...linksTo.keys()].filter((right) => !taken.has(right)));
  // A set visits what is added to it on the way.
  for (const right of open)
    for (const { left } of linksTo.get(right) ?? []) open.add(rightOf.get(left) ?? right);
  return new Set([...open].filter((right) => taken.has(right)));
}
