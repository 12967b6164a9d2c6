import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import * as x509 from '@peculiar/x509';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import jsrsasign from 'jsrsasign';
import { vi } from 'vitest';
import { createSigner, newKeyPair } from '../testStore/signer';

const ocspTime = (days) => new Date(Date.now() + days * 86_400_000).toISOString().replace(/\.\d+|[-:T]/g, '');

/** A signed answer about `subject`, from a responder that `issuer` has named. */
async function ocspAnswer(subject, issuer, keys, isRevoked) {
  const responder = await x509.X509CertificateGenerator.create({
    subject: 'CN=Responder',
    issuer: issuer.subject,
    publicKey: keys.publicKey,
    signingKey: keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.ocspSigning])],
  });
  const status = {
    certid: { issuerCert: issuer.toString(), subjectCert: subject.toString(), alg: 'sha256' },
    status: isRevoked ? { status: 'revoked', time: ocspTime(-1) } : { status: 'good' },
    thisupdate: ocspTime(-1),
    nextupdate: ocspTime(1),
  };
  const answer = new jsrsasign.KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 'successful',
    restype: 'ocspBasic',
    respid: { name: responder.toString() },
    prodat: ocspTime(0),
    array: [status],
    sigalg: 'SHA256withECDSA',
    reskey: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
    certs: [responder.toString()],
  });
  return Buffer.from(answer.tohex(), 'hex');
}

/**
 * A stand-in for Apple's revocation service and notification history. `revoked` is a place in the chain, from the root.
 * Apple's client has no setting for its address, so its requests are caught before they leave.
 */
export async function startAppleServer(folder: string) {
  const apple = { history: [], revoked: null, isDown: false };
  const purchaseKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keys = await Promise.all([0, 1, 2].map(newKeyPair));
  const app = Fastify({ forceCloseConnections: true });

  app.addContentTypeParser('application/ocsp-request', { parseAs: 'buffer' }, async (_, body) => body);
  app.addHook('onRequest', async (_, reply) => (apple.isDown ? reply.code(503).send({}) : undefined));
  app.post('/ocsp/:place', ({ params: { place } }) => {
    const [subject, issuer] = signer.chain.slice(2 - place).map((text) => new x509.X509Certificate(text));
    return ocspAnswer(subject, issuer, keys[place - 1], apple.revoked === +place);
  });
  app.post('/inApps/v1/notifications/history', async ({ headers, body, query: { paginationToken = 0 } }) => {
    await jwtVerify(headers.authorization.slice(7), purchaseKey.publicKey, {
      audience: 'appstoreconnect-v1',
    });
    const next = +paginationToken + 1;
    const all = apple.history.filter(({ at }) => at >= body.startDate && at <= body.endDate);
    const notificationHistory = all.slice(next - 1, next).map(({ signedPayload }) => ({ signedPayload }));
    return { notificationHistory, hasMore: next < all.length, paginationToken: `${next}` };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const requests = vi
    .spyOn(AppStoreServerAPIClient.prototype, 'makeFetchRequest')
    .mockImplementation((path, query, method, body, headers) =>
      fetch(`${url}${path}?${query}`, { method, body, headers }),
    );

  const unused = [...keys];
  const signer = await createSigner({ ocspUrl: `${url}/ocsp`, keyPair: async () => unused.shift() });
  const file = (name, bytes) => (writeFileSync(join(folder, name), bytes), join(folder, name));
  return Object.assign(apple, {
    signer,
    purchaseKey: purchaseKey.publicKey,
    env: {
      APP_STORE_ROOT_CERT: file('root.cer', Buffer.from(signer.chain[2], 'base64')),
      APP_STORE_APP_ID: '1234',
      APP_STORE_PURCHASE_KEY: file('key.p8', purchaseKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_ISSUER_ID: 'issuer',
    },
    close: () => (requests.mockRestore(), app.close()),
  });
}
