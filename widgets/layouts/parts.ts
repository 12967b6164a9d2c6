import type { FigureFace, Line, Tile, WidgetIcon, WidgetRoute } from '@/core/whole/widgets/face';
import type { Ink } from '../view/inks';
import { type BoxNode, column, icon, type Length, row, type ViewNode } from '../view/nodes';
import { text } from '../view/text';

export const PAD = 14;
export const TAP_HEIGHT = 44;
/** A medium widget's right half. */
export const SIDE_WIDTH = 152;
export const WHOLE = { width: 'fill', height: 'fill' } as const;

export const urlOf = (route: WidgetRoute): string => `teenbudget://${route}`;
export const linkTo = (route: WidgetRoute, label: string): BoxNode['link'] => ({ url: urlOf(route), label });

/** The inks for what sits directly on a card. */
export type Ground = Record<
  'text' | 'muted' | 'fine' | 'low' | 'over' | 'track' | 'pill' | 'onPill' | 'tile',
  Ink
>;

export const ON_CARD: Ground = {
  text: 'text',
  muted: 'muted',
  fine: 'accent',
  low: 'warning',
  over: 'danger',
  track: 'border',
  pill: 'primary',
  onPill: 'onPrimary',
  tile: 'tint',
};

export const ON_HERO: Ground = {
  text: 'onHero',
  muted: 'onHeroMuted',
  fine: 'onHero',
  low: 'heroWarning',
  over: 'heroDanger',
  track: 'heroTrack',
  pill: 'heroTrack',
  onPill: 'onHero',
  tile: 'heroTile',
};

export function iconLine(line: Line, ink: Ink, width: number, iconInk = ink): ViewNode {
  return row({ gap: 4 }, icon(line.icon, 12, iconInk), text(line.text, 12, ink, { fit: width - 16 }));
}

/** Payday is the one day that the widget raises its voice. */
export function footer({ footer: line }: { footer: Line }, ground: Ground, width: number): ViewNode {
  if (line.icon !== 'payday') return iconLine(line, ground.text, width, ground.fine);
  return row(
    { height: 19, padX: 7, radius: 9.5, fill: ground.pill },
    iconLine(line, ground.onPill, width - 14),
  );
}

export function heading({ heading, headingIcon, level }: FigureFace, ground: Ground): ViewNode {
  const ink = level === 'fine' ? ground.muted : ground[level];
  return row(
    { gap: 4 },
    headingIcon && icon(headingIcon, 12, ink),
    text(heading.toUpperCase(), 11, ink, { weight: 'bold', tracking: 0.7 }),
  );
}

export function figure(face: FigureFace, ground: Ground, size: number, width: number): ViewNode {
  const ink = face.state === 'stale' ? ground.muted : face.level === 'over' ? ground.over : ground.text;
  const tracking = -size / 45;
  return text(face.figure, size, ink, { weight: 'bold', tracking, fit: width, speaks: true });
}

export function shareBar({ share, state, level }: FigureFace, ground: Ground, height = 6): ViewNode {
  return {
    kind: 'bar',
    share,
    height,
    ink: ground[state === 'stale' ? 'muted' : level],
    track: ground.track,
  };
}

export function tile(
  { icon: name, title, caption, route }: Tile,
  ground: Ground,
  { width, height }: { width: number; height: Length },
): BoxNode {
  return row(
    {
      width: 'fill',
      height,
      padX: 10,
      gap: 7,
      fill: ground.tile,
      radius: 14,
      link: linkTo(route, caption ? `${title}, ${caption}` : title),
    },
    icon(name, 16, ground.fine),
    column(
      { width: 'fill', gap: 1 },
      text(title, 12, ground.text, { lines: caption === null ? 2 : 1 }),
      caption !== null && text(caption, 11, ground.muted, { weight: 'regular', fit: width - 43 }),
    ),
  );
}

/** The two things that people open the app to do. */
export function shortcuts(width: Length, height: number): ViewNode[] {
  const shortcut = (name: WidgetIcon, word: string, label: string, route: WidgetRoute): ViewNode =>
    column(
      { width, height, gap: 2, center: true, fill: 'primary', radius: 14, link: linkTo(route, label) },
      icon(name, 16, 'onPrimary'),
      text(word, 11, 'onPrimary'),
    );
  return [
    shortcut('paycheck', 'Paycheck', 'Log paycheck', '/log-income'),
    shortcut('expense', 'Expense', 'Add expense', '/add-expense'),
  ];
}
