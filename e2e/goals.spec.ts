import { button, logPaycheck, openTab, signUp, submit } from './support/actions';
import { expect, test } from './support/test';

test.use({ startTime: '2027-01-08T17:00:00Z', timezoneId: 'America/Chicago' });

async function addGoal(page, fields) {
  await openTab(page, 'Goals');
  await button(page, 'New goal').click();
  for (const [label, text] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(text);
  await submit(page);
}

/** Closes a milestone celebration whenever one is in the way. */
const waveOffCelebrations = (page) =>
  page.addLocatorHandler(page.getByTestId('celebration-done'), (done) => done.click());

test('check 5: 200 of 1,000 saved, due in 100 days, at a dollar a day shows behind pace', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await waveOffCelebrations(page);
  await addGoal(page, {
    Name: 'Laptop',
    Target: '1,000',
    'Target date': '2027-04-18',
    'Already saved (optional)': '140',
  });
  await button(page, /^Laptop,/).click();
  await button(page, 'Add money').click();
  await page.getByTestId('amount').fill('60');
  await page.getByLabel('Date', { exact: true }).fill('2026-12-10');
  await submit(page);

  const pace = page.getByTestId('goal-pace');
  await expect(page.getByTestId('goal-saved')).toHaveText('$200.00');
  await expect(pace).toContainText('Behind pace');
  await expect(pace).toContainText('Needed a day$8.00');
  await expect(pace).toContainText('Saved a day, last 60 days$1.00');

  await button(page, 'Back').click();
  await button(page, /^Projections,/).click();
  await expect(button(page, /^Laptop, \$200 of \$1,000, Behind pace/)).toBeVisible();
  await expect(page.getByText(/no financial, investment or tax advice/)).toBeVisible();
});

test('a goal finished and bought offline keeps its trophy after a reload', async ({
  page,
  server,
  context,
}) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await waveOffCelebrations(page);
  await addGoal(page, { Name: 'Tickets', Target: '60' });
  await context.setOffline(true);
  await button(page, /^Tickets,/).click();
  await button(page, 'Add money').click();
  await button(page, 'Finish it · $60').click();
  await submit(page);
  await button(page, 'Bought it').click();
  await page.getByTestId('amount').fill('55');
  await submit(page);
  await expect(page.getByText('Bought it!')).toBeVisible();

  await context.setOffline(false);
  await page.goto('/goals');
  await expect(page.getByText('In your Goals bucket').locator('..')).toContainText('$20.00');
  await button(page, /^Trophy Case,/).click();
  await expect(button(page, 'Tickets, Bought Jan 8, $55')).toBeVisible();
});
