import { testBudget } from '@/core/testing/testBudget';
import { paidBudget } from '@/core/whole/widgets/testing/situations';
import { currentRoute, press, renderApp, screen, type } from '@/src/testing/renderApp';
import { urlOf } from '@/widgets/layouts/parts';

const SCREENS = [
  ['/log-income', /^Log (paycheck|income)$/i],
  ['/add-expense', 'Add expense'],
  ['/moves', /moves/i],
  ['/bills', /^Bills/],
  ['/bucket/spend', 'Spend'],
  ['/bucket/save', 'Save'],
  ['/bucket/invest', 'Invest'],
  ['/bucket/goals', 'Goals'],
];

const findTitle = (name) => screen.findByRole('heading', { name });

test.each(SCREENS)(
  'a widget’s link to %s opens it from a cold start, with Home behind it',
  async (route, title) => {
    await renderApp({ url: urlOf(route), budget: paidBudget() });
    await findTitle(title);
    expect(currentRoute().path).toBe(route.slice(1));
    await press('Back');
    expect(await screen.findByTestId('safe-to-spend')).toHaveTextContent('$210.00');
  },
);

test('a widget’s own link opens Home, which offers widgets once', async () => {
  await renderApp({ url: urlOf('/'), budget: paidBudget() });
  await press('See widgets');
  await findTitle('Widgets');
  await press('Back');
  expect(await screen.findByTestId('safe-to-spend')).toHaveTextContent('$210.00');
  expect(screen.queryByLabelText('See widgets')).toBeNull();
});

test('a link that is opened while signed out leads to its screen after sign-in', async () => {
  await renderApp({
    url: urlOf('/add-expense'),
    budget: null,
    prepare(server) {
      server.signIn('maya@example.com');
      testBudget().history.forEach(server.run);
    },
  });
  await type('email', 'maya@example.com');
  await press('submit');
  await type('code', '123456');
  await press('submit');
  await findTitle('Add expense');
  expect(currentRoute().name).toBe('/add-expense');
});
