import { randomInt, scrypt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { DatabaseTransaction } from '../db/database';
import { signInCodes } from '../db/schema/accounts';
import { takeTurns } from '../db/takeTurns';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { limitCodes, refundCode } from './codeLimits';
import { sha256 } from './hash';
import { networkOf } from './network';

// Anyone can type anyone's address. So a code is tied to the network that asked for it: a stranger elsewhere
// cannot replace it, and their guesses come out of a separate allowance.

const CODE_LIFE_MS = 10 * millisecondsInMinute;
const MAX_TRIES = 5;

type StoredCode = typeof signInCodes.$inferSelect;

/** A slow hash, since a fast one of six digits is reversed at once. */
function hashCode(email: string, code: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, email, 32, { cost: 4096 }, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('base64url')),
    );
  });
}

export async function sendSignInCode(
  services: Services,
  email: string,
  request: FastifyRequest,
): Promise<void> {
  await limitCodes(services, email, request.ip);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await hashCode(email, code);

  // Sent before it is stored, so a failed resend leaves the earlier code working.
  const sending = services.mailer.sendSignInCode(email, code).then(
    () => 'sent' as const,
    async (err: unknown) => {
      request.log.error({ err }, 'mail failed');
      await refundCode(services, email, request.ip);
      return 'failed' as const;
    },
  );
  const outcome = await Promise.race([sending, sleep(services.config.mailWaitMs, 'slow', { ref: false })]);
  if (outcome === 'failed')
    throw new HttpError(
      503,
      'We couldn’t send the email. Check the address, or try again in a minute.',
      'email',
    );

  const emailHash = sha256(email);
  const networkHash = sha256(networkOf(request));
  const expiresAt = new Date(services.now().getTime() + CODE_LIFE_MS);
  const isEarlier = and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.networkHash, networkHash));
  await services.db.transaction(async (tx) => {
    await takeTurns(tx, emailHash);
    // A slow mail may yet arrive or fail, so its code and the earlier one both work.
    if (outcome === 'sent') await tx.update(signInCodes).set({ isReplaced: true }).where(isEarlier);
    await tx.insert(signInCodes).values({ emailHash, networkHash, codeHash, expiresAt });
  });
}

function refusal(status: number, message: string): HttpError {
  return new HttpError(status, message, 'code');
}

/** Spends one try. The refusal is returned, since throwing it would roll the count back. */
async function tryCode(
  tx: DatabaseTransaction,
  { emailHash, codeHash, networkHash }: Pick<StoredCode, 'emailHash' | 'codeHash' | 'networkHash'>,
  now: Date,
): Promise<HttpError | undefined> {
  await takeTurns(tx, emailHash);
  const forAddress = eq(signInCodes.emailHash, emailHash);
  const stored = await tx.select().from(signInCodes).where(forAddress);
  const live = stored.filter((code) => !code.isReplaced && code.expiresAt > now);
  const isOwn = (code: StoredCode): boolean => code.networkHash === networkHash;
  const open = live.filter(
    (code) => (isOwn(code) ? code.triesFromNetwork : code.triesFromElsewhere) < MAX_TRIES,
  );

  if (live.length === 0) return refusal(400, 'That code has expired or was already used. Ask for a new one.');
  if (open.some((code) => code.codeHash === codeHash)) {
    await tx.delete(signInCodes).where(forAddress);
    return undefined;
  }

  const isOwnNetwork = eq(signInCodes.networkHash, networkHash);
  await tx
    .update(signInCodes)
    .set({
      triesFromNetwork: sql`${signInCodes.triesFromNetwork} + (${isOwnNetwork})::int`,
      triesFromElsewhere: sql`${signInCodes.triesFromElsewhere} + (not ${isOwnNetwork})::int`,
    })
    .where(
      inArray(
        signInCodes.id,
        open.map((code) => code.id),
      ),
    );

  if (open.length === 0 || live.some((code) => isOwn(code) && !open.includes(code))) {
    return refusal(429, `That’s ${MAX_TRIES} wrong tries, the limit for one code. Ask for a new one.`);
  }
  if (stored.some((code) => code.codeHash === codeHash && !live.includes(code))) {
    return refusal(400, 'That code is from an older email. Use the newest one we sent.');
  }
  return refusal(400, 'That code isn’t right. Check it and try again.');
}

/** Uses up the code, or throws a refusal that says what to do next. */
export async function redeemSignInCode(
  services: Services,
  email: string,
  code: string,
  request: FastifyRequest,
): Promise<void> {
  const attempt = {
    emailHash: sha256(email),
    codeHash: await hashCode(email, code),
    networkHash: sha256(networkOf(request)),
  };
  const refused = await services.db.transaction((tx) => tryCode(tx, attempt, services.now()));
  if (refused) throw refused;
  // A code that its owner used was no abuse.
  await refundCode(services, email, request.ip);
}
