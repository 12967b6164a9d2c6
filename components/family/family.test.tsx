import { changeTeenSplit, encourage } from '@/core/features/family/parentChanges';
import { summaryFor } from '@/core/features/family/summary';
import { playPayday } from '@/core/features/game/testing/playing';
import { nameId } from '@/core/basics/ids';
import { testBudget } from '@/core/testing/testBudget';
import { press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';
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

it('lands a parent with no budget on Family, and keeps a refused code', async () => {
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

it('leads a parent who picked “Just me” to where a code goes', async () => {
  await renderApp({ url: '/family', prepare: ({ routes }) => (routes['GET /api/family'] = () => NO_FAMILY) });
  await press(/^Are you the parent/);
  await press(/^A parent/);
  await press('submit');
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

it('shows a parent each teen’s progress, and asks before dropping a note that is not sent', async () => {
  const teen = testBudget();
  playPayday(teen);
  await renderApp({
    budget: testBudget({ role: 'parent' }),
    prepare({ routes }) {
      routes['GET /api/family'] = () => ({ ...NO_FAMILY, teens: [{ linkId: '1', name: 'Maya', since: '' }] });
      routes['GET /api/family/links/1/summary'] = () => ({
        name: 'Maya',
        ...summaryFor(teen.ledger, DANA.id, teen.today),
      });
    },
  });
  await press('Maya, $100 put into Save · 1-payday streak');
  await type('Your note', 'x'.repeat(282));
  expect(screen.getByText('That’s 2 characters too many.')).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('x'.repeat(282));
});
