import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { Touchable } from './Touchable';

interface PagerProps {
  pages: { key: string; title: string; content: ReactNode }[];
  index: number;
  onTurn: (index: number) => void;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** Pages that are swiped through, over a row of dots. It is as tall as the page in view. */
export function Pager({ pages, index, onTurn, width, style }: PagerProps): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef(0);

  // Only a turn that did not come from a swipe needs the scroller moved.
  useEffect(() => {
    if (scrolledTo.current === index) return;
    scrolledTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  // A browser follows the page that it had snapped to when another is put before it, which would hide the new one.
  const order = pages.map(({ key }) => key).join();
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ x: scrolledTo.current * width, animated: false });
  }, [order, width]);

  const next = (index + 1) % pages.length;
  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          const nearest = Math.round(nativeEvent.contentOffset.x / width);
          if (nearest === scrolledTo.current || !pages[nearest]) return;
          scrolledTo.current = nearest;
          onTurn(nearest);
        }}
        tabIndex={0}
        style={[styles.scroller, { width }, style]}
      >
        {pages.map(({ key, content }, at) => (
          <View key={key} testID="page" style={{ width }}>
            <View style={at !== index && styles.waiting}>{content}</View>
          </View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <Touchable
          label={`Card ${index + 1} of ${pages.length}. Show the next`}
          accessibilityHint={pages[next]!.title}
          onPress={() => onTurn(next)}
          style={styles.dots}
        >
          {pages.map(({ key }, at) => (
            <View key={key} style={[styles.dot, at === index && styles.current]} />
          ))}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  waiting: { position: 'absolute', top: 0, left: 0, right: 0 },
  dots: {
    height: TOUCH_TARGET,
    minWidth: 3 * TOUCH_TARGET,
    marginBottom: 20 - TOUCH_TARGET,
    paddingTop: 10,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.muted, opacity: 0.5 },
  current: { width: 18, backgroundColor: colors.accent, opacity: 1 },
}));
