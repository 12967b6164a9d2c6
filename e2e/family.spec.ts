import {
  addExpense,
  button,
  expectBuckets,
  logPaycheck,
  openFromMore,
  signUp,
  submit,
} from './support/actions';
import { expect, test } from './support/test';

test.use({ startTime: '2027-01-08T18:00:00Z' });

async function makeCode(teen) {
  await openFromMore(teen, 'Family');
  await button(teen, 'Make an invite code').click();
  return teen.getByTestId('invite-code').innerText();
}

async function enterCode(parent, code) {
  await parent.getByLabel('Invite code').fill(code);
  await button(parent, 'Link').click();
}

test('check 10: an invite entered after 49 hours is refused as expired', async ({
  page,
  server,
  newDevice,
  travelTo,
}) => {
  await signUp(page, server, { role: 'teen' });
  const code = await makeCode(page);
  await travelTo('2027-01-10T19:10:00Z');
  const parent = await newDevice();
  await signUp(parent, server, { role: 'parent' });
  await enterCode(parent, code);
  await expect(parent.getByText('That code has expired')).toBeVisible();
});

test('check 11: a parent’s split shows a banner and splits the next paycheck, and purchases stay private', async ({
  page: teen,
  server,
  newDevice,
}) => {
  await signUp(teen, server, { role: 'teen', name: 'Maya' });
  await addExpense(teen, '12.34', 'Secret Snacks');
  const code = await makeCode(teen);

  const parent = await newDevice();
  const received: Promise<string>[] = [];
  parent.on(
    'response',
    (response) => /\/(api|sync)/.test(response.url()) && received.push(response.text().catch(() => '')),
  );
  await signUp(parent, server, { role: 'parent', name: 'Dana' });
  await enterCode(parent, code.toLowerCase());
  await button(parent, 'Maya, See their progress').click();
  await button(parent, 'Change: Split').click();
  await parent.getByRole('radio', { name: /^Custom/ }).click();
  await parent.getByLabel('Spend percent').fill('40');
  await parent.getByLabel('Save percent').fill('30');
  await submit(parent);
  await expect(parent.getByText('Spend 40%')).toBeVisible();
  await parent.getByLabel('Your note').fill('Proud of you! <b>Really</b>');
  await button(parent, 'Send note').click();
  await expect(parent.getByText('You · Today')).toBeVisible();

  await teen.goto('/');
  await expect(teen.getByText('Dana changed your split')).toBeInViewport();
  await expect(teen.getByText('From 50/20/15/15 to 40/30/15/15')).toBeVisible();
  await expect(teen.getByText('Proud of you! <b>Really</b>')).toBeVisible();
  await logPaycheck(teen, '500');
  await expectBuckets(teen, ['$187.66', '$150.00', '$75.00', '$75.00']);

  await parent.goto('/activity');
  await expect(parent.getByText('Nothing here yet')).toBeVisible();
  expect((await Promise.all(received)).join()).not.toMatch(/Secret Snacks|:1234\b/);

  await openFromMore(teen, 'Family');
  await button(teen, 'Unlink Dana').click();
  await button(teen, 'Unlink').click();
  await expect(teen.getByText('Your parents')).toBeHidden();
  await parent.goto('/');
  await expect(parent.getByText('Maya is no longer linked')).toBeVisible();
  await expect(parent.getByText('Guide, don’t control')).toBeVisible();
});

test('Family says so when offline', async ({ page, context, server }) => {
  await signUp(page, server, { role: 'teen' });
  await context.setOffline(true);
  await openFromMore(page, 'Family');
  await expect(page.getByText('Offline — try again')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Make an invite code')).toBeVisible();
});
