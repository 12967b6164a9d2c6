import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { WidgetEntry, WidgetKind, WidgetStyle } from '@/core/whole/widgets/snapshot';
import { COLUMN_WIDTH, fonts, radius, space } from '@/src/theme/scales';
import { fitToCell } from '@/widgets/android/fitToCell';
import { familiesOf, type Family, type HomeFamily, type Size, SIZES } from '@/widgets/layouts/families';
import { isHomeFamily, viewOf } from '@/widgets/layouts/viewOf';
import type { WidgetLook } from '@/widgets/view/inks';
import { WidgetPreview } from './WidgetPreview';

export type Phone = 'ios' | 'android';

const WALLPAPERS: Record<WidgetLook, string> = { light: '#DCCFE2', dark: '#4B3A5C', tinted: '#6C4C7A' };

const NAMES: Record<Family, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  inline: 'Inline',
  circular: 'Circular',
  rectangular: 'Rectangular',
};

/** Two by two, four by two and four by four cells of a usual launcher. */
const ANDROID_SIZES: Record<HomeFamily, Size> = {
  small: { width: 152, height: 164 },
  medium: { width: 321, height: 164 },
  large: { width: 321, height: 344 },
};

/** Shrinks the widest widget into a narrow screen. */
function useScale(): number {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (space.gutter + space.md);
  return Math.min(1, room / SIZES.medium.width);
}

function Wallpaper({ look, children }: { look: WidgetLook; children: ReactNode }): ReactElement {
  return <View style={[styles.wallpaper, { backgroundColor: WALLPAPERS[look] }]}>{children}</View>;
}

interface HomeGalleryProps {
  entry: WidgetEntry;
  kind: WidgetKind;
  style: WidgetStyle;
  phone: Phone;
  look: WidgetLook;
}

export function HomeScreenGallery({ entry, kind, style, phone, look }: HomeGalleryProps): ReactElement {
  const scale = useScale();
  return (
    <Wallpaper look={look}>
      {familiesOf(kind)
        .filter(isHomeFamily)
        .map((family) => {
          const size = (phone === 'ios' ? SIZES : ANDROID_SIZES)[family];
          const view = phone === 'ios' ? viewOf(entry, family) : fitToCell(entry, kind, size);
          const name = phone === 'android' && family === 'small' ? 'Compact' : NAMES[family];
          return (
            <Column key={family} gap="xs" center>
              <WidgetPreview name={name} view={view} size={size} look={look} style={style} scale={scale} />
              <Text variant="tab" color={look === 'light' ? '#20142A' : '#FFFFFF'} aria-hidden>
                {name}
              </Text>
            </Column>
          );
        })}
    </Wallpaper>
  );
}

export function LockScreenGallery({ entry, style }: Pick<HomeGalleryProps, 'entry' | 'style'>): ReactElement {
  const scale = Math.min(1, useScale() * 1.3);
  const [openedAt] = useState(() => new Date());
  const time = `${openedAt.getHours() % 12 || 12}:${String(openedAt.getMinutes()).padStart(2, '0')}`;
  const preview = (family: Family): ReactElement => (
    <WidgetPreview
      name={NAMES[family]}
      view={viewOf(entry, family)}
      size={SIZES[family]}
      look="tinted"
      style={style}
      scale={scale}
    />
  );
  return (
    <View style={[styles.wallpaper, styles.lockScreen]}>
      {preview('inline')}
      <NativeText aria-hidden allowFontScaling={false} style={styles.clock}>
        {time}
      </NativeText>
      <Row>
        {preview('rectangular')}
        {preview('circular')}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', gap: space.md, paddingVertical: space.card, borderRadius: radius.sheet },
  lockScreen: { gap: 0, paddingVertical: space.section, backgroundColor: '#3A2749' },
  clock: { fontFamily: fonts.semibold, fontSize: 76, lineHeight: 88, letterSpacing: -2, color: '#EADCF0' },
});
