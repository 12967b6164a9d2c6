import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const USUAL_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.teenbudgetplanner' },
  google: { iss: 'https://accounts.google.com', aud: 'web-client' },
};

/**
 * A stand-in for Apple and Google on loopback. It serves a key set for each, and a Google sign-in page that
 * answers at once with `pageClaims`. Apple's token endpoints check the client secret, and keep `appleGrants`.
 */
export async function startIdentityProvider(now = () => new Date()) {
  const keys = { apple: await generateKeyPair('RS256'), google: await generateKeyPair('RS256') };

  function sign(provider, claims, { key = keys[provider].privateKey, header = {} } = {}) {
    const iat = Math.floor(now().getTime() / 1000);
    return new SignJWT({ ...USUAL_CLAIMS[provider], sub: randomUUID(), iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: provider, ...header })
      .sign(key);
  }

  const teamKey = await generateKeyPair('ES256', { extractable: true });

  async function answerForApple(action, form) {
    const { protectedHeader } = await jwtVerify(form.get('client_secret'), teamKey.publicKey, {
      issuer: 'TEAM',
      subject: form.get('client_id'),
      audience: USUAL_CLAIMS.apple.iss,
      requiredClaims: ['iat', 'exp'],
      currentDate: now(),
    });
    if (protectedHeader.kid !== 'KEY') throw new Error('invalid_client');
    if (action === 'revoke') return void standIn.appleGrants.delete(form.get('token'));
    if (form.get('grant_type') !== 'authorization_code') throw new Error('unsupported_grant_type');
    const refresh_token = `refresh-${form.get('code')}`;
    standIn.appleGrants.add(refresh_token);
    return JSON.stringify({ refresh_token });
  }

  const http = createServer(async (request, response) => {
    const { pathname, searchParams: query } = new URL(request.url, url);
    const provider = pathname.match(/^\/(apple|google)\/keys$/)?.[1];
    if (provider && !standIn.isDown) {
      const key = { ...(await exportJWK(keys[provider].publicKey)), kid: provider, alg: 'RS256', use: 'sig' };
      response.end(JSON.stringify({ keys: [key] }));
    } else if (pathname === '/google/auth') {
      const claims = { ...standIn.pageClaims, aud: query.get('client_id'), nonce: query.get('nonce') };
      const answer = new URLSearchParams({
        state: query.get('state'),
        id_token: await sign('google', claims),
      });
      response.writeHead(302, { location: `${query.get('redirect_uri')}#${answer}` }).end();
    } else if (pathname.startsWith('/apple/auth/') && !standIn.isDown) {
      await answerForApple(pathname.split('/').at(-1), new URLSearchParams(await text(request))).then(
        (body) => response.end(body),
        () => response.writeHead(400).end(),
      );
    } else response.writeHead(503).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  const standIn = {
    isDown: false,
    pageClaims: {},
    appleGrants: new Set(),
    env: {
      APPLE_CLIENT_ID: USUAL_CLAIMS.apple.aud,
      APPLE_KEYS_URL: `${url}/apple/keys`,
      APPLE_AUTH_URL: `${url}/apple/auth`,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: await exportPKCS8(teamKey.privateKey),
      GOOGLE_WEB_CLIENT_ID: USUAL_CLAIMS.google.aud,
      GOOGLE_IOS_CLIENT_ID: 'ios-client',
      GOOGLE_KEYS_URL: `${url}/google/keys`,
      GOOGLE_AUTH_URL: `${url}/google/auth`,
      GOOGLE_TOKEN_URL: `${url}/google/token`,
    },
    /** What the app posts to /auth/store after the provider's sheet. */
    async signInBody(provider, claims = {}, signing = {}) {
      const nonce = randomUUID();
      const hashed = createHash('sha256').update(nonce).digest('hex');
      return { provider, nonce, identityToken: await sign(provider, { nonce: hashed, ...claims }, signing) };
    },
    close() {
      http.close();
      http.closeAllConnections();
    },
  };
  return standIn;
}
