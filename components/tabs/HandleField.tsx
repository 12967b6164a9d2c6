import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { HANDLE_SIGNS } from '@/core/features/tabs/handles';
import type { LinkedApp } from '@/core/features/tabs/records';

export function HandleField({ app, onChange, ...field }: TextFieldProps & { app: LinkedApp }): ReactElement {
  return (
    <TextField
      prefix={HANDLE_SIGNS[app]}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      // The field shows the sign already.
      onChange={(typed) => onChange(typed.replace(/^\s*[@$]+/, ''))}
      {...field}
    />
  );
}
