import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { radius, raised, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { useTabBarClearance } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  action?: () => unknown;
  actionLabel: string;
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const hideToast = (): void => useToast.setState({ toast: null });

export function showToast(message: string, action?: Toast['action'], actionLabel = 'Undo'): void {
  useToast.setState({ toast: { message, action, actionLabel } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarClearance() - space.md;
  const isCramped = useIsCramped();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? 8_000 : 4_000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={[styles.toast, raised, isCramped && styles.stacked]}>
          <Text tone="onPrimary" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              label={toast.actionLabel}
              style={[styles.action, isCramped && styles.below]}
              onPress={() => {
                hideToast();
                toast.action?.();
              }}
            >
              <Text variant="row" tone="onPrimary" style={styles.underlined}>
                {toast.actionLabel}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.gutter, right: space.gutter, pointerEvents: 'box-none' },
  // Only as wide as its words, so that it is not taken for the screen's main button.
  toast: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.feature,
    backgroundColor: colors.primary,
    pointerEvents: 'box-none',
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.gutter,
  },
  below: { alignSelf: 'flex-end', marginTop: -space.sm, marginBottom: space.sm },
  underlined: { textDecorationLine: 'underline' },
}));
