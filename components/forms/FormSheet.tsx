import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetProps } from '@/components/ui/SheetPanel';
import { askToLeave } from './askToLeave';
import type { Form } from './useForm';

interface FormSheetProps extends Omit<SheetProps, 'dirty'> {
  form: Pick<Form<object>, 'dirty' | 'isSubmitted'>;
}

/** A sheet that asks before Close drops what was typed. */
export function FormSheet({ form, onClose, ...sheet }: FormSheetProps): ReactElement {
  async function close(): Promise<void> {
    if (!form.dirty || form.isSubmitted() || (await askToLeave())) onClose();
  }

  return <Sheet {...sheet} dirty={form.dirty} onClose={() => void close()} />;
}
