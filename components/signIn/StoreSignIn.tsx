import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Field';
import { type Provider, PROVIDERS, type SignInOptions } from '@/core/features/auth/storeSignIn';
import { signInWithStore } from '@/src/account/signInWithStore';
import { useServerQuery } from '@/src/api/useServerQuery';
import { apple } from '@/src/platform/storeSignIn/apple';
import { googleSignIn } from '@/src/platform/storeSignIn/google';
import type { AskForToken } from '@/src/platform/storeSignIn/types';
import { useColors, useScheme } from '@/src/theme/theme';

interface StoreSignInProps {
  providers?: readonly Provider[];
  onAsk?: typeof signInWithStore;
}

/** A button for each provider that this platform has and the server is set up for. */
export function StoreSignIn({
  providers = PROVIDERS,
  onAsk = signInWithStore,
}: StoreSignInProps): ReactElement | null {
  const options = useServerQuery<SignInOptions>('/auth/providers').data;
  const isDark = useScheme() === 'dark';
  const colors = useColors();
  const form = useForm({});
  if (!options) return null;

  const appleSheet = options.apple && providers.includes('apple') ? apple : null;
  const askGoogle = providers.includes('google') && googleSignIn(options.google);
  const start = (provider: Provider, ask: AskForToken): void =>
    void form.submit(() => onAsk(provider, ask))();

  return (
    <>
      {appleSheet && <appleSheet.Button onDarkPage={isDark} onPress={() => start('apple', appleSheet.ask)} />}
      {askGoogle && (
        <Button
          kind="secondary"
          icon="logo-google"
          label="Continue with Google"
          onPress={() => start('google', askGoogle)}
        />
      )}
      {form.busy && <ActivityIndicator color={colors.accent} aria-label="Signing in" />}
      <Problem>{form.problem}</Problem>
    </>
  );
}
