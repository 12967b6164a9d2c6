import { createContext, use, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { refuse } from '@/core/basics/commands/command';
import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { api } from '@/src/api/client';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { loadLater } from '@/src/platform/loadLater';
import { newId } from '@/src/platform/newId';
import { tabChannel } from '@/src/platform/tabChannel';
import { openEngine } from '@/src/sync/engine';
import type { Closing, Engine, EngineState } from '@/src/sync/engineTypes';
import { userPrefix } from '@/src/sync/keys';
import { refreshToday } from './today';

interface BudgetState extends EngineState {
  /** Why the last sync failed, until one succeeds. */
  syncProblem: string | null;
}

const closedState = (): BudgetState => ({
  ledger: ledgerOf([]),
  ready: false,
  progress: 0,
  unsent: [],
  refused: [],
  lastRun: null,
  trueDay: null,
  loss: null,
  syncProblem: null,
});

export const useBudget = create<BudgetState>(closedState);

/** Tells `useLedger` when to look again. */
export const LedgerChanges = createContext<(onChange: () => void) => () => void>(useBudget.subscribe);

/** The signed-in user's rows. Pass it to a figure in core; the component renders again when rows change. */
export const useLedger = (): Ledger =>
  useSyncExternalStore(use(LedgerChanges), () => useBudget.getState().ledger);

/** The signed-in user's engine. */
let current: Promise<Engine> | null = null;
let lastClosing: Promise<void> = Promise.resolve();

/** The engine keeps the token that it was opened with, so no outbox is ever sent under another account's. */
export async function openBudget(userId: Id, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const opening: Promise<Engine> = closeBudget().then(() =>
    openEngine({
      userId,
      storage: deviceStorage,
      send: async (request) => (await api.post('/sync', request, { headers })).data,
      loadParts: async () => (await loadLater()).engineParts,
      now: () => new Date(),
      newId,
      onChange: (state) => void (current === opening && useBudget.setState(state)),
      tabs: tabChannel(userPrefix(userId)),
    }),
  );
  current = opening;
  await opening;
}

export function closeBudget(how?: Closing): Promise<void> {
  if (current) {
    lastClosing = current.then((engine) => engine.close(how));
    current = null;
    useBudget.setState(closedState());
  }
  return lastClosing;
}

/** Saves a change on the device, then syncs in the background. Throws `Refused`. */
export async function run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void> {
  refreshToday();
  const engine = await (current ?? refuse(null, 'Sign in to keep going.'));
  await engine.run(name, args);
  void syncNow();
}

export async function discardRefused(commandId: Id): Promise<void> {
  await (await current)?.discardRefused(commandId);
}

export async function settleDates(choice: 'redate' | 'keep'): Promise<void> {
  await (await current)?.settleDates(choice);
  void syncNow();
}

export async function dismissLoss(): Promise<void> {
  await (await current)?.dismissLoss();
}

/** Answers whether a sync that began after this call succeeded. */
export async function syncNow(): Promise<boolean> {
  const syncing = current;
  if (!syncing) return false;
  const syncProblem = await (await syncing).sync().then(
    () => null,
    (error: Error) => error.message,
  );
  if (syncing === current && syncProblem !== useBudget.getState().syncProblem) {
    useBudget.setState({ syncProblem });
  }
  return syncProblem === null;
}
