import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { fitFigure } from '@/src/theme/fitFigure';
import { radius, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useContentWidth, useIsCramped } from '@/src/theme/useIsCramped';
import { Text } from './Text';

export function Card({ tinted, style, ...props }: ViewProps & { tinted?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, tinted && styles.tinted, style]} {...props} />;
}

const ASIDE_ROOM = 80;

interface HeroCardProps {
  overline: string;
  figure?: string;
  caption?: string;
  /** Decoration at the right of the figure. */
  aside?: ReactNode;
  children?: ReactNode;
}

/** The dark card at the top of a screen. Text inside it takes the `onHero` tones. */
export function HeroCard({ overline, figure, caption, aside, children }: HeroCardProps): ReactElement {
  const styles = useStyles();
  const hasAside = !useIsCramped() && !!aside;
  const room = useContentWidth() - 2 * space.gutter - (hasAside ? ASIDE_ROOM : 0);
  const longestWord = Math.max(1, ...(figure?.split(' ') ?? []).map(({ length }) => length));
  return (
    <View>
      <View style={styles.peek} />
      <View style={styles.hero}>
        <View style={styles.heroTop}>
          <View style={styles.heroWords}>
            <Text variant="overline" tone="onHeroMuted">
              {overline}
            </Text>
            {figure !== undefined && (
              <Text
                {...fitFigure(figure.length > 11 ? 'title' : 'figure', longestWord, room, 1.3)}
                tone="onHero"
              >
                {figure}
              </Text>
            )}
            {caption !== undefined && <Text tone="onHeroMuted">{caption}</Text>}
          </View>
          {hasAside && aside}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tinted: { borderRadius: radius.feature, borderColor: colors.tint, backgroundColor: colors.tint },
  peek: {
    height: 12,
    marginHorizontal: space.card,
    borderTopLeftRadius: radius.feature,
    borderTopRightRadius: radius.feature,
    backgroundColor: colors.border,
  },
  hero: {
    gap: space.card,
    padding: space.gutter,
    borderRadius: radius.feature,
    backgroundColor: colors.hero,
  },
  heroTop: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  heroWords: { flex: 1, gap: 6 },
}));
