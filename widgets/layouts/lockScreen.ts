import type { Face } from '@/core/whole/widgets/face';
import { type BoxNode, column, icon, row, type ViewNode } from '../view/nodes';
import { text } from '../view/text';
import { SIZES } from './families';
import { figure, heading, iconLine, ON_CARD, shareBar, WHOLE } from './parts';

/** The system's own gauge is this wide, whatever room it is given. */
const RING_SIZE = 58;

/** iOS takes the first image and the first text, and sets them in its own font. */
export function inline({ inline: line }: Face): BoxNode {
  const words = text(line.text, 15, 'text', { fit: SIZES.inline.width - 20, speaks: true });
  return row({ gap: 5 }, icon(line.icon, 15, 'text'), words);
}

export function circular(face: Face): BoxNode {
  const { dial } = face;
  const content = column(
    { center: true },
    'value' in dial ? text(dial.value, 20, 'text', { weight: 'bold', fit: 42 }) : icon(dial.icon, 17, 'text'),
    text(dial.caption, 10, 'text', { fit: 36, speaks: true }),
  );
  const share = 'share' in face ? face.share : 0;
  return column({ ...WHOLE, center: true }, { kind: 'ring', share, size: RING_SIZE, content });
}

function rectangleLines(face: Face): ViewNode[] {
  const { width } = SIZES.rectangular;
  if ('buckets' in face) {
    return [
      column({}, heading(face, ON_CARD), figure(face, ON_CARD, 21, width)),
      shareBar(face, ON_CARD, 5),
      iconLine(face.footer, 'text', width),
    ];
  }
  if ('tiles' in face) {
    return [
      row(
        { width: 'fill', gap: 5 },
        icon(face.icon, 17, 'text'),
        text(face.figure, 21, 'text', { weight: 'bold', speaks: true }),
        column({ width: 'fill' }, text(face.title, 11, 'muted', { lines: 2 })),
      ),
      { kind: 'bar', share: face.share, height: 5, ink: 'accent', track: 'border' },
      iconLine(face.footer, 'text', width),
    ];
  }
  return [
    text(face.title, 15, 'text', { weight: 'bold', lines: 2, speaks: true }),
    text(face.body, 12, 'muted', { weight: 'regular', lines: 2 }),
  ];
}

export const rectangular = (face: Face): BoxNode =>
  row(WHOLE, column({ width: 'fill', gap: 3 }, ...rectangleLines(face)));
