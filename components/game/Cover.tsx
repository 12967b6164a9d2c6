import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Layer } from '@/components/ui/Layer';
import { useIsStill } from '@/src/game/settings';
import { themedStyles } from '@/src/theme/theme';

interface CoverProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Fades in over the whole app, and keeps focus and screen readers inside itself. */
export function Cover({ label, onClose, children }: CoverProps): ReactElement {
  const styles = useStyles();
  const isStill = useIsStill();

  // On iOS a share sheet or a question could not open while a modal is fading.
  if (Platform.OS === 'ios') return <PlainCover onClose={onClose}>{children}</PlainCover>;
  return (
    <Layer label={label} fades={!isStill} onClose={onClose}>
      <View style={styles.cover}>{children}</View>
    </Layer>
  );
}

function PlainCover({ onClose, children }: Omit<CoverProps, 'label'>): ReactElement {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.02));
  useEffect(
    () => Animated.timing(opacity, { toValue: 1, duration: 250, useNativeDriver: true }).start(),
    [opacity],
  );
  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.cover, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', backgroundColor: colors.page },
}));
