import { act, renderHook, waitFor } from '@testing-library/react-native';
import { incomeCelebration } from '@/core/features/game/celebrations';
import { celebrate, finishCelebration, startGame, usePlaying } from './queue';

test('celebrations play in order, notes last, and a restart keeps only those that had not begun', async () => {
  const playing = renderHook(() => usePlaying()?.key).result;
  let stop = startGame('maya');
  await act(async () => {
    celebrate({ kind: 'note', key: 'note', badges: ['leftover'], level: null });
    for (const id of ['a', 'b', 'b', 'c']) celebrate(incomeCelebration(id));
  });
  expect(playing.current).toBe('income/a');

  await act(async () => stop());
  expect(playing.current).toBeUndefined();
  await act(async () => void (stop = startGame('maya')));
  for (const key of ['income/b', 'income/c', 'note']) {
    await waitFor(() => expect(playing.current).toBe(key));
    await act(async () => finishCelebration(key));
  }
  expect(playing.current).toBeUndefined();
  await act(async () => stop());
});
