import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { badgeOf } from '@/core/features/game/catalogue';
import type { Rewards as Earned } from '@/core/features/game/celebrations';
import { space } from '@/src/theme/scales';
import { Medal } from '../art/Medal';
import { Beat, Motion, POP, RISE } from '../art/Motion';
import { UnlockRow } from '../looks/UnlockRow';

const STAGGER_MS = 180;

/** The badges and level that a moment brought, inside that same moment. */
export function Rewards({ badges, level, at }: Earned & { at: number }): ReactElement {
  const turnOf = (index: number): number => at + (index + 1) * STAGGER_MS;
  return (
    <Motion frames={RISE} at={at}>
      <Card tinted>
        {badges.length > 0 && (
          <>
            <Text variant="overline" tone="link" center>
              {badges.length === 1 ? 'New badge' : 'New badges'}
            </Text>
            <Row wrap gap="sm" style={styles.medals}>
              {badges.map((code, index) => (
                <Motion key={code} frames={POP} at={turnOf(index)} lasts={480} style={styles.medal}>
                  <Medal code={code} size={68} />
                  <Text variant="label" center>
                    {badgeOf(code).name}
                  </Text>
                  <Beat at={turnOf(index) + 150} kind="tick" />
                </Motion>
              ))}
            </Row>
          </>
        )}
        {level && (
          <Motion frames={POP} at={turnOf(badges.length)}>
            <UnlockRow level={level} />
          </Motion>
        )}
      </Card>
    </Motion>
  );
}

const styles = StyleSheet.create({
  medals: { alignItems: 'flex-start', justifyContent: 'center' },
  medal: { minWidth: 96, maxWidth: '100%', alignItems: 'center', gap: space.xs },
});
