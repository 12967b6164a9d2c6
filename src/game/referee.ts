import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import { achievementOf, dueClaims } from '@/core/features/game/badges';
import type { BadgeCode } from '@/core/features/game/catalogue';
import { type Celebration, celebrationAfter } from '@/core/features/game/celebrations';
import type { Day } from '@/core/basics/time/day';
import type { EngineState } from '@/src/sync/engine';

interface RefereeOptions {
  run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void>;
  celebrate(celebration: Celebration): void;
}

export type Referee = (state: EngineState, before: EngineState, today: Day) => void;

/**
 * Looks at each change to the budget. It claims badges whatever earned them, but celebrates only what was just
 * done on this device, so nothing that arrives by sync is replayed.
 */
export function createReferee({ run, celebrate }: RefereeOptions): Referee {
  // A claim that the server drops is not sent again while the rows still say the same.
  const claimed = new Set<BadgeCode>();
  // When the device cannot store one of these, the next start claims the badge again.
  const record: RefereeOptions['run'] = (name, args) => run(name, args).catch(() => undefined);

  return ({ ledger, lastRun, ready }, before, today) => {
    if (!ready) return;
    const due = dueClaims(ledger, today);
    for (const code of claimed) {
      if (!achievementOf(ledger, code) && !due.some((claim) => claim.code === code)) claimed.delete(code);
    }
    const claims = due.filter(({ code }) => !claimed.has(code)).map(({ code, about }) => ({ code, about }));
    const badges = claims.map(({ code }) => code);
    for (const code of badges) claimed.add(code);

    const justDone = lastRun === before.lastRun ? null : lastRun;
    const celebration = justDone && celebrationAfter(justDone, ledger, badges);
    if (claims.length > 0) void record('badges.claim', { claims });
    if (!celebration) return;
    celebrate(celebration);
    if (celebration.kind !== 'note') void record('celebration.markPlayed', { key: celebration.key });
  };
}
