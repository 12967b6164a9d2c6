import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LeaveSampleLink } from '@/components/account/LeaveSample';
import { act } from '@/components/forms/act';
import { StreakPill } from '@/components/game/StreakPill';
import { UnsentSign } from '@/components/sync/UnsentSign';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';

export function Greeting(): ReactElement {
  const { displayName, hideAmounts } = useProfile() ?? {};
  const isSample = useSession(({ session }) => session?.user.isSample);
  const today = useToday();
  return (
    <Row gap="sm" style={styles.header}>
      <Column grow style={styles.words}>
        <Heading level={1} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {displayName ? `Hi, ${displayName}` : 'Hi there'}
        </Heading>
        <UnsentSign>
          {isSample ? (
            <LeaveSampleLink />
          ) : (
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
              {weekdayDate(today, today)}
            </Text>
          )}
        </UnsentSign>
      </Column>
      <IconButton
        bordered
        icon={hideAmounts ? 'eye-off-outline' : 'eye-outline'}
        label={hideAmounts ? 'Show amounts' : 'Hide amounts'}
        onPress={() => void act('profile.edit', { hideAmounts: !hideAmounts })}
      />
      <StreakPill />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.sm }, words: { gap: 2 } });
