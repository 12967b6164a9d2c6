import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { fullAccount } from '../../account/testing/fullAccount';
import { testStoreSigners } from '../../db/schema/plans';
import { packageRoot } from '../../packageRoot';
import { startTestServer } from '../../testing/server';
import { dumpDatabase } from './databaseDump';
import { figuresOf, openDevice } from './device';

const AT = '2027-01-08T18:00:00.000Z';
const TODAY = '2027-01-08';

/** Leaves three entries in the outbox. The server has run the first, but its answer was lost. */
async function useWhileOffline(device) {
  const { engine } = device;
  const expense = { date: TODAY, bucket: 'spend', category: 'food' };
  await engine.run('expense.add', { ...expense, id: randomUUID(), amountCents: 400, merchant: 'Boba' });
  device.losesAnswers = true;
  await engine.sync().catch(() => undefined);
  await engine.run('expense.add', { ...expense, id: randomUUID(), amountCents: 1_250, merchant: 'Café Olé' });
  const gift = {
    amountCents: 10_000,
    date: TODAY,
    kind: 'gift',
    source: 'Nana',
    split: PRESET_SPLITS.balanced,
  };
  await engine.run('income.log', { ...gift, id: randomUUID() });
}

async function makeFixtures(name) {
  const server = await startTestServer({ now: AT });
  const { userId, token } = (await fullAccount(server)).teen;
  const account = { userId, token, today: TODAY, at: AT };

  const device = await openDevice(server.app, account);
  await device.engine.sync();
  await useWhileOffline(device);
  const witness = await openDevice(server.app, account);
  await witness.engine.sync();

  // It holds a private key, and the server makes a new one.
  await server.services.db.delete(testStoreSigners);

  const folder = join(packageRoot, 'server/storedFormats/testing/fixtures', name);
  const write = (file, content) => writeFileSync(join(folder, file), content);
  const storedUnder = (part) =>
    JSON.stringify(Object.fromEntries([...device.stored].filter(([key]) => key.includes(part))), null, 2);
  const figures = { inDatabase: figuresOf(witness, account), onDevice: figuresOf(device, account) };
  mkdirSync(folder, { recursive: true });
  write('database.sql.gz', gzipSync(await dumpDatabase(server.services.db)));
  write('cache.json.gz', gzipSync(storedUnder('/rows/')));
  write('outbox.json', `${storedUnder('/outbox/')}\n`);
  write('account.json', `${JSON.stringify({ ...account, ...figures }, null, 2)}\n`);
  await server.close();
  console.log(`Wrote ${folder}`);
}

const [name] = process.argv.slice(2);
if (!/^format-\d+$/.test(name ?? '')) throw new Error('Name the folder to write, such as format-2.');
void makeFixtures(name);
