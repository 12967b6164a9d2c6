import type { ReactElement } from 'react';
import { orToast } from '@/components/forms/act';
import { readAmount, useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Confirm';
import { DateField } from '@/components/ui/DateField';
import { Problem } from '@/components/ui/Field';
import { Actions } from '@/components/ui/Notice';
import { Heading } from '@/components/ui/Text';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { commandTitle, type Entered, enteredInput } from '@/core/whole/commands/enteredInput';
import type { CommandName } from '@/core/whole/commands/registry';
import { discardRefused, run } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import type { OutboxEntry } from '@/src/sync/outbox';

/** `targetCents` reads "Target", and `dueOn` "Due on". */
function labelOf(name: string): string {
  const words = name.replace(/Cents$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

const textOf = (input: Entered): string =>
  input.kind === 'money' ? formatForInput(input.value) : input.value;

/** A command that the server refused, with what the user typed ready to correct and send again. */
export function RefusedEntry({ entry: { command, refusal } }: { entry: OutboxEntry }): ReactElement {
  const today = useToday();
  const inputs = enteredInput(command);
  const form = useForm(Object.fromEntries(inputs.map((input) => [input.name, textOf(input)])), refusal);

  const retry = form.submit(async (values) => {
    const corrected = inputs.map(({ name, kind }) => [
      name,
      kind === 'money' ? readAmount(values[name]!, name, { allowZero: true }) : values[name],
    ]);
    await run(command.name as CommandName, { ...(command.args as object), ...Object.fromEntries(corrected) });
    await discardRefused(command.id);
  });

  const discard = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Discard this change?',
      body: 'It won’t be saved anywhere.',
      yes: 'Discard it',
      danger: true,
    });
    if (sure) await orToast(discardRefused(command.id));
  };

  return (
    <Card>
      <Heading variant="row">{commandTitle(command)}</Heading>
      {inputs.map(({ name, kind }) => {
        const field = { label: labelOf(name), ...form.field(name) };
        if (kind === 'day') return <DateField key={name} range="any" today={today} {...field} />;
        return kind === 'money' ? <MoneyField key={name} {...field} /> : <TextField key={name} {...field} />;
      })}
      <Problem>{form.problem}</Problem>
      <Actions>
        <Button small label="Try again" busy={form.busy} onPress={retry} />
        <Button small kind="secondary" label="Discard" onPress={() => void discard()} />
      </Actions>
    </Card>
  );
}
