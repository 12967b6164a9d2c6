import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day, Instant } from '@/core/basics/time/day';

/**
 * `urgent`: the figure is wrong, or something is lost today. `today` and `soon` say when to act.
 * `whenever` can wait, and `done` asks for nothing: Home shows it, and no widget or reminder does.
 */
export const URGENCIES = ['urgent', 'today', 'soon', 'whenever', 'done'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface Entry {
  urgency: Urgency;
  /** Safe on a locked screen: it names no amount, shop or employer. */
  title: string;
  /** The screen where it gets done. */
  route: string;
  /** Tells apart entries of one kind. */
  id?: string;
  /** The last day to do it, if it has one. */
  dueOn?: Day;
}

/** What only the device in hand knows. */
export interface Device {
  now: Instant;
  refusedCount: number;
  /** Its date is wrong, or entries wait because it was. */
  hasClockTrouble: boolean;
  /** A restored backup lacks something that it held. */
  hasLoss: boolean;
  /** The plan alert that was put away here, or undefined until that is known. */
  dismissedAlert: string | undefined;
  mayOfferReminders: boolean;
  mayOfferWidgets: boolean;
}

/** One kind of thing to do. `Details` is what its card, widget or reminder needs besides the words. */
export type Source<Details = unknown> = (ledger: Ledger, today: Day, device: Device) => (Entry & Details)[];
