import { fileAccount } from '@/core/features/bank/accounts';
import { accountFor } from '../accountFor';
import { importBatches } from '../importBatches';
import { lastImport, undoBatches } from '../lastImport';
import { prepare } from '../prepare';
import { previewImport } from '../previewImport';
import { readStatement } from '../readStatement';
import { bytesOf } from './layouts';

let imports = 0;

/** Does what the screen does with a file, keeping its choices. Answers how many lines the preview gave each fate. */
export function importFile(budget, text, part = 0) {
  const { ledger, today } = budget;
  const startedAt = new Date(Date.parse(today) + (imports += 1)).toISOString();
  const whole = readStatement(bytesOf(text));
  const reading = whole.parts[part] ?? whole;
  const prepared = prepare(ledger, reading, today);
  const account =
    accountFor(ledger, reading.account, prepared) ??
    fileAccount({ ...reading.account, id: budget.newId() }, { at: startedAt, today });
  const preview = previewImport(ledger, prepared, account, today);
  const choices = { importId: budget.newId(), startedAt, account, today };
  for (const args of importBatches(ledger, reading, prepared, choices)) budget.run('statement.import', args);
  return Object.fromEntries(
    Object.entries(preview).flatMap(([fate, { length }]) => (length ? [[fate, length]] : [])),
  );
}

export function undoImport(budget) {
  for (const args of undoBatches(budget.ledger, lastImport(budget.ledger)))
    budget.run('statement.undo', args);
}
