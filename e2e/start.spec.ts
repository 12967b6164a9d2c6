import { addExpense, signUp } from './support/actions';
import { expect, test } from './support/test';

test('the app tries nothing that the page’s security policy forbids', async ({ page, server }) => {
  const forbidden = [];
  await page.exposeFunction('noteForbidden', (what) => forbidden.push(what));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => window.noteForbidden(blockedURI)),
  );
  await signUp(page, server);
  await addExpense(page, '12', 'Taco truck');
  await expect(page.getByTestId('safe-to-spend')).toHaveText('over by $12.00');
  expect(forbidden).toEqual([]);
});

test('zod and the commands are left to the later script', async ({ request, server }) => {
  const text = async (path) => (await request.get(server.url + path)).text();
  const paths = [...(await text('/')).matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const scripts = (await Promise.all(paths.map(text))).join();
  expect(['safe-to-spend', 'ZodError'].filter((word) => scripts.includes(word))).toEqual(['safe-to-spend']);
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('Home opens from the stored rows without the later script', async ({ page, server }) => {
    await signUp(page, server);
    const synced = page.waitForResponse(
      (response) => response.request().postData()?.includes('expense.add') ?? false,
    );
    await addExpense(page, '12', 'Taco truck');
    await synced;
    await page.route('**/later-*.js', (route) => route.abort());
    await expect(async () => {
      await page.reload();
      await expect(page.getByTestId('safe-to-spend')).toHaveText('over by $12.00', { timeout: 5_000 });
    }).toPass({ timeout: 20_000 });
  });
});
