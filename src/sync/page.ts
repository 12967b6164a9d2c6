import { type Block, pack, unpack } from '@/core/basics/ledger/blocks';
import type { Change } from '@/core/basics/ledger/tables';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { compareText } from '@/core/basics/text/compareText';
import { upgradeRow } from '@/core/whole/sync/upgradeRow';
import { plainPageIn } from './plainPage';
import { seal, unseal } from './seal';

/** Far below Android's limit for one key. */
const ROWS_PER_PAGE = 400;

export interface PageHeader {
  format: number;
  spanId: string;
  pageCount: number;
  since: number;
  cursor: number;
}

/** What is stored under one key. */
export interface Page extends PageHeader {
  blocks: Block[];
}

/** A page's first line. Its blocks' columns follow, one to a line. */
interface Contents extends PageHeader {
  blocks: (Omit<Block, 'columns'> & { fields: string[] })[];
}

const dateOf = ({ row }: Change): string => ('date' in row ? row.date : '');

/** At least one page. By table and date, so that reading the last few days builds the rows of few blocks. */
export function blocksOfPages(changes: Change[]): Block[][] {
  const sorted = [...changes].sort(
    (a, b) => compareText(a.table, b.table) || compareText(dateOf(a), dateOf(b)),
  );
  return Array.from({ length: Math.max(1, Math.ceil(sorted.length / ROWS_PER_PAGE)) }, (_, index) =>
    pack(sorted.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE)),
  );
}

export function writePage({ blocks, ...header }: Page): string {
  const contents: Contents = {
    ...header,
    blocks: blocks.map(({ columns, ...block }) => ({ ...block, fields: Object.keys(columns) })),
  };
  return seal(
    [JSON.stringify(contents), ...blocks.flatMap(({ columns }) => Object.values(columns))].join('\n'),
  );
}

function pageIn(sealed: string): Page | undefined {
  const lines = unseal(sealed)?.split('\n');
  if (!lines) return undefined;
  const contents: Contents = JSON.parse(lines[0]!);
  if (contents.format > ROW_FORMAT) return undefined;
  let line = 0;
  const blocks = contents.blocks.map(({ table, deleted, size, fields }) => {
    const columns: Block['columns'] = {};
    fields.forEach((field) => (columns[field] = lines[(line += 1)]!));
    return { table, deleted, size, columns };
  });
  return { ...contents, blocks };
}

const upgraded = (header: PageHeader, changes: Change[]): Page => ({
  ...header,
  blocks: pack(changes.map(upgradeRow)),
});

/** With its rows upgraded. Undefined when it is damaged, or from a later release. */
export function readPage(stored: string): Page | undefined {
  const page = pageIn(stored);
  if (page) return page.format < ROW_FORMAT ? upgraded(page, unpack(page.blocks)) : page;
  const plain = plainPageIn(stored);
  // As the oldest format, so that the next sync stores its rows in blocks.
  return plain && upgraded({ ...plain.header, format: 1 }, plain.changes);
}
