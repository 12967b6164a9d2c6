import type { Ledger } from '@/core/basics/ledger/ledger';
import type { GameSetting } from './records';

export type GameChoices = Omit<GameSetting, 'id'>;

export const USUAL_CHOICES: GameChoices = {
  celebrations: 'full',
  haptics: true,
  paydayReminder: true,
  deadlineReminder: true,
  billReminder: true,
  checkInReminder: false,
  flameStyle: 'classic',
  accent: 'aubergine',
};

export const gameChoicesOf = (ledger: Ledger): GameChoices => ledger.all('gameSettings')[0] ?? USUAL_CHOICES;
