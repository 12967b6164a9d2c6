import { press, renderApp, screen } from '@/src/testing/renderApp';

jest.mock('@/components/split/SchedulePicker', () => ({
  SchedulePicker() {
    throw new Error('A broken screen');
  },
}));

it('offers a way back from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ url: '/settings' });
  await press(/^Pay frequency/);
  expect(await screen.findByText('That screen hit a snag')).toBeOnTheScreen();
  await press('Back to Home');
  expect(await screen.findByTestId('safe-to-spend')).toBeOnTheScreen();
});
