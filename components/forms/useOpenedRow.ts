import { useState } from 'react';
import type { TableName, Tables } from '@/core/basics/ledger/tables';
import { useLedger } from '@/src/store/budget';

/** A row as it was when the screen opened. A sync never changes a form under the user. */
export function useOpenedRow<Table extends TableName>(table: Table, id = ''): Tables[Table] | undefined {
  const row = useLedger().get(table, id);
  const [opened] = useState(row);
  return opened ?? row;
}
