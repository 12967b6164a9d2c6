import { create } from 'zustand';
import { refuse } from '@/core/commands/command';
import type { CommandArgs, CommandName } from '@/core/commands/registry';
import type { Id } from '@/core/ids';
import type { Ledger } from '@/core/ledger/ledger';
import { ledgerOf } from '@/core/ledger/rowStore';
import type { SyncResponse } from '@/core/sync/protocol';
import { api } from '@/src/api/client';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { newId } from '@/src/platform/newId';
import { type Engine, type EngineState, openEngine } from '@/src/sync/engine';
import { refreshToday } from './today';

interface BudgetState extends EngineState {
  /** Why the last sync failed, until one succeeds. */
  syncProblem: string | null;
}

const closedState = (): BudgetState => ({
  ledger: ledgerOf([]),
  ready: false,
  unsent: [],
  refused: [],
  syncProblem: null,
});

export const useBudget = create<BudgetState>(closedState);

/** The signed-in user's rows. Pass it to a figure in core; the component renders again when rows change. */
export const useLedger = (): Ledger => useBudget((state) => state.ledger);

let engine: Engine | null = null;
let waitingSync: Promise<boolean> | null = null;
let runningSync: Promise<unknown> = Promise.resolve();

export async function openBudget(userId: Id): Promise<void> {
  engine = await openEngine({
    userId,
    storage: deviceStorage,
    send: async (request) => (await api.post<SyncResponse>('/sync', request)).data,
    now: () => new Date(),
    newId,
    onChange: (state) => useBudget.setState(state),
  });
}

export async function closeBudget(): Promise<void> {
  const closing = engine?.close();
  engine = null;
  useBudget.setState(closedState());
  await closing;
}

/** Saves a change on the device, then syncs in the background. Throws `Refused`. */
export async function run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void> {
  refreshToday();
  await (engine ?? refuse(null, 'Sign in to keep going.')).run(name, args);
  void syncNow();
}

export async function discardRefused(commandId: Id): Promise<void> {
  await engine?.discardRefused(commandId);
}

/** Answers whether a sync that began after this call succeeded. Calls made meanwhile share it. */
export function syncNow(): Promise<boolean> {
  waitingSync ??= runningSync.then(() => {
    waitingSync = null;
    return (runningSync = syncOnce());
  });
  return waitingSync;
}

async function syncOnce(): Promise<boolean> {
  const syncing = engine;
  if (!syncing) return false;
  const syncProblem = await syncing.sync().then(
    () => null,
    (error: Error) => error.message,
  );
  if (syncing === engine) useBudget.setState({ syncProblem });
  return syncProblem === null;
}
