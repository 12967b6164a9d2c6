// `npm run test:package` runs this file against each installed copy too.
import { expectSafeToSpend, savePaycheck, signIn, signUp } from './support/actions';
import { test } from './support/test';

test('a new user’s first paycheck reaches a second device', async ({ page, server, newDevice }) => {
  const email = await signUp(page, server);
  await savePaycheck(page, '200');
  await expectSafeToSpend(page, '$100.00');

  const second = await newDevice();
  await signIn(second, server, email);
  await expectSafeToSpend(second, '$100.00');
});
