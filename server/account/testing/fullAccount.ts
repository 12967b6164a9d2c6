import { randomUUID } from 'node:crypto';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { identities } from '../../db/schema/identities';
import { link, member } from '../../family/testing/family';
import { noteDownload } from '../../plans/consent';

async function succeed(request) {
  const answer = await request;
  if (answer.statusCode >= 400) throw new Error(`${answer.statusCode}: ${answer.body}`);
  return answer;
}

/** A teen with a row in every table, and the parent who is linked to them. */
export async function fullAccount(server, { parentName = 'Renée' } = {}) {
  const at = server.clock.now().toISOString();
  const day = at.slice(0, 10);
  const teen = await server.signIn();
  const extras = [
    ['celebration.markPlayed', { key: 'welcome' }],
    ['ownHandle.set', { app: 'venmo', handle: 'maya-saves' }],
    ['game.setChoices', { haptics: false }],
    ['goals.setFunding', { isOn: true, shares: null }],
    ['roth.setGrossIncome', { taxYear: Number(day.slice(0, 4)), amountCents: 420_000 }],
    ['job.add', { id: randomUUID(), name: 'Dog walking', payFrequency: 'varies' }],
    ['bucket.setStartingBalance', { bucket: 'save', amountCents: 7_500 }],
  ].map(([name, args]) => ({ id: randomUUID(), name, args, at, day }));
  for (const commands of [sampleCommands(day), extras]) {
    const { outcomes } = (await succeed(teen.post('/sync', { cursor: 0, commands }))).json();
    const refused = outcomes.filter(({ refusal }) => refusal);
    if (refused.length > 0) throw new Error(JSON.stringify(refused));
  }
  await server.services.db
    .insert(identities)
    .values({ provider: 'apple', subject: randomUUID(), userId: teen.userId });

  await buyPlan(teen, 'solo');
  const timeZone = 'UTC';
  const { url } = (await succeed(teen.post('/api/bank/link', { timeZone, returnTo: 'app' }))).json();
  await succeed(server.anonymous.post(url));
  await succeed(teen.post('/api/bank/sync', { timeZone }));

  const parent = await member(server, 'parent', parentName);
  const family = await link(teen, parent);
  await buyPlan(parent, 'family');
  await succeed(parent.put(`${family}/split`, { split: { spend: 40, save: 30, invest: 15, goals: 15 } }));
  await succeed(parent.post(`${family}/encouragements`, { id: randomUUID(), message: 'Proud of you 🎉' }));
  await succeed(parent.get(`${family}/summary`));
  await noteDownload(server.services, teen.userId, { environment: 'Production', id: randomUUID() });
  return { teen, parent };
}

async function buyPlan(user, plan) {
  const { signed } = (
    await succeed(user.post('/api/test-store/purchases', { plan, answer: 'approve' }))
  ).json();
  await succeed(user.post('/api/plans/receipts', signed.receipt));
}
