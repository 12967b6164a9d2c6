import { planStandingOf } from '@/core/features/plans/standing';
import { hasPremium } from '../access';

/** The plan as a device would show it after a sync, and whether the server would let a bank be linked. */
export async function planOf(server, user) {
  const { changes, cursor } = (await user.post('/sync', { cursor: 0, commands: [] })).json();
  const status = changes.find(({ table }) => table === 'planStatuses')?.row;
  const now = server.clock.now();
  return {
    ...planStandingOf(status, now.toISOString()),
    premium: await hasPremium(server.services.db, user.userId, now),
    cursor,
  };
}
