import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Fastify from 'fastify';
import { decodeJwt, jwtVerify, SignJWT } from 'jose';

const PUSH_ACCOUNT = 'push@example.com';
const PURCHASES = '/androidpublisher/v3/applications/app.teenbudgetplanner/purchases';

/** A stand-in for Google's token, key and purchase endpoints, written from their documentation. */
export async function startPlayServer(folder: string) {
  const [account, google] = [0, 1].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
  const play = { purchases: new Map(), acknowledged: [], voided: [], failing: null };
  const app = Fastify({ forceCloseConnections: true });

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, body) => body,
  );
  app.addHook('onRequest', async ({ url, headers }, reply) => {
    if (play.failing && url.includes(play.failing)) return reply.code(503).send({});
    if (url.startsWith(PURCHASES) && headers.authorization !== 'Bearer granted')
      return reply.code(401).send({});
  });
  app.get('/keys', async () => ({ keys: [google.publicKey.export({ format: 'jwk' })] }));
  app.post('/token', async ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion');
    const currentDate = new Date(decodeJwt(assertion).iat * 1000);
    const { payload } = await jwtVerify(assertion, account.publicKey, {
      audience: `${url}/token`,
      currentDate,
    });
    return { access_token: payload.scope.endsWith('/androidpublisher') ? 'granted' : '', expires_in: 3600 };
  });
  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => {
    return play.purchases.get(params.token) ?? reply.code(400).send({});
  });
  app.get(`${PURCHASES}/voidedpurchases`, async ({ query: { type, startTime, endTime, token = 0 } }) => {
    const all = play.voided.filter(({ at }) => type === '1' && at >= +startTime && at <= +endTime);
    if (all.length === 0) return {};
    const tokenPagination = all[+token + 1] && { nextPageToken: `${+token + 1}` };
    return { voidedPurchases: [{ purchaseToken: all[token].token }], tokenPagination };
  });
  app.post(`${PURCHASES}/subscriptions/:product/tokens/:call`, async ({ params }, reply) => {
    const token = params.call.replace(/:acknowledge$/, '');
    play.acknowledged.push(token);
    play.purchases.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return reply.code(204).send();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const keyFile = join(folder, 'play.json');
  const private_key = account.privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    keyFile,
    JSON.stringify({ client_email: 'api@example.com', private_key, token_uri: `${url}/token` }),
  );

  return Object.assign(play, {
    env: {
      PLAY_SERVICE_ACCOUNT: keyFile,
      PLAY_PUSH_ACCOUNT: PUSH_ACCOUNT,
      PLAY_API_URL: url,
      PLAY_PUSH_KEYS_URL: `${url}/keys`,
    },
    pushToken: (claims) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        email: PUSH_ACCOUNT,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(google.privateKey),
    close: () => app.close(),
  });
}
