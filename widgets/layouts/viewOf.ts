import type { Face } from '@/core/whole/widgets/face';
import type { WidgetEntry } from '@/core/whole/widgets/snapshot';
import type { WidgetView } from '../view/nodes';
import type { Family, HomeFamily } from './families';
import { large, medium, small } from './homeScreen';
import { circular, inline, rectangular } from './lockScreen';
import { urlOf } from './parts';
import { progress } from './progress';
import { prompt } from './prompt';

const HOME_SCREEN = { small, medium, large };
const LOCK_SCREEN = { inline, circular, rectangular };

export const isHomeFamily = (family: Family): family is HomeFamily => family in HOME_SCREEN;

function rootOf(face: Face, family: Family): WidgetView['root'] {
  if (!isHomeFamily(family)) return LOCK_SCREEN[family](face);
  if ('buckets' in face) return HOME_SCREEN[family](face);
  return 'tiles' in face ? progress(face, family !== 'small') : prompt(face, family);
}

export function viewOf(entry: WidgetEntry, family: Family, isLocked = !isHomeFamily(family)): WidgetView {
  const face = isLocked ? entry.lock : entry.home;
  // With its own Paycheck button, the rest of a wide widget always opens Home.
  const hasShortcuts = 'buckets' in face && (family === 'medium' || family === 'large');
  return { root: rootOf(face, family), url: urlOf(hasShortcuts ? '/' : face.route), label: face.label };
}
