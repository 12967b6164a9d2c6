import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { HANDLE_NAMES, parseHandle } from '@/core/features/tabs/handles';
import { nudgeFor, ownHandleFor } from '@/core/features/tabs/nudge';
import { PAYMENT_APP_NAMES } from '@/core/features/tabs/records';
import type { Tab } from '@/core/features/tabs/tabs';
import { shareText } from '@/src/platform/share';
import { run, useLedger } from '@/src/store/budget';
import { HandleField } from './HandleField';

export function NudgeSheet({ tab, onClose }: { tab: Tab; onClose: () => void }): ReactElement {
  const ledger = useLedger();
  const { name, paymentApp: app } = tab.person;
  const ownHandle = app === 'none' ? null : ownHandleFor(ledger, app);
  const [asking, setAsking] = useState(!ownHandle);
  const form = useForm({ handle: ownHandle ?? '' });
  const typedHandle = app === 'none' ? null : parseHandle(app, form.values.handle);
  const { message, requestLink } = nudgeFor(ledger, tab, typedHandle);

  const send = form.submit(async ({ handle }) => {
    if (app !== 'none' && form.dirty) await run('ownHandle.set', { app, handle });
    const outcome = await shareText(message);
    if (outcome === 'dismissed') return;
    onClose();
    if (outcome === 'copied') showToast(`Copied. Paste it in a message to ${name}.`);
  });

  return (
    <FormSheet title={`Nudge ${name}`} onClose={onClose} form={form}>
      <Card tinted>
        <Text selectable>{message}</Text>
      </Card>
      {app === 'none' ? (
        <Footnote>{`To add a payment link, edit ${name} and pick the app they pay with.`}</Footnote>
      ) : asking ? (
        <HandleField
          app={app}
          label={`Your ${HANDLE_NAMES[app]}`}
          hint="Adds a link that pays you. Leave it empty to send just the text."
          {...form.field('handle')}
        />
      ) : (
        <Button
          kind="quiet"
          small
          label={`Change your ${HANDLE_NAMES[app]}`}
          onPress={() => setAsking(true)}
        />
      )}
      <Submit form={form} submitLabel="Share nudge" onSubmit={send} />
      {requestLink && (
        <Button
          kind="secondary"
          icon="open-outline"
          label={`Request in ${PAYMENT_APP_NAMES[app]}`}
          onPress={() => void openURL(requestLink)}
        />
      )}
    </FormSheet>
  );
}
