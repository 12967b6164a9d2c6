import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { router } from '@/src/navigation/router';
import { HEADER_HEIGHT, space, TAB_BAR, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { IconButton } from './Button';
import { KeyboardFooter, KeyboardRoom, KeyboardScroll } from './keyboard';
import { layout } from './Layout';
import { RevealContext, useReveal } from './reveal';
import { Heading } from './Text';
import { useAndroidBack } from './useAndroidBack';

/** Enough for a field's hint or refusal. */
const ROOM_UNDER_FIELD = 56;

export const goBack = (): void => router.back();

/** The room that a tab screen leaves at its end to scroll clear of the floating bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + TAB_BAR.height + 2 * space.gutter;
}

export interface ScreenProps {
  /** Leave it out to draw your own header. */
  title?: string;
  /** One of the five tabs: a large title, no Back, and room for the tab bar. */
  tab?: boolean;
  action?: ReactNode;
  /** In place of leaving the route, for the Back button and for Android's. */
  onBack?: () => void;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  title,
  tab,
  action,
  onBack,
  footer,
  onRefresh,
  scroll = true,
  testID,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const [scroller, content, reveal] = useReveal();
  const [refreshing, setRefreshing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useAndroidBack(onBack);
  const paddingBottom = tab ? tabBarClearance : space.section + (footer ? 0 : insets.bottom);

  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? insets.bottom : 0 }]}
    >
      {title !== undefined && tab && (
        <View style={[styles.header, styles.tabHeader]}>
          <Heading level={1} variant="title" style={layout.grow}>
            {title}
          </Heading>
          {action}
        </View>
      )}
      {title !== undefined && !tab && (
        <View style={styles.header}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />
          <Heading level={1} center numberOfLines={2} maxFontSizeMultiplier={1.4} style={layout.grow}>
            {title}
          </Heading>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      {scroll ? (
        <KeyboardScroll
          ref={scroller}
          bottomOffset={footerHeight + ROOM_UNDER_FIELD}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fill}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />
            )
          }
        >
          <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </KeyboardScroll>
      ) : (
        <KeyboardRoom style={layout.grow}>{children}</KeyboardRoom>
      )}
      {footer && (
        <KeyboardFooter
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardFooter>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  tabHeader: { minHeight: 68, paddingHorizontal: space.gutter },
  action: { minWidth: TOUCH_TARGET },
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.section, paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
