import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { IconButton } from './Button';
import { isSecondTap } from './doubleTap';
import { Layer } from './Layer';
import { layout, Row } from './Layout';
import { RevealContext, useReveal } from './reveal';
import { SheetInput } from './sheetInput';
import { Heading } from './Text';
import { InputContext } from './TextField';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** While true, only Close and Back dismiss it, so a stray swipe loses nothing that was typed. */
  dirty?: boolean;
  children: ReactNode;
}

const SHEET_INPUT = { Input: SheetInput };

export default function SheetPanel({ title, onClose, dirty, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [scroller, content, reveal] = useReveal();
  return (
    <Layer label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dirty ? undefined : (event) => isSecondTap(event) || onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!dirty}
            keyboardBlurBehavior="restore"
            topInset={insets.top + space.section}
            onClose={onClose}
            backgroundComponent={({ style }) => <View style={[style, styles.background]} />}
            handleComponent={Handle}
          >
            <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
              <View
                ref={content}
                collapsable={false}
                style={[styles.content, { paddingBottom: insets.bottom + space.section }]}
              >
                <Row>
                  <Heading maxFontSizeMultiplier={1.6} style={layout.grow}>
                    {title}
                  </Heading>
                  <IconButton icon="close" label="Close" bordered onPress={onClose} />
                </Row>
                <InputContext value={SHEET_INPUT}>
                  <RevealContext value={reveal}>{children}</RevealContext>
                </InputContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark theme the scrim alone does not show where the sheet begins.
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: space.card, paddingHorizontal: space.gutter },
}));
