import { getTableColumns } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { syncedTables, tableNames } from './tables';

// A cached row never gains a field by itself. When a table's fields change, raise ROW_FORMAT, then update the file.
it('a table keeps its fields for as long as ROW_FORMAT stays the same', async () => {
  const lines = tableNames.map(
    (table) => `${table}: ${Object.keys(getTableColumns(syncedTables[table])).sort().join(' ')}\n`,
  );
  await expect(`ROW_FORMAT ${ROW_FORMAT}\n${lines.sort().join('')}`).toMatchFileSnapshot(
    'testing/rowFormat.txt',
  );
});
