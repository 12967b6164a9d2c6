import type { ReactElement } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import type { Form } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { goBack } from '@/components/ui/Screen';
import type { Id } from '@/core/basics/ids';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { removeShares } from './removeShares';

/** Asks what becomes of the shares, when the expense has any. */
export function DeleteExpenseButton({
  id,
  form,
}: {
  id: Id;
  form: Pick<Form<object>, 'submit'>;
}): ReactElement {
  const shares = sharesOfCharge(useLedger(), id);
  const money = useMoney();
  if (shares.length === 0) return <DeleteButton kind="expense" id={id} form={form} />;

  async function remove(): Promise<void> {
    const who = shares
      .map(({ person, item }) => `${money(item.amountCents)} on ${person.name}’s tab`)
      .join(', ');
    const withShares = await confirm({
      title: 'Take it off their tabs too?',
      body: `This expense put ${who}.`,
      yes: 'Delete it there too',
      no: 'Leave their tabs as they are',
    });
    await form.submit(() => {
      goBack();
      return removeShares(withShares ? shares : [], 'Deleted that expense.', id);
    })();
  }
  return <Button kind="danger" icon="trash-outline" label="Delete expense" onPress={() => void remove()} />;
}
