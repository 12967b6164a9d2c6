import type { ReactElement } from 'react';
import { AccountSettings } from '@/components/account/AccountSettings';
import { SignInSettings } from '@/components/account/SignInSettings';
import { useOnlyGuides } from '@/components/family/useOnlyGuides';
import { act } from '@/components/forms/act';
import { GameSettings } from '@/components/game/GameSettings';
import { PaySettings } from '@/components/jobs/PaySettings';
import { AppLockRow } from '@/components/lock/AppLockRow';
import { ROLE_LOOKS } from '@/components/onboarding/RolePicker';
import { SignOutButton } from '@/components/signIn/SignOutButton';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { ListCard, ListRow } from '@/components/ui/List';
import { NoAdviceNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { THEMES } from '@/core/features/profile/records';
import { router } from '@/src/navigation/router';
import { deviceLock } from '@/src/platform/deviceLock';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';

const THEME_OPTIONS = optionsOf(THEMES, { system: 'Match device', light: 'Light', dark: 'Dark' });

export default function Settings(): ReactElement | null {
  const profile = useProfile();
  const email = useSession(({ session }) => session?.user.email);
  const keepsBudget = !useOnlyGuides();
  if (!profile) return null;

  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow
          icon="person-outline"
          title={profile.displayName || 'Add your name'}
          caption={[ROLE_LOOKS[profile.role].title, email].filter(Boolean).join(' · ')}
          onPress={() => router.navigate('/profile')}
        />
      </ListCard>
      {keepsBudget && <PaySettings />}
      <Section title="Look and privacy">
        <SegmentField
          label="Theme"
          hideLabel
          options={THEME_OPTIONS}
          value={profile.theme}
          onChange={(theme) => void act('profile.edit', { theme })}
        />
        <ListCard>
          <SwitchRow
            icon="eye-off-outline"
            label="Hide amounts"
            hint="For when someone’s looking"
            value={profile.hideAmounts}
            onChange={(hideAmounts) => void act('profile.edit', { hideAmounts })}
          />
          {deviceLock.isOffered && <AppLockRow />}
        </ListCard>
      </Section>
      {keepsBudget && <GameSettings />}
      <SignInSettings />
      <AccountSettings />
      <ListCard>
        <ListRow icon="document-text-outline" title="Terms" onPress={() => router.navigate('/terms')} />
        <ListRow icon="lock-closed-outline" title="Privacy" onPress={() => router.navigate('/privacy')} />
      </ListCard>
      <SignOutButton />
      <NoAdviceNotice />
    </Screen>
  );
}
