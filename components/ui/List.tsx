import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useContentWidth, useIsCramped, useTextScale } from '@/src/theme/useIsCramped';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

/** In points at the usual text size: a row's padding, badge and gaps, a control, an amount's character, and a word. */
const WIDTHS = { frame: 96, control: 48, character: 9, word: 64 };

export function Divider({ inset }: { inset?: boolean }): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return <View style={[styles.divider, inset && !isCramped && styles.inset]} />;
}

/** Rows inside one bordered card, with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export interface ListRowProps {
  /** An icon's name, or a badge of your own. */
  icon: IconName | ReactElement;
  title: string;
  caption?: string;
  captionTone?: Tone;
  value?: string;
  valueTone?: Tone;
  /** A control of its own, at the right. It sits outside the row's press. */
  trailing?: ReactNode;
  /** The same for a wide control, such as a button with words, which large text moves below the row. */
  action?: ReactNode;
  /** For a row whose press shows or hides more below it. */
  isOpen?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  icon,
  title,
  caption,
  captionTone = 'muted',
  value,
  valueTone,
  trailing,
  action,
  isOpen,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const badge = typeof icon === 'string' ? <IconBadge name={icon} /> : icon;
  const amount = value !== undefined && (
    <Text variant="amount" tone={valueTone}>
      {value}
    </Text>
  );
  const control = trailing || action;
  const room = (useContentWidth() - WIDTHS.frame - (control ? WIDTHS.control : 0)) / useTextScale();
  const isAmountBelow = isCramped || room < WIDTHS.word + (value?.length ?? 0) * WIDTHS.character;
  const isStacked = isCramped && !!action;
  const content = (
    <>
      {!isCramped && badge}
      <View style={styles.words}>
        <Text variant="row" numberOfLines={isCramped ? undefined : 2}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone={captionTone}>
            {caption}
          </Text>
        )}
        {isAmountBelow && amount}
      </View>
      {!isAmountBelow && amount}
      {onPress && value === undefined && !control && <Icon name="chevron-forward" size={18} tone="muted" />}
      {isOpen !== undefined && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
    </>
  );
  return (
    <View style={[styles.row, isStacked && styles.stacked]}>
      {onPress ? (
        <Touchable
          label={[title, caption, value].filter(Boolean).join(', ')}
          aria-expanded={isOpen}
          onPress={onPress}
          testID={testID}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View testID={testID} style={styles.main}>
          {content}
        </View>
      )}
      {control && <View style={isStacked ? styles.below : styles.trailing}>{control}</View>}
    </View>
  );
}

/** A row that is its own card, and leads to another screen. */
export function MenuRow({
  icon,
  ...props
}: Omit<ListRowProps, 'icon'> & { icon: IconName; onPress: () => void }): ReactElement {
  return (
    <ListCard>
      <ListRow icon={<IconBadge name={icon} size={44} round />} {...props} />
    </ListCard>
  );
}

const useStyles = themedStyles((colors) => ({
  list: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginLeft: 68 },
  row: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexWrap: 'wrap' },
  main: {
    flex: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  below: { width: '100%', alignItems: 'flex-end', paddingHorizontal: space.md, paddingBottom: space.md },
  trailing: { marginLeft: -space.sm, paddingRight: space.md },
}));
