import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Bucket } from '@/core/features/buckets/buckets';
import type { BucketProjection } from '@/core/features/projections/projections';
import { useColors } from '@/src/theme/theme';
import { CHART_HEIGHT, chartShape } from './chartShape';

export const STROKE = { strokeWidth: 3, strokeLinecap: 'round', fill: 'none' } as const;
export const DOTTED = '1 7';

interface ProjectionChartProps {
  bucket: Bucket;
  projection: BucketProjection;
  todayShare: number;
  label: string;
}

export function ProjectionChart({
  bucket,
  projection,
  todayShare,
  label,
}: ProjectionChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { ink, tint } = colors.buckets[bucket];
  const { history, area, today, yearEnd, guides } = chartShape(projection, todayShare, width);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={area} fill={tint} />
          {guides.map((y, index) => (
            <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Path d={history} stroke={ink} {...STROKE} />
          <Line
            x1={today.x}
            y1={today.y}
            x2={yearEnd.x}
            y2={yearEnd.y}
            stroke={ink}
            strokeDasharray={DOTTED}
            {...STROKE}
          />
          <Circle cx={yearEnd.x} cy={yearEnd.y} r={4.5} fill={colors.card} stroke={ink} strokeWidth={2.5} />
          <Circle cx={today.x} cy={today.y} r={5.5} fill={ink} />
        </Svg>
      )}
    </View>
  );
}

interface ChartKeyProps {
  bucket: Bucket;
  solid?: string;
  dotted?: string;
}

export function ChartKey({ bucket, solid = 'So far', dotted = 'Projected' }: ChartKeyProps): ReactElement {
  const { ink } = useColors().buckets[bucket];
  return (
    <Row wrap gap="card" style={styles.key}>
      {[
        { name: solid, dashes: undefined },
        { name: dotted, dashes: DOTTED },
      ].map(({ name, dashes }) => (
        <Row key={name} gap="sm">
          <Svg width={22} height={4}>
            <Line x1={2} x2={20} y1={2} y2={2} stroke={ink} strokeDasharray={dashes} {...STROKE} />
          </Svg>
          <Text variant="caption" tone="muted" style={layout.shrink}>
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT }, key: { justifyContent: 'center' } });
