import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { WidgetKind } from '@/core/whole/widgets/snapshot';
import { widgetHost } from '@/src/platform/widgets';
import { themedStyles } from '@/src/theme/theme';
import catalogue from '@/widgets/catalogue.json';
import type { Phone } from './WidgetGallery';

const STEPS: Record<Phone, Record<string, string[]>> = {
  ios: {
    'On your Home Screen': [
      'Touch and hold an empty spot until the apps jiggle.',
      'Tap Edit, then Add Widget. On older iPhones, tap +.',
      'Search for Teen Budget Planner, swipe to the one you want and add it.',
    ],
    'On your Lock Screen': [
      'Touch and hold the Lock Screen, then tap Customize.',
      'Tap the box under the clock, or the date above it.',
      'Choose Teen Budget Planner and pick a widget.',
    ],
  },
  android: {
    'On your Home Screen': [
      'Touch and hold an empty spot, then tap Widgets.',
      'Find Teen Budget Planner and drag a widget into place.',
      'Touch and hold it, then drag its edges. Bigger shows more.',
    ],
  },
};

async function pin(kind: WidgetKind): Promise<void> {
  if (!(await widgetHost?.pin?.(kind)))
    showToast('Your Home Screen can’t add it from here. Follow the steps.');
}

export function AddSteps({ phone, kind }: { phone: Phone; kind: WidgetKind }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {widgetHost?.pin && (
        <Button
          icon="add-outline"
          label={`Add ${catalogue[kind].title} to Home Screen`}
          onPress={() => void pin(kind)}
        />
      )}
      {!widgetHost && (
        <Footnote>Widgets need the app installed on your phone. Set their privacy there too.</Footnote>
      )}
      {Object.entries(STEPS[phone]).map(([place, steps]) => (
        <Card key={place}>
          <Heading level={3} variant="row">
            {place}
          </Heading>
          {steps.map((step, index) => (
            <Row key={step} style={styles.step}>
              <Text variant="label" tone="accent" center maxFontSizeMultiplier={1.2} style={styles.number}>
                {index + 1}
              </Text>
              <Text style={[layout.grow, styles.words]}>{step}</Text>
            </Row>
          ))}
        </Card>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { alignItems: 'flex-start' },
  words: { paddingTop: 4 },
  number: {
    minWidth: 28,
    paddingVertical: 6,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
}));
