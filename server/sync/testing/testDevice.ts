import { randomUUID } from 'node:crypto';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { openEngine } from '@/src/sync/engine';
import * as laterParts from '@/src/sync/laterParts';
import { memoryStorage } from '@/src/sync/testing/memoryStorage';

export const expense = (amountCents = 100, fields = {}) => ({
  id: randomUUID(),
  amountCents,
  merchant: 'Taco truck',
  date: '2027-01-08',
  bucket: 'spend',
  category: 'food',
  ...fields,
});

export const paycheck = () => ({
  ...expense(50_000),
  kind: 'paycheck',
  source: '',
  split: PRESET_SPLITS.balanced,
});

/** The real engine, calling the real route. It is offline until `sync` is called. */
export async function testDevice(
  user,
  { stored = new Map(), storage = memoryStorage(stored), send, now = () => new Date(2027, 0, 8, 12) } = {},
) {
  const device = {
    stored,
    requests: [],
    spent: () =>
      device.state.ledger
        .all('transactions')
        .map(({ amountCents }) => amountCents)
        .sort((a, b) => a - b),
    keysIn: (folder) => [...stored.keys()].filter((key) => key.includes(`/${folder}/`)),
    restarted: () => testDevice(user, { stored, now }),
  };
  const post = async (request) => {
    device.requests.push(request);
    const answer = await user.post('/sync', request);
    if (answer.statusCode !== 200) throw new Error(answer.body);
    return answer.json();
  };
  const engine = await openEngine({
    userId: user.userId,
    loadParts: async () => laterParts,
    storage,
    send: (request) => (send ? send(request, post) : post(request)),
    now,
    newId: randomUUID,
    onChange: (state) => (device.state = state),
  });
  return Object.assign(device, engine, { spend: (...args) => engine.run('expense.add', expense(...args)) });
}
