import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Card } from './Card';
import { Icon, IconBadge, type IconName } from './Icon';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  body?: string;
  urgent?: boolean;
  testID?: string;
  /** Small buttons. */
  children?: ReactNode;
}

/** A tinted card for something that needs doing or knowing. */
export function Notice({ icon, title, body, urgent, testID, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const isCramped = useIsCramped();
  return (
    <Card
      tinted
      testID={testID}
      style={urgent && { backgroundColor: colors.dangerTint, borderColor: colors.dangerTint }}
    >
      <Row style={body !== undefined && styles.top}>
        {!isCramped && <IconBadge name={icon} tint={colors.card} ink={urgent ? colors.danger : undefined} />}
        <Column grow gap="xs">
          <Text variant="row">{title}</Text>
          {body !== undefined && <Text tone="muted">{body}</Text>}
        </Column>
      </Row>
      {children && <Actions>{children}</Actions>}
    </Card>
  );
}

/** A card's small buttons: side by side, or one under another at full width when text is large. */
export function Actions({ children }: { children: ReactNode }): ReactElement {
  return useIsCramped() ? (
    <Column gap="sm">{children}</Column>
  ) : (
    <Row wrap gap="sm">
      {children}
    </Row>
  );
}

/** Small print with an icon. */
export function Footnote({
  icon = 'information-circle-outline',
  children,
}: {
  icon?: IconName;
  children: string;
}): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row gap="sm" style={styles.top}>
      {!isCramped && <Icon name={icon} size={16} tone="muted" />}
      <Text variant="caption" tone="muted" style={layout.grow}>
        {children}
      </Text>
    </Row>
  );
}

export function NoAdviceNotice(): ReactElement {
  return <Footnote>This app is a budgeting tool. It gives no financial, investment or tax advice.</Footnote>;
}

/** A word or two in a pill, such as "On pace". */
export function Tag({
  children,
  ink,
  tint,
}: {
  children: string;
  ink?: string;
  tint?: string;
}): ReactElement {
  const colors = useColors();
  return (
    <Text
      variant="tab"
      maxFontSizeMultiplier={1.6}
      color={ink ?? colors.accent}
      style={[styles.tag, { backgroundColor: tint ?? colors.tint }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  tag: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
