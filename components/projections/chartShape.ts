import type { BucketProjection } from '@/core/features/projections/projections';

export const CHART_HEIGHT = 132;
/** Keeps the line's ends and dots inside the drawing. */
const INSET = 7;

export interface Point {
  x: number;
  y: number;
}

export interface ChartShape {
  history: string;
  area: string;
  today: Point;
  yearEnd: Point;
  /** Heights of the guides: zero, then the value farthest from it. */
  guides: number[];
}

/** Places an amount, at a share of the way across. */
export const plotter =
  (low: number, high: number, width: number) =>
  (share: number, cents: number): Point => ({
    x: INSET + share * (width - 2 * INSET),
    y: CHART_HEIGHT - INSET - ((cents - low) / (high - low || 1)) * (CHART_HEIGHT - 2 * INSET),
  });

/** Level handles smooth the line without swinging past a real amount. */
export function smoothLine(points: Point[]): string {
  const curves = points.slice(1).map(({ x, y }, index) => {
    const before = points[index]!;
    const middle = (before.x + x) / 2;
    return `C${middle},${before.y} ${middle},${y} ${x},${y}`;
  });
  return `M${points[0]!.x},${points[0]!.y} ${curves.join(' ')}`;
}

export function chartShape(
  { history, yearEndCents }: BucketProjection,
  todayShare: number,
  width: number,
): ChartShape {
  const low = Math.min(0, yearEndCents, ...history);
  const high = Math.max(0, yearEndCents, ...history);
  const pointAt = plotter(low, high, width);
  const yOf = (cents: number): number => pointAt(0, cents).y;
  const points = history.map((cents, step) => pointAt((todayShare * step) / (history.length - 1), cents));
  const [first, today] = [points[0]!, points.at(-1)!];
  const line = smoothLine(points);
  return {
    history: line,
    area: `${line} V${yOf(0)} H${first.x} Z`,
    today,
    yearEnd: pointAt(1, yearEndCents),
    guides: [yOf(0), yOf(high >= -low ? high : low)],
  };
}
