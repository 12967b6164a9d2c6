import {
  isEligibleForAgeFeaturesAsync,
  requestAgeRangeAsync,
  requestAgeSignalsAccessAsync,
} from 'expo-age-range';
import { press, renderApp, screen, type } from '@/src/testing/renderApp';

const declined = () => Promise.reject(new Error('Declined'));
const range = (lowerBound, upperBound) => async () => ({ lowerBound, upperBound });

test.each([
  ['Apple says under 13', true, null, range(null, 12), /13 or older/],
  ['Google says under 13', null, 'SHARED', range(0, 12), /13 or older/],
  ['a required range is not shared', true, null, declined, /check your age range/],
  ['Google has yet to verify', null, 'VERIFICATION_REQUIRED', declined, /Open the Play Store/],
  ['the store says 13 or over', true, null, range(13, null), null],
  ['the store requires no check', false, 'NOT_SHARED', declined, null],
])('when %s', async (_, apple, google, answer, refusal) => {
  isEligibleForAgeFeaturesAsync.mockResolvedValue(apple);
  requestAgeSignalsAccessAsync.mockResolvedValue(google);
  requestAgeRangeAsync.mockImplementation(answer);
  const server = await renderApp({ budget: null });
  await type('email', 'sam@example.com');
  await press('submit');
  expect(await (refusal ? screen.findByText(refusal) : screen.findByTestId('code'))).toBeOnTheScreen();
  expect(server.calls.includes('POST /auth/code')).toBe(!refusal);
});
