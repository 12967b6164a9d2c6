import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { countOf } from '@/core/basics/text/countOf';
import { useAccount } from '@/src/account/useAccount';
import { router } from '@/src/navigation/router';
import { useSession } from '@/src/store/session';

export function SignInSettings(): ReactElement | null {
  const user = useSession(({ session }) => session?.user);
  const devices = useAccount().data?.devices;
  if (user?.isSample) return null;
  return (
    <Section title="Signing in">
      <ListCard>
        <ListRow
          icon="mail-outline"
          title={user?.email ? 'Change email' : 'Add an email'}
          caption={user?.email ? 'Do it before a school address ends' : 'Another way to sign in'}
          onPress={() => router.navigate('/change-email')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Signed-in devices"
          caption={devices ? countOf(devices.length, 'device') : 'See them, or sign them out'}
          onPress={() => router.navigate('/devices')}
        />
      </ListCard>
    </Section>
  );
}
