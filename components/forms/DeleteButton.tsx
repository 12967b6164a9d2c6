import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import type { CommandName } from '@/core/whole/commands/registry';
import type { Id } from '@/core/basics/ids';
import { act } from './act';
import { type Form, useForm } from './useForm';

type Restorable<Name = CommandName> = Name extends `${infer Kind}.restore` ? Kind : never;

const NOUNS: Record<Restorable, string> = {
  bill: 'bill',
  expense: 'expense',
  goal: 'goal',
  goalContribution: 'entry',
  income: 'income',
  person: 'person',
  repayment: 'repayment',
  roth: 'contribution',
  tabItem: 'item',
  transfer: 'move',
};

export interface DeleteButtonProps {
  kind: Restorable;
  id: Id;
  /** The form around it, which then does not ask about unsaved edits. */
  form?: Pick<Form<object>, 'submit'>;
  /** What the toast says went. */
  what?: string;
  leave?: () => void;
  /** For a delete that takes more with it than the screen shows. */
  askFirst?: Parameters<typeof confirm>[0];
}

/** Deletes at once, and offers Undo. */
export function DeleteButton({
  kind,
  id,
  form,
  what,
  leave = goBack,
  askFirst,
}: DeleteButtonProps): ReactElement {
  const ownForm = useForm({});
  const remove = (form ?? ownForm).submit(async () => {
    // First, so that the screen does not slide away saying that its subject is gone.
    leave();
    if (await act(`${kind}.delete`, { id }))
      showToast(`Deleted ${what ?? `that ${NOUNS[kind]}`}.`, () => act(`${kind}.restore`, { id }));
  });
  async function askAndRemove(): Promise<void> {
    if (!askFirst || (await confirm(askFirst))) await remove();
  }
  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={`Delete ${NOUNS[kind]}`}
      onPress={() => void askAndRemove()}
    />
  );
}
