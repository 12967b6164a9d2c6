import { type ReactElement, useState } from 'react';
import { Breakdown } from '@/components/spending/Breakdown';
import { PaceChart } from '@/components/spending/PaceChart';
import { SpanPicker } from '@/components/spending/SpanPicker';
import { type SpanParams, useSpan } from '@/components/spending/useSpan';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { observations } from '@/core/features/insights/observations';
import { spendingReport } from '@/core/features/insights/report';
import { changeWords, comparedWith, paceWords, spentTitle } from '@/core/features/insights/spendingWords';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export default function SpendingScreen(params: SpanParams): ReactElement {
  const [picked, setPicked] = useState<SpanParams>();
  const span = useSpan(picked ?? params);
  const money = useMoney();
  const report = spendingReport(useLedger(), span, useToday());
  const facts = observations(report, money);
  const total = money(report.cents);

  return (
    <Screen title="Spending">
      <Column gap="card">
        <SpanPicker span={span} onChange={setPicked} />
        <Column center gap="xs">
          <Text variant="overline" tone="muted">
            {spentTitle(report)}
          </Text>
          <Text variant={total.length > 11 ? 'figure' : 'hero'} testID="spent-total">
            {total}
          </Text>
          {report.cents > 0 && (
            <Text tone="muted" center>
              {[paceWords(report, money), changeWords(report, money)].filter(Boolean).join('\n')}
            </Text>
          )}
        </Column>
      </Column>
      {report.cents === 0 ? (
        <EmptyState
          icon="pie-chart-outline"
          title={report.isOver ? 'Nothing was spent' : 'Nothing spent yet'}
          body="Add expenses or import a statement, and you’ll see where the money went."
        >
          <Button small label="Add an expense" onPress={() => router.navigate('/add-expense')} />
        </EmptyState>
      ) : (
        <>
          <PaceChart report={report} />
          {facts.length > 0 && (
            <Card tinted>
              {facts.map((fact) => (
                <Row key={fact}>
                  <Icon name="stats-chart-outline" size={18} />
                  <Text style={layout.grow}>{fact}</Text>
                </Row>
              ))}
            </Card>
          )}
          <Breakdown report={report} />
          <Footnote>
            {`This counts what came out of Spend.${report.before ? ` Up and down compare it with what you had spent ${report.isOver ? 'in ' : ''}${comparedWith(report)}.` : ''}`}
          </Footnote>
        </>
      )}
    </Screen>
  );
}
