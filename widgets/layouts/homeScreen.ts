import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { FigureFace } from '@/core/whole/widgets/face';
import { type BoxNode, column, icon, row, spacer, type ViewNode } from '../view/nodes';
import { text } from '../view/text';
import { SIZES } from './families';
import {
  figure,
  footer,
  heading,
  iconLine,
  linkTo,
  ON_CARD,
  ON_HERO,
  PAD,
  shareBar,
  shortcuts,
  SIDE_WIDTH,
  TAP_HEIGHT,
  tile,
  WHOLE,
} from './parts';

const GAP = 6;

/** The bar already shows the share, so its words give way to the figure's age. */
const barWords = (face: FigureFace): string => face.age ?? face.shareText;

function summary(face: FigureFace, width: number, setAside: string | null = null): BoxNode {
  const notes = [face.note, setAside].filter((note) => note !== null);
  return column(
    WHOLE,
    heading(face, ON_CARD),
    figure(face, ON_CARD, 34, width),
    ...notes.map((note) => text(note, 12, 'muted', { weight: 'regular', fit: width })),
    spacer,
    column(
      { width: 'fill', gap: 5 },
      setAside === null && text(barWords(face), 11, 'muted', { fit: width }),
      shareBar(face, ON_CARD),
      footer(face, ON_CARD, width),
    ),
  );
}

export function small(face: FigureFace): BoxNode {
  // It has room for one of the two, and a figure's age matters more.
  const setAside = face.age === null ? face.setAside : null;
  return column({ ...WHOLE, pad: PAD, fill: 'card' }, summary(face, SIZES.small.width - 2 * PAD, setAside));
}

export function medium(face: FigureFace): BoxNode {
  const { setAside, streak } = face;
  return row(
    { ...WHOLE, pad: PAD, gap: PAD, fill: 'card' },
    summary(face, SIZES.medium.width - 3 * PAD - SIDE_WIDTH),
    column(
      { width: SIDE_WIDTH, height: 'fill', gap: GAP },
      setAside !== null
        ? iconLine({ icon: 'bill', text: setAside }, 'text', SIDE_WIDTH, 'accent')
        : streak !== null && iconLine({ icon: 'streak', text: streak }, 'text', SIDE_WIDTH, 'flame'),
      tile(face.next, ON_CARD, { width: SIDE_WIDTH, height: 'fill' }),
      row({ width: 'fill', gap: GAP }, ...shortcuts('fill', TAP_HEIGHT)),
    ),
  );
}

function hero(face: FigureFace): ViewNode {
  const width = SIZES.large.width - 2 * 16;
  const note = [face.note, face.setAside].filter(Boolean).join(' · ');
  return column(
    { ...WHOLE, pad: PAD, padX: 16, fill: 'hero' },
    row(
      { width: 'fill' },
      heading(face, ON_HERO),
      spacer,
      face.streak !== null && iconLine({ icon: 'streak', text: face.streak }, 'onHero', 140, 'heroFlame'),
    ),
    figure(face, ON_HERO, 45, width),
    note !== '' && text(note, 12, 'onHeroMuted', { weight: 'regular', fit: width }),
    spacer,
    column(
      { width: 'fill', gap: GAP },
      shareBar(face, ON_HERO),
      row({ width: 'fill' }, footer(face, ON_HERO, 160), spacer, text(barWords(face), 12, 'onHeroMuted')),
    ),
  );
}

function bucketTile({ bucket, amount }: FigureFace['buckets'][number]): ViewNode {
  const name = BUCKET_NAMES[bucket];
  const link = linkTo(`/bucket/${bucket}`, amount.includes('$') ? `${name}, ${amount}` : name);
  return row(
    { width: 'fill', height: 46, padX: 10, gap: 7, fill: `${bucket}Tint`, radius: 14, link },
    icon(bucket, 16, bucket),
    column({ width: 'fill' }, text(name, 11, bucket), text(amount, 15, 'text', { weight: 'bold', fit: 102 })),
  );
}

export function large(face: FigureFace): BoxNode {
  const buckets = face.buckets.map(bucketTile);
  const line = (...tiles: ViewNode[]): ViewNode => row({ width: 'fill', gap: GAP }, ...tiles);
  return column(
    { ...WHOLE, fill: 'card' },
    hero(face),
    column(
      { width: 'fill', pad: 12, gap: GAP },
      line(...buckets.slice(0, 2)),
      line(...buckets.slice(2)),
      line(tile(face.next, ON_CARD, { width: 145, height: 46 }), line(...shortcuts('fill', 46))),
    ),
  );
}
