import { testBudget } from '@/core/testing/testBudget';
import { addGoal, CAR_ID, paidBudget } from '@/core/whole/widgets/testing/situations';
import { currentRoute, press, renderApp, screen, type } from '@/src/testing/renderApp';
import { urlOf } from '@/widgets/layouts/parts';

const SCREENS = [
  ['/log-income', /^Log (paycheck|income)$/i],
  ['/add-expense', 'Add expense'],
  ['/moves', /moves/i],
  ['/bills', /^Bills/],
  ['/streak', 'Streak'],
  ['/achievements', 'Achievements'],
  ['/goal-form', 'New goal'],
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

test.each([
  ['/goal', { id: CAR_ID }],
  ['/goal-entry', { goalId: CAR_ID }],
])('the Goal widget’s link to %s names its goal', async (name, params) => {
  const budget = paidBudget();
  addGoal(budget, 'First car', { id: CAR_ID });
  await renderApp({ url: urlOf(`${name}?${new URLSearchParams(params)}`), budget });
  await screen.findAllByText(/First car/);
  expect(currentRoute()).toMatchObject({ name, params });
});
