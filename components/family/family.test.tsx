import { changeTeenSplit, encourage } from '@/core/features/family/parentChanges';
import { summaryFor } from '@/core/features/family/summary';
import { playPayday } from '@/core/features/game/testing/playing';
import { nameId } from '@/core/basics/ids';
import { NO_PLAN } from '@/core/features/plans/standing';
import { testBudget } from '@/core/testing/testBudget';
import { act, fireEvent, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';

const NO_FAMILY = { invites: [], parents: [], teens: [] };
const DANA = { id: nameId('dana'), name: 'Dana' };

it('tells a teen of a new split and a note, until each is read', async () => {
  await renderApp({
    prepare: (server) =>
      server.change((budget) => {
        changeTeenSplit(budget, DANA, { spend: 40, save: 30, invest: 15, goals: 15 });
        encourage(budget, DANA, nameId('note'), 'So proud of you');
      }),
  });
  expect(await screen.findByText(/From 50\/20\/15\/15 to 40\/30\/15\/15/)).toBeOnTheScreen();
  await press('Got it: Dana changed your split');
  await waitFor(() => expect(screen.queryByText('Dana changed your split')).toBeNull());
  expect(screen.getByText('So proud of you')).toBeOnTheScreen();
});

it('shows a teen what is shared before making a code', async () => {
  const invites = [];
  await renderApp({
    url: '/family',
    prepare({ routes }) {
      routes['GET /api/family'] = () => ({ ...NO_FAMILY, invites });
      routes['POST /api/family/invites'] = () =>
        invites.push({ linkId: '1', code: 'ABCD2345', expiresAt: '2027-01-10T12:00:00.000Z' });
    },
  });
  expect(await screen.findByText('They never see')).toBeOnTheScreen();
  await press('Make an invite code');
  expect(await screen.findByText('ABCD2345')).toBeOnTheScreen();
});

it('gives a parent with no budget a Home of their own, which keeps a refused code', async () => {
  await renderApp({
    budget: testBudget({ role: 'parent' }),
    prepare({ routes }) {
      routes['GET /api/family'] = () => NO_FAMILY;
      routes['POST /api/family/join'] = () =>
        new Failure(400, { field: 'code', message: 'That code has expired.' });
    },
  });
  await type('Invite code', 'abcd 2345');
  await press('Link');
  expect(await screen.findByText('That code has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('abcd 2345');
  expect(
    screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
  ).toEqual(['Home', 'More']);
  expect(screen.queryByTestId('safe-to-spend')).toBeNull();
});

it('takes a parent’s banner down when the teen picks another split', async () => {
  await renderApp({
    prepare: (server) =>
      server.change((budget) =>
        changeTeenSplit(budget, DANA, { spend: 60, save: 15, invest: 10, goals: 15 }),
      ),
  });
  await press('Change it');
  await press(/^Saver/);
  await press('submit');
  expect(await screen.findByLabelText(/^Spend bucket.*30%/)).toBeOnTheScreen();
  expect(screen.queryByText('Dana changed your split')).toBeNull();
});

it.each(['solo', 'teen'])('leads a parent who picked %s to where a code goes', async (role) => {
  await renderApp({
    url: '/family',
    budget: testBudget({ role }),
    prepare: ({ routes }) => (routes['GET /api/family'] = () => NO_FAMILY),
  });
  await press(/^Are you the parent/);
  await press(/^A parent/);
  await press('submit');
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

/** A parent's app, linked to Maya, who has finished one payday. */
async function openAsParent(prepare = (server) => {}) {
  const teen = testBudget();
  playPayday(teen);
  teen.today = '2027-01-09';
  const server = await renderApp({
    budget: testBudget({ role: 'parent' }),
    prepare(server) {
      Object.assign(server.routes, {
        'GET /api/family': () => ({ ...NO_FAMILY, teens: [{ linkId: '1', name: 'Maya', isNamed: true }] }),
        'GET /api/family/links/1/summary': () => ({
          name: 'Maya',
          ...summaryFor(teen.ledger, DANA.id, teen.today),
        }),
        'POST /api/family/links/1/encouragements': ({ id, message }) =>
          teen.change((rows) => encourage(rows, DANA, id, message)),
      });
      prepare(server);
    },
  });
  return { teen, server };
}

const nextPoll = () => act(() => jest.advanceTimersByTimeAsync(5_000));

it('tells a parent of the week and the split, and cheers with one tap', async () => {
  const { teen } = await openAsParent();
  expect(
    await screen.findByText('This week Maya split a paycheck and put $100 into Save.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Maya set the split to 50\/20\/15\/15 on Jan/)).toBeOnTheScreen();
  await press('Cheer Maya: Started a streak');
  await waitFor(() => expect(screen.queryByText('Started a streak')).toBeNull());
  expect(teen.ledger.all('encouragements')).toMatchObject([{ message: expect.stringContaining('streak') }]);
});

it('keeps an open summary current, and drops its figures for good when the teen unlinks', async () => {
  const { teen, server } = await openAsParent();
  await press(/^Maya, /);
  teen.earn(100_000);
  await nextPoll();
  expect(await screen.findByText('$750.00')).toBeOnTheScreen();

  server.routes['GET /api/family/links/1/summary'] = () =>
    new Failure(404, { message: 'That family link has ended.' });
  await nextPoll();
  expect(await screen.findByText('That family link has ended.')).toBeOnTheScreen();
  server.online = false;
  await nextPoll();
  expect(screen.queryByText('$750.00')).toBeNull();
});

it('brings a teen’s request to pay to their parent’s Home', async () => {
  const teens = [{ id: 'maya', name: 'Maya', coveredElsewhereUntil: null, asksThrough: '1' }];
  const { server } = await openAsParent((server) =>
    server.change((rows) =>
      rows.put('planStatuses', { ...NO_PLAN, id: rows.userId, teens, updatedAt: rows.at }),
    ),
  );
  server.routes['DELETE /api/family/links/1/ask-to-pay'] = () =>
    server.change((rows) => rows.update('planStatuses', rows.userId, { teens: [] }));
  await press('Tell Maya not now');
  await waitFor(() => expect(screen.queryByTestId('ask-notice')).toBeNull());
});

it('lets a teen read every note as it was typed, and answer one', async () => {
  const server = await renderApp({
    url: '/family',
    prepare(server) {
      server.routes['GET /api/family'] = () => NO_FAMILY;
      for (let count = 1; count <= 24; count++)
        server.change((rows) => encourage(rows, DANA, nameId(count), `Note ${count}\nLove, Dana`));
    },
  });
  await press('Show older notes');
  expect(screen.getAllByText(/^Note \d+\nLove, Dana$/, { normalizer: (text) => text })).toHaveLength(24);
  await act(async () => fireEvent.press(screen.getAllByLabelText('Answer “Thanks”')[0], { nativeEvent: {} }));
  expect(await screen.findByText('You answered “Thanks”')).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      server
        .ledger()
        .all('encouragements')
        .filter(({ reaction }) => reaction),
    ).toHaveLength(1),
  );
});

it('shows a parent each teen’s progress, and asks before dropping a note that is not sent', async () => {
  await openAsParent();
  await press('Maya, $100 put into Save · 1-payday streak');
  await type('Your note', 'x'.repeat(282));
  expect(screen.getByText('That’s 2 characters too many.')).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('x'.repeat(282));
});

it('sets a parent up in one step, and leaves a budget’s menus out', async () => {
  const budget = Object.assign(testBudget(), { history: [] });
  await renderApp({ budget, prepare: ({ routes }) => (routes['GET /api/family'] = () => NO_FAMILY) });
  await press(/^A parent/);
  await press('submit');
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  await press('More');
  expect(await screen.findByLabelText(/^My plan,/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Roth IRA,/)).toBeNull();
});
