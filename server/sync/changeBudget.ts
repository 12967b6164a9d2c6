import type { CommandContext, Occasion } from '@/core/basics/commands/command';
import { applyRules } from '@/core/whole/commands/applyRules';
import type { DatabaseTransaction } from '../db/database';
import { lockUser } from './lockUser';
import { withLookUps } from './lookUps';
import { writeChanges } from './writeChanges';

/**
 * A change that only the server may make, such as a bank import. Devices get it at their next sync.
 * `rules` must be pure, as it runs more than once.
 */
export async function changeBudget<Result>(
  tx: DatabaseTransaction,
  occasion: Occasion,
  rules: (context: CommandContext) => Result,
): Promise<Result> {
  const user = await lockUser(tx, occasion.userId);
  const { changes, result } = await withLookUps(tx, user.userId, (rows) => applyRules(rows, occasion, rules));
  await writeChanges(tx, user, { changes, outcomes: [], accepted: [], now: occasion.at });
  return result;
}
