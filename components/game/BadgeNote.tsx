import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { badgeOf } from '@/core/features/game/catalogue';
import type { CelebrationOf } from '@/core/features/game/celebrations';
import { finishCelebration } from '@/src/game/queue';
import { feel } from '@/src/game/settings';
import { HEADER_HEIGHT, radius, raised, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { navigationRef } from '@/src/navigation/router';
import { Pop } from './Pop';
import { useArt } from './useArt';

const SHOWN_MS = 4_000;

const onNavigate = (listener: () => void): (() => void) => navigationRef.addListener('state', listener);
const hasBack = (): boolean => navigationRef.isReady() && !!navigationRef.getRootState()?.index;

/** Announces badges over the header's title, so that it covers neither Back nor any field. Taps pass through it. */
export function BadgeNote({ note: { key, badges, level } }: { note: CelebrationOf<'note'> }): ReactElement {
  const styles = useStyles();
  const isBesideBack = useSyncExternalStore(onNavigate, hasBack);
  const top = useSafeAreaInsets().top + (isBesideBack ? 2 : 12);
  const left = isBesideBack ? HEADER_HEIGHT : space.md;
  const art = useArt(true);
  const newBadges = badges.length > 0 && (badges.length === 1 ? 'New badge' : 'New badges');
  const overline = [newBadges, level && `Level ${level.number}`].filter(Boolean).join(' · ');
  const names = badges.map((code) => badgeOf(code).name).join(', ') || level?.name;

  useEffect(() => {
    feel('success');
    AccessibilityInfo.announceForAccessibility(`${overline}: ${names}`);
    const timer = setTimeout(() => finishCelebration(key), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [key, overline, names]);

  return (
    <View role="status" testID="badge-note" style={[styles.place, { top, left }]}>
      <Pop on={key} atStart>
        <View style={[styles.note, raised]}>
          {art && badges[0] && <art.Medal code={badges[0]} size={38} />}
          <View style={layout.grow}>
            <Text variant="overline" tone="link" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {overline}
            </Text>
            <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {names}
            </Text>
          </View>
        </View>
      </Pop>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', right: space.md, pointerEvents: 'none' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT - 4,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.feature,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
