import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { OFFLINE_MESSAGE } from '@/src/api/client';
import { space } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <Column center gap="card" style={styles.empty}>
      <IconBadge name={icon} size={64} round />
      <Column center gap="sm">
        <Text variant="section" center>
          {title}
        </Text>
        {body !== undefined && (
          <Text tone="muted" center style={styles.body}>
            {body}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={useColors().accent} style={styles.empty} />;
}

/** Stands in for online data that could not be fetched. */
export function Unavailable({ message, onRetry }: { message: string; onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState
      icon={message === OFFLINE_MESSAGE ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={message}
    >
      <Button kind="secondary" small label="Try again" onPress={() => void onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: space.section }, body: { maxWidth: 300 } });
