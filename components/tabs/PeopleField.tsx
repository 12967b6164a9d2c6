import { type ReactElement, useState } from 'react';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { peopleByName } from '@/core/features/tabs/tabs';
import { useLedger } from '@/src/store/budget';
import { type ShareDraft, withNewName } from './shareDraft';

/** Pick any number of people, and add new ones without leaving the form. */
export function PeopleField({ value, onChange, ...frame }: FieldProps<ShareDraft>): ReactElement {
  const ledger = useLedger();
  const people = peopleByName(ledger);
  const { personIds, newName } = value;
  const [adding, setAdding] = useState(people.length === 0 || newName !== '');
  const newcomer = useForm({});

  const add = newcomer.submit(async () => {
    onChange(await withNewName(value));
    setAdding(false);
  });

  return (
    <Field {...frame}>
      {people.length > 0 && (
        <Row wrap gap="sm">
          {people.map(({ id, name }) => {
            const chosen = personIds.includes(id);
            const toggled = chosen ? personIds.filter((other) => other !== id) : [...personIds, id];
            return (
              <Chip
                key={id}
                label={name}
                role="checkbox"
                aria-checked={chosen}
                chosen={chosen}
                icon={chosen ? 'checkmark' : undefined}
                onPress={() => onChange({ ...value, personIds: toggled })}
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
          enterKeyHint="done"
          onSubmitEditing={add}
          suffix={<Button small kind="quiet" label="Add" onPress={add} />}
          value={newName}
          error={newcomer.problem}
          onChange={(typed) => {
            newcomer.set({});
            onChange({ ...value, newName: typed });
          }}
        />
      )}
    </Field>
  );
}
