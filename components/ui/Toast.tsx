import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { radius, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { layout } from './Layout';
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
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? 8_000 : 4_000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={styles.toast}>
          <Text tone="onPrimary" style={[layout.grow, styles.message]}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              label={toast.actionLabel}
              style={styles.action}
              onPress={() => {
                hideToast();
                toast.action?.();
              }}
            >
              <Text variant="row" tone="onPrimary">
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
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    pointerEvents: 'box-none',
  },
  message: { padding: space.card, pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.card },
}));
