import { type ReactElement, useState } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetProps } from '@/components/ui/SheetPanel';
import { askToLeave } from './askToLeave';
import type { Form } from './useForm';

interface FormSheetProps extends Omit<SheetProps, 'dirty'> {
  form: Pick<Form<object>, 'dirty' | 'isSubmitted'>;
}

/** A sheet that asks before Close drops what was typed. */
export function FormSheet({ form, onClose, ...sheet }: FormSheetProps): ReactElement | null {
  const [asking, setAsking] = useState(false);

  async function close(): Promise<void> {
    if (!form.dirty || form.isSubmitted()) return onClose();
    setAsking(true);
    if (await askToLeave()) onClose();
    else setAsking(false);
  }

  // iOS shows one modal at a time, so the sheet steps aside for the question.
  return asking ? null : <Sheet {...sheet} dirty={form.dirty} onClose={() => void close()} />;
}
