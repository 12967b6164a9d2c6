import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';

/** The app's icon on a bare page, over everything before it. */
export function Curtain({ testID, children }: { testID: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.curtain}>
      <ScrollView contentContainerStyle={styles.middle}>
        <Image source={require('@/assets/icon.png')} alt="" aria-hidden style={styles.icon} />
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  curtain: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.card, padding: space.section },
  icon: { alignSelf: 'center', width: 76, height: 76, borderRadius: 22 },
}));
