import type { ReactElement } from 'react';
import { AccountSettings } from '@/components/account/AccountSettings';
import { SignInSettings } from '@/components/account/SignInSettings';
import { act } from '@/components/forms/act';
import { GameSettings } from '@/components/game/GameSettings';
import { AppLockRow } from '@/components/lock/AppLockRow';
import { ROLE_LOOKS } from '@/components/onboarding/RolePicker';
import { SignOutButton } from '@/components/signIn/SignOutButton';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { ListCard, ListRow } from '@/components/ui/List';
import { NoAdviceNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatSplit, PERSONALITY_NAMES, personalityOf } from '@/core/features/buckets/split';
import { PAY_FREQUENCY_NAMES } from '@/core/features/period/nextPayday';
import { safeToSpend, scheduleOf } from '@/core/features/period/safeToSpend';
import { THEMES } from '@/core/features/profile/records';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { deviceLock } from '@/src/platform/deviceLock';
import { useLedger } from '@/src/store/budget';
import { useProfile, useSplit } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';

const THEME_OPTIONS = optionsOf(THEMES, { system: 'Match device', light: 'Light', dark: 'Dark' });

export default function Settings(): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const profile = useProfile();
  const split = useSplit();
  const email = useSession(({ session }) => session?.user.email);
  const { nextPayday } = safeToSpend(ledger, today);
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
      <Section title="Paychecks">
        <ListCard>
          <ListRow
            icon="pie-chart-outline"
            title="Money personality"
            caption={`${PERSONALITY_NAMES[personalityOf(split)]} · ${formatSplit(split)}`}
            onPress={() => router.navigate('/split')}
          />
          <ListRow
            icon="repeat-outline"
            title="Pay frequency"
            caption={PAY_FREQUENCY_NAMES[scheduleOf(ledger).payFrequency]}
            onPress={() => router.navigate('/pay-schedule')}
          />
          <ListRow
            icon="calendar-outline"
            title="Next payday"
            caption={nextPayday ? friendlyDate(nextPayday, today) : 'Not set yet'}
            onPress={() => router.navigate('/next-payday')}
          />
        </ListCard>
      </Section>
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
      <GameSettings />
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
