import { type Href, router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { gameReminders } from '@/core/reminders/gameReminders';
import { startGame, usePlaying } from '@/src/game/queue';
import { watchReduceMotion } from '@/src/game/settings';
import { notifier } from '@/src/platform/notifier';
import { refreshPermission } from '@/src/reminders/permission';
import { useReminders } from '@/src/reminders/useReminders';
import { useLedger } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { BadgeNote } from './BadgeNote';
import { Overlay } from './Overlay';
import { loadArtSoon } from './useArt';

export function GameLayer(): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const playing = usePlaying();

  useEffect(() => (userId ? startGame(userId) : undefined), [userId]);
  useEffect(() => watchReduceMotion(), []);
  useEffect(() => loadArtSoon(), []);

  return (
    <>
      <Reminders />
      {playing?.kind === 'note' && <BadgeNote key={playing.key} note={playing} />}
      {playing && playing.kind !== 'note' && <Overlay celebration={playing} />}
    </>
  );
}

function Reminders(): null {
  useReminders('game', gameReminders(useLedger(), useToday()));
  useEffect(() => notifier.onOpen((route) => router.navigate(route as Href)), []);
  useEffect(() => {
    // Permission can be changed in the device's settings while the app is away.
    const foreground = AppState.addEventListener('change', () => void refreshPermission());
    return () => foreground.remove();
  }, []);
  return null;
}
