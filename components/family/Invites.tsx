import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Submit } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { type Family, INVITE_HOURS, inviteMessage, MAX_PARENTS } from '@/core/features/family/api';
import { dayOf } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { api } from '@/src/api/client';
import { shareText } from '@/src/platform/share';
import { useToday } from '@/src/store/today';
import { endLink, refreshFamily } from './endLink';
import { OwnName, sendOwnName } from './OwnName';

export function Invites({ invites, parents }: Family): ReactElement {
  const form = useForm({ displayName: '' });
  const makeCode = form.submit(async ({ displayName }) => {
    await sendOwnName(displayName);
    await api.post('/api/family/invites');
    await refreshFamily();
  });
  const hasRoom = parents.length < MAX_PARENTS;
  return (
    <Section title={hasRoom ? 'Invite a parent' : 'What you share'}>
      {invites.map((invite) => (
        <InviteCard key={invite.linkId} {...invite} />
      ))}
      <ListCard>
        <ListRow
          icon="eye-outline"
          title="They can see"
          caption="How much you’ve split into each bucket in total, your percentages, your goals and your streak. They can work out your pay from those totals."
        />
        <ListRow
          icon="eye-off-outline"
          title="They never see"
          caption="What you buy, what’s left to spend, your tabs, or anything from your bank."
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="They can also"
          caption="Send you notes and change your split. You can change it back, or unlink, any time."
        />
      </ListCard>
      {hasRoom && <OwnName reader="parent" {...form.field('displayName')} />}
      {hasRoom && (
        <Submit
          form={form}
          submitLabel={invites.length > 0 ? 'Make another code' : 'Make an invite code'}
          kind={invites.length > 0 ? 'secondary' : 'primary'}
          onSubmit={makeCode}
        />
      )}
      <Footnote>{`A code works once, for ${INVITE_HOURS} hours. You can link up to ${MAX_PARENTS} parents, for free.`}</Footnote>
    </Section>
  );
}

function InviteCard({ linkId, code, expiresAt }: Family['invites'][number]): ReactElement {
  const today = useToday();
  const ends = new Date(expiresAt);
  const time = ends.toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });
  const copy = async (): Promise<void> =>
    showToast((await setStringAsync(code)) ? 'Code copied.' : 'Couldn’t copy. Select the code instead.');
  const share = async (): Promise<void> => {
    if ((await shareText(inviteMessage(code))) === 'copied')
      showToast('Invite copied. Paste it into a message.');
  };
  return (
    <Card tinted>
      <Column center gap="xs">
        <Text
          testID="invite-code"
          variant="title"
          selectable
          maxFontSizeMultiplier={1.2}
          aria-label={[...code].join(' ')}
          role="img"
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="caption" tone="muted" center>
          Works until {weekdayDate(dayOf(ends), today)} at {time}
        </Text>
      </Column>
      <Row wrap gap="sm" style={styles.actions}>
        <Button
          small
          icon="share-outline"
          text="Share"
          label={`Share code ${code}`}
          onPress={() => void share()}
        />
        <Button
          small
          kind="secondary"
          icon="copy-outline"
          text="Copy"
          label={`Copy code ${code}`}
          onPress={() => void copy()}
        />
        <Button
          small
          kind="quiet"
          text="Cancel"
          label={`Cancel code ${code}`}
          onPress={() => void endLink(linkId).then(refreshFamily)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 }, actions: { justifyContent: 'center' } });
