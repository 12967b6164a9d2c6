import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text, type TextProps } from '@/components/ui/Text';
import { space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import type { Boast } from './boast';

/** It is a picture, so its words keep their size. */
const Printed = (props: TextProps): ReactElement => (
  <Text allowFontScaling={false} tone="onHero" {...props} />
);

/** Exactly what is shared. Its corners are square, as a photo's are. */
export function Picture({ boast, ref }: { boast: Boast; ref: Ref<View> }): ReactElement {
  const styles = useStyles();
  const { art, overline, headline, facts } = boast;
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} testID="share-picture" style={styles.picture}>
        <Column center gap="sm" style={styles.middle}>
          {art}
          <Printed variant="overline" tone="onHeroMuted" center>
            {overline}
          </Printed>
          <Printed variant="title" center numberOfLines={3}>
            {headline}
          </Printed>
        </Column>
        {facts.map(({ label, value }) => (
          <Row key={label} gap="sm" style={styles.fact}>
            <Printed tone="onHeroMuted" style={layout.grow}>
              {label}
            </Printed>
            <Printed variant="amount">{value}</Printed>
          </Row>
        ))}
        <Printed variant="tab" tone="onHeroMuted" center style={styles.maker}>
          Teen Budget Planner
        </Printed>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { width: '100%', maxWidth: 336, alignSelf: 'center', borderRadius: 22, overflow: 'hidden' },
  picture: {
    minHeight: 420,
    padding: space.section,
    paddingBottom: space.card,
    backgroundColor: colors.hero,
  },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.md },
  fact: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.heroTrack },
  maker: { marginTop: space.sm },
}));
