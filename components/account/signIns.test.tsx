import { secrets } from '@/src/platform/secrets';
import { restoreSession, useSession } from '@/src/store/session';
import { act, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';

const at = '2027-01-05T12:00:00.000Z';
const device = (name, isThis = false) => ({ id: name, name, isThis, signedInAt: at, lastUsedAt: at });

/** An account that was signed in to long ago. Its code is 123456. */
async function open(url) {
  const account = {
    providers: [],
    isConfirmed: false,
    devices: [device('iPhone', true), device('Pixel'), device('iPad')],
  };
  const keepDevices = (keeps) => () => void (account.devices = account.devices.filter(keeps));
  const withCode = (work) => (body) =>
    body.code === '123456' ? work(body) : new Failure(400, { message: 'Wrong code.', field: 'code' });
  const prepare = (server) => {
    account.user = server.signIn('maya@example.com').user;
    Object.assign(server.routes, {
      'GET /api/account': () => account,
      'DELETE /api/account': () => ({}),
      'DELETE /api/account/devices/Pixel': keepDevices(({ id }) => id !== 'Pixel'),
      'DELETE /api/account/devices': keepDevices(({ isThis }) => isThis),
      'POST /api/account/confirm': withCode(() => void (account.isConfirmed = true)),
      'PUT /api/account/email': withCode(({ email }) => void (account.user = { ...account.user, email })),
    });
  };
  return renderApp({ url, prepare });
}

async function enterCode(code) {
  await type('code', code);
  await press('submit');
}

test('one device is signed out, then all the others', async () => {
  await open('/devices');
  await press('Sign out Pixel');
  await press('Sign it out');
  await waitFor(() => expect(screen.queryByText('Pixel')).toBeNull());
  expect(screen.getByText('iPad')).toBeTruthy();
  await press('Sign out all others');
  await press('Sign them out');
  await screen.findByText(/signed in only here/);
});

test('the address changes after a code to the old one and a code to the new one', async () => {
  await open('/settings');
  await press(/^Change email/);
  await press('Email me a code');
  await enterCode('123456');
  await type('email', ' Maya@Home.example ');
  await press('submit');
  await enterCode('123456');
  await screen.findByText('You now sign in with maya@home.example.');
  await waitFor(async () => expect(await secrets.read('session')).toContain('maya@home.example'));
});

test('deleting waits for the right code', async () => {
  const server = await open('/delete-account');
  await press('Delete my account');
  await press('Delete for good');
  await press('Email me a code');
  await enterCode('000000');
  await screen.findByText('Wrong code.');
  expect(server.calls).not.toContain('DELETE /api/account');
  await enterCode('123456');
  await screen.findByText('This account was deleted');
});

test('sample data leads out to sign-in', async () => {
  await renderApp();
  const { user } = useSession.getState().session;
  await secrets.write('session', JSON.stringify({ token: 'sample', user: { ...user, isSample: true } }));
  await act(restoreSession);
  await press('Sample data. Start my own budget');
  await screen.findByTestId('email');
});
