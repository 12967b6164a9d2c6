import type { Accent, FlameStyle } from '@/core/basics/look/styles';

/** A look that a level lets the user choose. It stays on if the level is later lost. */
export type Unlock = { level: number; name: string } & (
  { setting: 'flameStyle'; value: FlameStyle } | { setting: 'accent'; value: Accent }
);

export const UNLOCKS: Unlock[] = [
  { level: 1, setting: 'flameStyle', value: 'classic', name: 'Classic' },
  { level: 1, setting: 'accent', value: 'aubergine', name: 'Aubergine' },
  { level: 2, setting: 'flameStyle', value: 'blue', name: 'Blue' },
  { level: 3, setting: 'accent', value: 'ocean', name: 'Ocean' },
  { level: 4, setting: 'flameStyle', value: 'aurora', name: 'Aurora' },
  { level: 5, setting: 'accent', value: 'forest', name: 'Forest' },
  { level: 6, setting: 'flameStyle', value: 'cosmic', name: 'Cosmic' },
  { level: 7, setting: 'accent', value: 'sunset', name: 'Sunset' },
  { level: 8, setting: 'flameStyle', value: 'rose', name: 'Rose' },
  { level: 9, setting: 'accent', value: 'berry', name: 'Berry' },
  { level: 10, setting: 'flameStyle', value: 'gold', name: 'Gold' },
];

export const unlockAt = (level: number): Unlock | undefined =>
  UNLOCKS.find((unlock) => unlock.level === level);

/** "Blue flame", "Ocean accent" */
export const unlockTitle = ({ name, setting }: Unlock): string =>
  `${name} ${setting === 'flameStyle' ? 'flame' : 'accent'}`;
