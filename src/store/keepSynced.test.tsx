import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { syncNow, useBudget } from './budget';
import { keepSynced } from './keepSynced';

jest.mock('./budget', () => ({ ...jest.requireActual('./budget'), syncNow: jest.fn() }));

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  useBudget.setState({ ready: true, unsent: [] });
  stop = keepSynced();
});
afterEach(() => stop());

function pollsIn(minutes) {
  syncNow.mockClear();
  jest.advanceTimersByTime(minutes * 60_000);
  return syncNow.mock.calls.length;
}

it('polls every 15 seconds at first, every 5 minutes once quiet, and often again after a change', () => {
  expect(pollsIn(1)).toBe(4);
  pollsIn(29);
  expect(pollsIn(60)).toBe(12);
  useBudget.setState({ ledger: ledgerOf([]) });
  expect(pollsIn(1)).toBe(4);
});

it('does not back off while something waits to be sent', () => {
  useBudget.setState({ unsent: [{}] });
  expect(pollsIn(10)).toBe(40);
});
