import { type ReactElement, useState } from 'react';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import type { Id } from '@/core/ids';
import { peopleByName, personNamed } from '@/core/tabs/tabs';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';

/** Pick any number of people, and add new ones without leaving the form. */
export function PeopleField({ value, onChange, ...frame }: FieldProps<Id[]>): ReactElement {
  const ledger = useLedger();
  const people = peopleByName(ledger);
  const [adding, setAdding] = useState(people.length === 0);
  const newcomer = useForm({ name: '' });

  const add = newcomer.submit(async ({ name }) => {
    const known = personNamed(ledger, name);
    const id = known?.id ?? newId();
    if (!known) await run('person.add', { id, name });
    if (!value.includes(id)) onChange([...value, id]);
    newcomer.set({ name: '' });
    setAdding(false);
  });

  return (
    <Field {...frame}>
      {people.length > 0 && (
        <Row wrap gap="sm">
          {people.map(({ id, name }) => {
            const chosen = value.includes(id);
            return (
              <Chip
                key={id}
                label={name}
                role="checkbox"
                aria-checked={chosen}
                chosen={chosen}
                icon={chosen ? 'checkmark' : undefined}
                onPress={() => onChange(chosen ? value.filter((other) => other !== id) : [...value, id])}
              />
            );
          })}
          {!adding && <Chip icon="add" label="Someone new" onPress={() => setAdding(true)} />}
        </Row>
      )}
      {adding && (
        <TextField
          hideLabel
          label="Their name"
          placeholder="Their name"
          icon="person-add-outline"
          autoCapitalize="words"
          autoFocus={people.length > 0}
          returnKeyType="done"
          onSubmitEditing={add}
          suffix={<Button small kind="quiet" label="Add" onPress={add} />}
          {...newcomer.field('name')}
        />
      )}
    </Field>
  );
}
