import { button, openFromMore, signUp } from './support/actions';
import { inTestStore, startTrial } from './support/plans';
import { expect, test } from './support/test';

/** Calls the API as the user who is signed in on this page. */
async function postAs(page, path, data = {}) {
  const [sync] = await Promise.all([page.waitForRequest('**/sync'), page.reload()]);
  const headers = { authorization: sync.headers().authorization };
  return (await page.request.post(path, { headers, data })).json();
}

test('a teen asks for Family and is covered, and is then warned before buying, as is a second parent', async ({
  page: teen,
  server,
  newDevice,
}) => {
  const [mom, dad] = [await newDevice(), await newDevice()];
  await signUp(teen, server, { role: 'teen', name: 'Maya' });
  for (const [parent, name] of [
    [mom, 'Mom'],
    [dad, 'Dad'],
  ]) {
    await signUp(parent, server, { role: 'parent', name });
    await postAs(parent, '/api/family/join', await postAs(teen, '/api/family/invites'));
  }

  await teen.goto('/paywall');
  for (const name of ['Dad', 'Mom']) {
    await button(teen, `Ask ${name} to pay`).click();
    await expect(button(teen, `Ask ${name} to pay`)).toBeHidden();
  }
  await dad.goto('/');
  await button(dad, 'Tell Maya not now').click();
  await expect(dad.getByTestId('ask-notice')).toBeHidden();
  await teen.goto('/');
  await expect(teen.getByText('Dad said not now to Family')).toBeAttached();

  await mom.goto('/');
  await button(mom, 'See the price of Family for Maya').click();
  await startTrial(mom, 'family');
  await expect(mom.getByTestId('my-plan')).toContainText(/Maya.*Covered by your plan/);

  await dad.goto('/paywall');
  await expect(dad.getByTestId('paywall')).toContainText('Their plan covers Maya');
  await dad.getByTestId('submit').click();
  await button(dad, 'Not now').click();

  await teen.goto('/');
  await expect(teen.getByText('Mom’s Family plan covers you')).toBeAttached();
  await openFromMore(teen, 'My plan');
  await expect(teen.getByTestId('my-plan')).toContainText('Covered by Mom. You pay nothing.');
  await button(teen, 'See plans').click();
  await expect(teen.getByTestId('paywall')).toContainText('You’re already covered');

  await inTestStore(mom, 'Expire now');
  await teen.goto('/');
  await expect(teen.getByTestId('plan-notice')).toContainText('Your parent’s plan has ended');
});
