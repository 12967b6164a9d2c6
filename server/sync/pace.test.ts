import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';
import { createPacer } from './pace';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));

let now, pacer;
beforeEach(() => {
  vi.mocked(sleep).mockClear();
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  [now, pacer] = [0, createPacer()];
});

async function restAfter(rows, userId = 'heavy') {
  const pace = pacer.paceOf(userId, { paidUpAt: 0 });
  pace.charge(rows);
  await pace.rest();
  return vi.mocked(sleep).mock.lastCall?.[0] ?? 0;
}

it('lets ten years of history through at full speed, and slows what follows while others are served', async () => {
  await restAfter(3, 'ordinary');
  expect([await restAfter(15_000), await restAfter(19_000)]).toEqual([0, 2_000]);
});

it('slows nobody who has the server to themselves', async () => {
  await restAfter(3, 'ordinary');
  now += 2_000;
  expect(await restAfter(500_000)).toBe(0);
});
