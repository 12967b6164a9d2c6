import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LeaveSampleLink } from '@/components/account/LeaveSample';
import { UnsentSign } from '@/components/sync/UnsentSign';
import { later } from '@/components/ui/later';
import { Column, Row } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';

// The streak reads every payday's moves, which the figure need not wait for.
const HeaderButtons = later('HeaderButtons');

export function Greeting(): ReactElement {
  const displayName = useProfile()?.displayName;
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
      <HeaderButtons />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.sm }, words: { gap: 2 } });
