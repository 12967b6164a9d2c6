import { testBudget } from '@/core/testing/testBudget';

/** A signed-in user who has finished onboarding. `push()` sends what was done to their `budget`. */
export async function member(server, role, displayName = '') {
  const user = await server.signIn();
  const budget = testBudget({ today: server.clock.now().toISOString().slice(0, 10), role, displayName });
  const push = () => user.post('/sync', { cursor: 0, commands: budget.history });
  await push();
  return { ...user, budget, push };
}

export const invite = async (teen) => (await teen.post('/api/family/invites')).json().code;

/** Answers the link's address. */
export async function link(teen, parent) {
  const { linkId } = (await parent.post('/api/family/join', { code: await invite(teen) })).json();
  return `/api/family/links/${linkId}`;
}
