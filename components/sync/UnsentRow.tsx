import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import type { Command } from '@/core/basics/sync/protocol';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { commandTitle, enteredInput } from '@/core/whole/commands/enteredInput';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function UnsentRow({ command }: { command: Command }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const entered = enteredInput(command);
  const text = entered.find(({ kind, value }) => kind === 'text' && value)?.value;
  const cents = entered.find((input) => input.kind === 'money')?.value;
  return (
    <ListRow
      icon="time-outline"
      title={commandTitle(command)}
      caption={[friendlyDate(command.day, today), text].filter(Boolean).join(' · ')}
      value={cents === undefined ? undefined : money(cents)}
    />
  );
}
