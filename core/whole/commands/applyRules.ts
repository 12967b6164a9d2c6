import { type CommandContext, type Occasion, refuse } from '@/core/basics/commands/command';
import { commandContext } from '@/core/basics/commands/commandContext';
import { createDraft } from '@/core/basics/commands/draft';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import { stated } from '@/core/basics/sync/limits';
import { keepStatedBalances } from '@/core/features/balanceCheck/keepStated';

/** Works out the changes that a command, or the server itself, makes to a user's rows. It stores nothing. */
export function applyRules<Result>(
  rows: RowSource,
  occasion: Occasion,
  rules: (context: CommandContext) => Result,
  mostChanges = Infinity,
): { result: Result; changes: Change[] } {
  const draft = createDraft(rows);
  function write(change: Change): void {
    draft.write(change);
    if (draft.changes.size <= mostChanges) return;
    refuse(null, `That changes too many records at once. The limit is ${stated(mostChanges)}.`);
  }
  const context = commandContext({ ...draft, write }, occasion);
  const result = rules(context);
  keepStatedBalances(context, rows, draft.changes.values());
  return { result, changes: [...draft.changes.values()] };
}
