import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import type { Id } from '@/core/ids';

const NOUNS = { expense: 'expense', income: 'income', transfer: 'move' };

/** Deletes at once, and offers Undo. */
export function DeleteEntry({
  kind,
  id,
  onDeleted,
}: {
  kind: keyof typeof NOUNS;
  id: Id;
  onDeleted: () => unknown;
}): ReactElement {
  const remove = async (): Promise<void> => {
    if (!(await act(`${kind}.delete`, { id }))) return;
    showToast(`Deleted that ${NOUNS[kind]}.`, () => act(`${kind}.restore`, { id }));
    onDeleted();
  };
  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={`Delete ${NOUNS[kind]}`}
      onPress={() => void remove()}
    />
  );
}
