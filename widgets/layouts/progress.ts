import type { ProgressFace } from '@/core/whole/widgets/face';
import { type BoxNode, column, icon, row, spacer, type ViewNode } from '../view/nodes';
import { text } from '../view/text';
import { SIZES } from './families';
import { footer, type Ground, ON_CARD, ON_HERO, PAD, SIDE_WIDTH, tile, WHOLE } from './parts';

const ON_GOAL: Ground = { ...ON_CARD, fine: 'goals', tile: 'goalsTint' };
const ON_STREAK: Ground = { ...ON_HERO, fine: 'heroFlame' };

const disc = (size: number) => ({ width: size, height: size, radius: size / 2, center: true });

/** Small enough that no word breaks across lines, while it can still be read. */
const nameSize = (name: string, fit: number): number =>
  Math.max(10, Math.min(...name.split(' ').map((word) => text(word, 13, 'text', { fit }).size)));

function goalTop(face: ProgressFace, width: number): ViewNode[] {
  return [
    row(
      { width: 'fill', gap: 8 },
      column({ ...disc(32), fill: 'goalsTint' }, icon(face.icon, 17, 'goals')),
      column({ width: 'fill' }, text(face.title, nameSize(face.title, width - 40), 'text', { lines: 2 })),
    ),
    spacer,
    text(face.figure, 32, 'text', { weight: 'bold', tracking: -0.7, fit: width }),
  ];
}

function streakTop(face: ProgressFace, width: number): ViewNode[] {
  return [
    row(
      { gap: 8 },
      column(
        { ...disc(48), fill: 'heroTile' },
        icon(face.icon, 30, face.isLit ? 'heroFlame' : 'onHeroMuted'),
      ),
      text(face.figure, 42, 'onHero', { weight: 'bold', tracking: -1, fit: width - 56 }),
    ),
    spacer,
    text(face.title, 14, 'onHero', { weight: 'bold', fit: width }),
    spacer,
  ];
}

/** The Goal and Streak widgets. The medium one adds two tiles beside the small one. */
export function progress(face: ProgressFace, isWide: boolean): BoxNode {
  const isGoal = face.state === 'goal';
  const ground = isGoal ? ON_GOAL : ON_STREAK;
  const width = isWide ? SIZES.medium.width - 3 * PAD - SIDE_WIDTH : SIZES.small.width - 2 * PAD;
  return row(
    { ...WHOLE, pad: PAD, gap: PAD, fill: isGoal ? 'card' : 'hero' },
    column(
      WHOLE,
      ...(isGoal ? goalTop : streakTop)(face, width),
      column(
        { width: 'fill', gap: 5 },
        text(face.note, 11, ground.muted, { fit: width, speaks: true }),
        { kind: 'bar', share: face.share, height: 6, ink: ground.fine, track: ground.track },
        footer(face, ground, width),
      ),
    ),
    isWide &&
      column(
        { width: SIDE_WIDTH, height: 'fill', gap: 6 },
        ...face.tiles.map((each) => tile(each, ground, { width: SIDE_WIDTH, height: 'fill' })),
      ),
  );
}
