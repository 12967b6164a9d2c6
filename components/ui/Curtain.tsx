import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { Column } from './Layout';
import { Heading, Text } from './Text';

interface CurtainProps {
  title?: string;
  body?: string;
  testID?: string;
  children?: ReactNode;
}

/** The app's icon on a bare page, over everything before it, for when the budget cannot be shown. */
export function Curtain({ title, body, testID, children }: CurtainProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View testID={testID} style={[styles.curtain, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.middle}>
        <Image source={require('@/assets/icon.png')} alt="" aria-hidden style={styles.icon} />
        {title !== undefined && (
          <Column gap="sm">
            <Heading level={1} variant="title" center maxFontSizeMultiplier={1.4}>
              {title}
            </Heading>
            {body !== undefined && (
              <Text tone="muted" center>
                {body}
              </Text>
            )}
          </Column>
        )}
        {children && <Column gap="sm">{children}</Column>}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  curtain: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.section, padding: space.section },
  icon: { alignSelf: 'center', width: 76, height: 76, borderRadius: 22 },
}));
