import { addExpense, signUp } from './support/actions';
import { expect, test } from './support/test';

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
