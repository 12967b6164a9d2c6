import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Command } from '@/core/basics/sync/protocol';
import type { Day } from '@/core/basics/time/day';
import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import type { TabChannel } from '@/src/platform/tabChannel.types';
import type { Send } from './exchange';
import type { Loss } from './loss';
import type { OutboxEntry } from './outbox';
import type { Storage } from './storage';

export interface EngineState {
  /** A new object after every change, over the same rows. */
  ledger: Ledger;
  /** False until the device has had all of the user's rows. */
  ready: boolean;
  /** Until then, the share of them that has arrived. */
  progress: number;
  unsent: OutboxEntry[];
  refused: OutboxEntry[];
  /** What the user last did here, as against in another tab or on another device. */
  lastRun: Command | null;
  /** The server's day, while this device's date is known to be wrong. */
  trueDay: Day | null;
  loss: Loss | null;
}

export type TabNews = { saved: OutboxEntry } | { discarded: Id } | { reached: number };

export type LaterParts = typeof import('./laterParts');

export interface EngineOptions {
  userId: Id;
  storage: Storage;
  send: Send;
  loadParts(): Promise<LaterParts>;
  now(): Date;
  newId(): Id;
  onChange(state: EngineState): void;
  /** Reaches the other engines on the same storage. */
  tabs?: TabChannel<TabNews>;
}

export interface Closing {
  /** For a session that the server has lost, perhaps along with what was sent in it. */
  keepsSentLog: boolean;
}

export interface Engine {
  /** Resolves once the command is stored on the device, and throws `Refused` otherwise. */
  run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void>;
  /** Sends the outbox and pulls until nothing is left on either side. Calls made during a sync share the next. */
  sync(): Promise<void>;
  discardRefused(commandId: Id): Promise<void>;
  /** Lets the entries that wait because of a wrong clock go. */
  settleDates(choice: 'redate' | 'keep'): Promise<void>;
  dismissLoss(): Promise<void>;
  /** Stops all work and removes everything but the outbox, which stays for this user's next sign-in. */
  close(how?: Closing): Promise<void>;
}
