import type { ReactElement } from 'react';
import { orToast } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { type Day, dayOf } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import type { Device } from '@/core/features/auth/account';
import { useAccount } from '@/src/account/useAccount';
import { api } from '@/src/api/client';
import { useToday } from '@/src/store/today';

const nameOf = ({ name }: Device): string => name ?? 'Another device';

function captionOf({ isThis, signedInAt, lastUsedAt }: Device, today: Day): string {
  const on = (instant: string): string => shortDate(dayOf(new Date(instant)), today);
  return `${isThis ? 'This device' : `Last used around ${on(lastUsedAt)}`}\nAdded ${on(signedInAt)}`;
}

export default function Devices(): ReactElement {
  const { data: account, error, refetch } = useAccount();
  const today = useToday();

  async function signOut(device?: Device): Promise<void> {
    const isSure = await confirm({
      title: device ? `Sign out ${device.name ?? 'that device'}?` : 'Sign out all other devices?',
      body: `Your budget leaves ${device ? 'it' : 'each one'} the next time it’s online. You can sign in there again.`,
      yes: device ? 'Sign it out' : 'Sign them out',
      danger: true,
    });
    if (isSure && (await orToast(api.delete(`/api/account/devices${device ? `/${device.id}` : ''}`))))
      await refetch();
  }

  if (error || !account) {
    return (
      <Screen title="Signed-in devices">
        {error ? <Unavailable message={error.message} onRetry={refetch} /> : <Loading />}
      </Screen>
    );
  }
  return (
    <Screen title="Signed-in devices" onRefresh={refetch}>
      <ListCard>
        {account.devices.map((device) => (
          <ListRow
            key={device.id}
            icon={device.name?.endsWith('browser') ? 'globe-outline' : 'phone-portrait-outline'}
            title={nameOf(device)}
            caption={captionOf(device, today)}
            action={
              !device.isThis && (
                <Button
                  small
                  kind="secondary"
                  label={`Sign out ${nameOf(device)}`}
                  text="Sign out"
                  onPress={() => void signOut(device)}
                />
              )
            }
          />
        ))}
      </ListCard>
      {account.devices.length > 1 ? (
        <Button
          kind="danger"
          icon="log-out-outline"
          label="Sign out all others"
          onPress={() => void signOut()}
        />
      ) : (
        <Footnote>
          You’re signed in only here. Other phones and browsers show up when you sign in on them.
        </Footnote>
      )}
    </Screen>
  );
}
