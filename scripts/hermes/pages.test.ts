import { expect, test } from 'vitest';
import { pack } from '@/core/basics/ledger/blocks';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { writePage } from '@/src/sync/page';
import { hasHermes, runOnHermes } from './engine.mjs';

const HEADER = { format: ROW_FORMAT, spanId: 'span', pageCount: 1, since: 0, cursor: 1 };
const ROWS = Array.from({ length: 300 }, (_, index) => ({
  id: `expense ${index}`,
  date: `2027-01-0${1 + (index % 3)}`,
  merchant: ['Café Olé', '🌮\n"Tacos"', ''][index % 3],
  bucket: 'spend',
  amountCents: index,
}));

test.runIf(hasHermes)(
  'a stored page gives the same rows and sums on Hermes, and a damaged one none',
  async () => {
    const blocks = pack(ROWS.map((row) => ({ table: 'transactions', row, deleted: false })));
    const [printed] = await runOnHermes(`
    import { createRowStore } from './core/basics/ledger/rowStore';
    import { spentByDay } from './core/features/spending/spent';
    import { readPage, writePage } from './src/sync/page';
    var stored = ${JSON.stringify(writePage({ ...HEADER, blocks }))};
    var ledger = createRowStore(readPage(writePage(readPage(stored))).blocks).ledger;
    print(encodeURIComponent(JSON.stringify({
      spentCents: spentByDay(ledger).spend.between('2027-01-01', '2027-01-01'),
      rows: ledger.where('transactions', 'date', '2027-01-02'),
      opensDamaged: !!readPage(stored.replace(',298,', ',289,')),
    })));`);
    expect(JSON.parse(decodeURIComponent(printed))).toEqual({
      spentCents: 14_850,
      rows: ROWS.filter(({ date }) => date === '2027-01-02'),
      opensDamaged: false,
    });
  },
);
