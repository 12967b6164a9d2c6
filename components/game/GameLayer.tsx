import { type ReactElement, useEffect } from 'react';
import { startGame, usePlaying } from '@/src/game/queue';
import { watchReduceMotion } from '@/src/game/settings';
import { useSession } from '@/src/store/session';
import { BadgeNote } from './BadgeNote';
import { Overlay } from './Overlay';
import { loadArtSoon } from './useArt';

export default function GameLayer(): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const playing = usePlaying();

  useEffect(() => (userId ? startGame(userId) : undefined), [userId]);
  useEffect(() => watchReduceMotion(), []);
  useEffect(() => loadArtSoon(), []);

  return (
    <>
      {playing?.kind === 'note' && <BadgeNote key={playing.key} note={playing} />}
      {playing && playing.kind !== 'note' && <Overlay celebration={playing} />}
    </>
  );
}
