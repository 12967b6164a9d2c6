import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { CHART_HEIGHT, plotter, smoothLine } from '@/components/projections/chartShape';
import { ChartKey, DOTTED, STROKE } from '@/components/projections/ProjectionChart';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shortDate } from '@/core/basics/time/dayLabels';
import type { SpendingReport } from '@/core/features/insights/report';
import { lengthOf } from '@/core/features/insights/spans';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { useColors } from '@/src/theme/theme';

/** From zero before the first day, to the sum at the end of each. */
function runningTotals(byDay: Cents[]): Cents[] {
  let total = 0;
  return [0, ...byDay].map((cents) => (total += cents));
}

/** Everyday spending as it adds up, against an even pace or, where there is none, the span before. */
export function PaceChart({ report }: { report: SpendingReport }): ReactElement {
  const colors = useColors();
  const money = useMoney();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const { span, pace, before } = report;
  const { ink, tint } = colors.buckets.spend;
  const days = lengthOf(span);
  const totals = runningTotals(report.everydayByDay);
  const earlier = pace || !before ? [] : runningTotals(before.everydayByDay.slice(0, days));
  const [spent, guideEnd] = [totals.at(-1)!, pace?.freeCents ?? earlier.at(-1)];
  const guideName = pace ? 'Even pace' : `The ${span.unit} before`;

  const high = Math.max(spent, guideEnd ?? 0);
  const pointAt = plotter(0, high, width);
  const lineOf = (values: Cents[]): string =>
    smoothLine(values.map((cents, day) => pointAt(day / days, cents)));
  const [start, now, goal] = [
    pointAt(0, 0),
    pointAt((totals.length - 1) / days, spent),
    pointAt(1, guideEnd ?? 0),
  ];
  const guide = pace ? `M${start.x},${start.y} L${goal.x},${goal.y}` : before && lineOf(earlier);
  const hasBills = report.everyday.length < report.expenses.length;

  return (
    <Card>
      <Row wrap spread gap="xs">
        <Text variant="row">{hasBills ? 'Day by day, bills aside' : 'Day by day'}</Text>
        <Text variant="caption" tone="muted">
          {pace ? `${money(spent)} of ${money(pace.freeCents)}` : money(spent)}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Everyday spending came to ${money(spent)}.${guide ? ` ${guideName}: ${money(pace?.evenCents ?? guideEnd!)}.` : ''}`}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Path d={`${lineOf(totals)} V${start.y} H${start.x} Z`} fill={tint} />
            {[start.y, pointAt(0, high).y].map((y, index) => (
              <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            {guide && <Path d={guide} stroke={ink} strokeDasharray={DOTTED} {...STROKE} />}
            <Path d={lineOf(totals)} stroke={ink} {...STROKE} />
            <Circle cx={now.x} cy={now.y} r={5.5} fill={ink} />
          </Svg>
        )}
      </View>
      <Row spread>
        {[span.from, span.to].map((day, index) => (
          <Text key={index} variant="caption" tone="muted">
            {shortDate(day, today)}
          </Text>
        ))}
      </Row>
      {guide && <ChartKey bucket="spend" solid="Spent" dotted={guideName} />}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
