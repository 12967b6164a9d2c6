import { BUCKETS } from '@/core/buckets/buckets';
import type { PromptFace } from '@/core/widgets/face';
import { type BoxNode, column, icon, row, spacer } from '../view/nodes';
import { text } from '../view/text';
import type { HomeFamily } from './families';
import { PAD } from './parts';

/** A Home Screen widget with no figure to show. All of it is one target. */
export function prompt(face: PromptFace, family: HomeFamily): BoxNode {
  const [disc, title, body] = { small: [36, 15, 12], medium: [44, 20, 13], large: [58, 28, 15] }[family] as [
    number,
    number,
    number,
  ];
  const badge = (size: number) => ({ width: size, height: size, radius: size / 2, center: true });
  return column(
    { width: 'fill', height: 'fill', pad: family === 'large' ? 22 : PAD, gap: 3, fill: 'card' },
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
