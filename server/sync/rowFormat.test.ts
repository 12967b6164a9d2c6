import { getTableColumns } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { cachedRows, fixtureNames } from '../storedFormats/testing/readFixture';
import { syncedTables, tableNames } from './tables';

const columnsOf = (table) => Object.keys(getTableColumns(syncedTables[table])).sort();

// When a released table's fields change, raise ROW_FORMAT, then update the file.
it('a table keeps its fields for as long as ROW_FORMAT stays the same', async () => {
  const lines = tableNames.map((table) => `${table}: ${columnsOf(table).join(' ')}\n`);
  await expect(`ROW_FORMAT ${ROW_FORMAT}\n${lines.sort().join('')}`).toMatchFileSnapshot(
    'testing/rowFormat.txt',
  );
});

it.each(fixtureNames)('the rows that a device cached in %s gain every field added since', async (name) => {
  const lacking = (await cachedRows(name)).flatMap(({ table, row }) =>
    columnsOf(table)
      .filter((field) => !['userId', 'version', 'deleted'].includes(field) && row[field] === undefined)
      .map((field) => `${table}.${field}`),
  );
  const fields = [...new Set(lacking)];
  expect(fields, `Add ${fields.join(', ')} to core/whole/sync/addedFields.ts`).toEqual([]);
});
