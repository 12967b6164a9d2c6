import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function FigureLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap spread gap="xs">
      <Text tone="muted">{label}</Text>
      <Text variant="amount">{value}</Text>
    </Row>
  );
}
