import { createContext, use, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { refuse } from '@/core/basics/commands/command';
import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import type { Outline } from '@/core/basics/sync/protocol';
import { api } from '@/src/api/client';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { newId } from '@/src/platform/newId';
import { tabChannel } from '@/src/platform/tabChannel';
import type { Engine, EngineState } from '@/src/sync/engine';
import { userPrefix } from '@/src/sync/keys';
import { takeHeadStart } from './readAhead';
import { refreshToday } from './today';

interface BudgetState extends EngineState {
  /** Why the last sync failed, until one succeeds. */
  syncProblem: string | null;
}

const closedState = (): BudgetState => ({
  ledger: ledgerOf([]),
  ready: false,
  hasHistory: false,
  unsent: [],
  refused: [],
  lastRun: null,
  syncProblem: null,
});

export const useBudget = create<BudgetState>(closedState);

/** Tells `useLedger` when to look again. */
export const LedgerChanges = createContext<(onChange: () => void) => () => void>(useBudget.subscribe);

/** The signed-in user's rows. Pass it to a figure in core; the component renders again when rows change. */
export const useLedger = (): Ledger =>
  useSyncExternalStore(use(LedgerChanges), () => useBudget.getState().ledger);

/** Opens the signed-in user's engine on first use. */
let current: (() => Promise<Engine>) | null = null;
let lastClosing: Promise<void> = Promise.resolve();

/** The engine keeps the token that it was opened with, so no outbox is ever sent under another account's. */
export async function openBudget(userId: Id, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const reading = closeBudget().then(() => takeHeadStart(userId));
  const show = (state: Partial<EngineState>): void => void (current === engine && useBudget.setState(state));
  let opening: Promise<Engine> | undefined;
  const engine = (): Promise<Engine> =>
    (opening ??= Promise.all([import('@/src/sync/engine'), reading]).then(([{ openEngine }, headStart]) =>
      openEngine({
        userId,
        storage: deviceStorage,
        send: async (request) => (await api.post('/sync', request, { headers })).data,
        fetchOutline: async () => (await api.get<Outline>('/sync/outline', { headers })).data,
        now: () => new Date(),
        newId,
        onChange: show,
        tabs: tabChannel(userPrefix(userId)),
        headStart,
      }),
    ));
  current = engine;

  const headStart = await reading;
  if (headStart) show({ ledger: headStart.rows.ledger, ready: true, hasHistory: true });
  else await engine();
}

export function closeBudget(): Promise<void> {
  if (current) {
    lastClosing = current().then((engine) => engine.close());
    current = null;
    useBudget.setState(closedState());
  }
  return lastClosing;
}

/** Saves a change on the device, then syncs in the background. Throws `Refused`. */
export async function run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void> {
  refreshToday();
  const engine = await (current?.() ?? refuse(null, 'Sign in to keep going.'));
  await engine.run(name, args);
  void syncNow();
}

export async function discardRefused(commandId: Id): Promise<void> {
  await (await current?.())?.discardRefused(commandId);
}

/** Answers whether a sync that began after this call succeeded. */
export async function syncNow(): Promise<boolean> {
  const syncing = current;
  if (!syncing) return false;
  const syncProblem = await (await syncing()).sync().then(
    () => null,
    (error: Error) => error.message,
  );
  if (syncing === current && syncProblem !== useBudget.getState().syncProblem) {
    useBudget.setState({ syncProblem });
  }
  return syncProblem === null;
}
