import type { ReactElement } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { run, syncNow } from '@/src/store/budget';
import { useProfile } from '@/src/store/profile';

/** Asked on linking, of someone who gave none at set-up. */
export function OwnName({
  reader,
  ...field
}: Omit<FieldProps<string>, 'label'> & { reader: string }): ReactElement | null {
  if (useProfile()?.displayName) return null;
  return (
    <TextField
      label="Your first name"
      hint={`So that your ${reader} can tell who you are.`}
      autoCapitalize="words"
      autoComplete="given-name"
      {...field}
    />
  );
}

/** The server must know this account's role and name before it links. */
export async function sendOwnName(displayName: string): Promise<void> {
  if (displayName.trim()) await run('profile.edit', { displayName });
  await syncNow();
}
