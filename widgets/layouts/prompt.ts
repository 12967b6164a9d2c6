import { BUCKETS } from '@/core/features/buckets/buckets';
import type { PromptFace } from '@/core/whole/widgets/face';
import { type BoxNode, column, icon, row, spacer } from '../view/nodes';
import { text } from '../view/text';
import type { HomeFamily } from './families';
import { PAD } from './parts';

const MEASURES = {
  small: { pad: PAD, disc: 36, title: 15, body: 12 },
  medium: { pad: PAD, disc: 44, title: 20, body: 13 },
  large: { pad: 22, disc: 58, title: 28, body: 15 },
};

/** A Home Screen widget with no figure to show. All of it is one target. */
export function prompt(face: PromptFace, family: HomeFamily): BoxNode {
  const { pad, disc, title, body } = MEASURES[family];
  const badge = (size: number) => ({ width: size, height: size, radius: size / 2, center: true });
  return column(
    { width: 'fill', height: 'fill', pad, gap: 3, fill: 'card' },
    row(
      { width: 'fill', gap: 6 },
      column({ ...badge(disc), fill: 'primary' }, icon(face.icon, disc / 2, 'onPrimary')),
      spacer,
      ...(family === 'small' ? [] : BUCKETS).map((bucket) =>
        column({ ...badge(32), fill: `${bucket}Tint` }, icon(bucket, 16, bucket)),
      ),
    ),
    spacer,
    text(face.title, title, 'text', { weight: 'bold', lines: 2, tracking: -0.3, speaks: true }),
    text(face.body, body, 'muted', { weight: 'regular', lines: 2 }),
  );
}
