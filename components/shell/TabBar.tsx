import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnusedTabs } from '@/components/family/useOnlyGuides';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLoaded } from '@/src/store/session';
import { space, TAB_BAR } from '@/src/theme/scales';
import { themedStyles, useScheme } from '@/src/theme/theme';

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: Tab[];
  active: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, active, onSelect }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom, space.md);
  const unused = useUnusedTabs();
  const scheme = useScheme();
  if (!useIsLoaded()) return null;
  return (
    <View style={[styles.bar, { bottom }]}>
      <BlurView intensity={60} tint={scheme} style={styles.blur}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ name, label, icon }) => {
            if (name !== active && unused.includes(name)) return null;
            const tone = name === active ? 'accent' : 'muted';
            return (
              <Touchable
                key={name}
                role="tab"
                label={label}
                aria-selected={name === active}
                onPress={() => onSelect(name)}
                style={[styles.tab, name === active && styles.active]}
              >
                <Icon name={icon} size={22} tone={tone} />
                <Text variant="tab" tone={tone}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </BlurView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    borderRadius: TAB_BAR.radius,
    boxShadow: '0 8px 24px rgba(32, 20, 42, 0.16)',
  },
  blur: { borderRadius: TAB_BAR.radius, overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  tabs: { minHeight: TAB_BAR.height - 2, flexDirection: 'row', padding: 5, backgroundColor: colors.glass },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 15 },
  active: { backgroundColor: colors.tint },
}));
