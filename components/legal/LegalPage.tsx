import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { goBack, Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';

export interface LegalText {
  title: string;
  summary: string;
  sections: Record<string, string[]>;
}

export function LegalPage({
  title,
  summary,
  sections,
  onClose = goBack,
}: LegalText & { onClose?: () => void }): ReactElement {
  return (
    <Screen title={title} onBack={onClose}>
      <Card tinted>
        <Text variant="row">The short version</Text>
        <Text>{summary}</Text>
      </Card>
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Column key={heading} gap="sm">
          <Heading>{heading}</Heading>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
      <Button kind="secondary" label="Done" onPress={onClose} />
    </Screen>
  );
}
