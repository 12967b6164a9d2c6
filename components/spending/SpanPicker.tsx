import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type Span, SPAN_UNITS, spanAfter, spanBefore, spanOn } from '@/core/features/insights/spans';
import { spanTitle } from '@/core/features/insights/spendingWords';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const UNITS = optionsOf(SPAN_UNITS, { period: 'Pay period', month: 'Month' });

export function SpanPicker({ span, onChange }: { span: Span; onChange: (span: Span) => void }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const [before, after] = [spanBefore(ledger, span, today), spanAfter(ledger, span, today)];
  return (
    <Column gap="sm">
      <SegmentField
        label="Show by"
        hideLabel
        options={UNITS}
        value={span.unit}
        onChange={(unit) => onChange(spanOn(ledger, unit, after ? span.to : today, today))}
      />
      <Row gap="sm">
        <IconButton
          icon="chevron-back"
          repeats
          label={`Earlier ${span.unit}`}
          disabled={!before}
          onPress={() => before && onChange(before)}
        />
        <Text variant="row" center aria-live="polite" style={layout.grow}>
          {spanTitle(span, today)}
        </Text>
        <IconButton
          icon="chevron-forward"
          repeats
          label={`Later ${span.unit}`}
          disabled={!after}
          onPress={() => after && onChange(after)}
        />
      </Row>
    </Column>
  );
}
