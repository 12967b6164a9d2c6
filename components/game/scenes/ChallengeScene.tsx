import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '@/components/ui/Icon';
import type { Id } from '@/core/basics/ids';
import { challengeStanding } from '@/core/features/game/challenges';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { useColors } from '@/src/theme/theme';
import { Motion, POP } from '../art/Motion';
import { challengeIcon, challengeTitle, progressWords } from '../challenges/challengeWords';
import { GOLD, ON_BRIGHT } from '../gameColors';
import { Prize, PRIZE_AT } from './Prize';

/** The challenge's own icon, stamped as done. */
export function ChallengeScene({
  challengeId,
  headline,
}: {
  challengeId: Id;
  headline: string;
}): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const colors = useColors();
  const challenge = ledger.get('challenges', challengeId);
  const standing = challenge && challengeStanding(ledger, challenge, today);
  if (!standing) return null;
  return (
    <Prize
      overline={challengeTitle(challenge, money)}
      headline={headline}
      body={`${progressWords(standing, money)}. Nicely done.`}
    >
      <IconBadge name={challengeIcon(challenge)} size={120} round tint={GOLD.face} ink={ON_BRIGHT} />
      <Motion frames={POP} at={PRIZE_AT} style={styles.stamp}>
        <IconBadge name="checkmark" size={44} round tint={colors.good} ink={colors.card} />
      </Motion>
    </Prize>
  );
}

const styles = StyleSheet.create({ stamp: { position: 'absolute', right: -6, bottom: -6 } });
