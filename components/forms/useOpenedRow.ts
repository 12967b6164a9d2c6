import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { TableName, Tables } from '@/core/basics/ledger/tables';
import { useLedger } from '@/src/store/budget';

/** The row named by the route's `id`, as it was when the screen opened. A sync never changes a form under the user. */
export function useOpenedRow<Table extends TableName>(table: Table): Tables[Table] | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useLedger().get(table, id);
  const [opened] = useState(row);
  return opened ?? row;
}
