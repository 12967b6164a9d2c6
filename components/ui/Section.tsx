import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/src/theme/scales';
import { Column, layout, Row } from './Layout';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row wrap spread>
        <Heading style={layout.shrink}>{title}</Heading>
        {link && (
          <Touchable label={`${link.label}: ${title}`} onPress={link.onPress} style={styles.link}>
            <Text variant="label" tone="link">
              {link.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -11,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
