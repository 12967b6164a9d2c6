import type { ViewNode } from './nodes';

const MEASURES = new Set(['gap', 'pad', 'padX', 'width', 'height', 'radius', 'size', 'tracking']);

/** The same layout, drawn larger or smaller. */
export function scaled<Node extends ViewNode>(node: Node, factor: number): Node {
  return JSON.parse(JSON.stringify(node), (key, value) =>
    MEASURES.has(key) && typeof value === 'number' ? value * factor : value,
  );
}
