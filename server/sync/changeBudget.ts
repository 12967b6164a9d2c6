import type { CommandContext, Occasion } from '@/core/basics/commands/command';
import { createDraft } from '@/core/basics/commands/draft';
import { commandContext } from '@/core/whole/commands/runCommand';
import type { DatabaseTransaction } from '../db/database';
import { withLookUps } from './lookUps';
import { lockUser, writeChanges } from './writeChanges';

/**
 * A change that only the server may make, such as a bank import. Devices get it at their next sync.
 * `rules` must be pure, as it runs more than once.
 */
export async function changeBudget<Result>(
  tx: DatabaseTransaction,
  occasion: Occasion,
  rules: (context: CommandContext) => Result,
): Promise<Result> {
  const version = await lockUser(tx, occasion.userId);
  const { draft, result } = await withLookUps(tx, occasion.userId, (rows) => {
    const draft = createDraft(rows);
    return { draft, result: rules(commandContext(draft, occasion)) };
  });
  const changes = [...draft.changes.values()];
  if (changes.length > 0) await writeChanges(tx, { userId: occasion.userId, version, changes });
  return result;
}
