import type { Day } from '@/core/basics/time/day';
import { dueClaims } from '@/core/features/game/badges';
import {
  type Celebration,
  celebrationsAfter,
  type Progress,
  progressOf,
  unmarkedLevels,
} from '@/core/features/game/celebrations';
import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import type { EngineState } from '@/src/sync/engineTypes';

interface RefereeOptions {
  run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void>;
  celebrate(celebration: Celebration): void;
}

export type Referee = (state: Pick<EngineState, 'ledger' | 'lastRun' | 'ready'>, today: Day) => void;

/**
 * Looks at each change to the budget. It writes down badges whatever earned them, but celebrates only what was just
 * done on this device, so nothing that arrives by sync is replayed.
 */
export function createReferee({ run, celebrate }: RefereeOptions): Referee {
  let last: { progress: Progress; commandId: string | undefined } | undefined;
  // A claim that the server drops is not sent again.
  const claimed = new Set<string>();
  // When the device cannot store one of these, the next start sends it again.
  const record: RefereeOptions['run'] = (name, args) => run(name, args).catch(() => undefined);

  return ({ ledger, lastRun, ready }, today) => {
    if (!ready) return;
    const before = last;
    last = { progress: progressOf(ledger, today), commandId: lastRun?.id };

    const claims = dueClaims(ledger, today).filter((claim) => !claimed.has(JSON.stringify(claim)));
    for (const claim of claims) claimed.add(JSON.stringify(claim));

    const played =
      before && lastRun && lastRun.id !== before.commandId
        ? celebrationsAfter(lastRun, ledger, before.progress)
        : undefined;
    played?.celebrations.forEach(celebrate);
    // A level that the account already has when the app opens is old news.
    const [key, ...also] = before ? (played?.keys ?? []) : unmarkedLevels(ledger, last.progress.level);

    if (claims.length > 0) void record('badges.claim', { claims });
    if (key) void record('celebration.markPlayed', { key, also });
  };
}
