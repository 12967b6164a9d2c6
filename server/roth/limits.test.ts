import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { PUBLISHED_LIMITS } from '@/core/features/roth/limits';
import { startTestServer } from '../testing';
import { seedLimits } from './annualLimits';
import { runLimitCommand } from './limitCommand';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('limits are seeded, and an admin’s edit outlives later start-ups', async () => {
  const user = await server.signIn();
  const limits = async () => (await user.get('/api/roth/limits')).json().limits;
  expect(await limits()).toEqual(PUBLISHED_LIMITS);

  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  await runLimitCommand(server.services, ['2027', '$7,600']);
  await runLimitCommand(server.services, ['2040', '9000']);
  expect(printed).toHaveBeenLastCalledWith('2040  $9,000');
  printed.mockRestore();

  await Promise.all([seedLimits(server.services.db), seedLimits(server.services.db)]);
  expect(await limits()).toEqual(
    expect.arrayContaining([
      { taxYear: 2027, rothLimitCents: 760_000 },
      { taxYear: 2040, rothLimitCents: 900_000 },
    ]),
  );
});

test.each([
  [['2028'], /Give a tax year and its limit/],
  [['28', '8000'], /Give a tax year and its limit/],
  [['2028', 'lots'], /numbers only/],
])('the command refuses %j', (args, message) =>
  expect(runLimitCommand(server.services, args)).rejects.toThrow(message),
);
