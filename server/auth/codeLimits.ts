import { normalizeIP } from '@fastify/rate-limit';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { limitAttempts, refundAttempt } from './attempts';

interface Limit {
  key: string;
  max: number;
  windowMs: number;
}

const daily = (key: string, max: number): Limit => ({ key, max, windowMs: millisecondsInDay });

/** Each list has its narrowest limit first, so that a caller who is stopped uses up nothing wider. */
function limitsFor(email: string, ip: string): Record<'network' | 'address' | 'reserve', Limit[]> {
  // One home is given a whole IPv6 /56, or even a /48. An IPv4 address is the same at each size.
  const [network, home, range] = [64, 56, 48].map((bits) => normalizeIP(ip, bits));
  return {
    network: [
      { key: `code-burst:${network}:${email}`, max: 5, windowMs: 10 * millisecondsInMinute },
      daily(`code-daily:${network}:${email}`, 15),
      { key: `code-network:${range}`, max: 1000, windowMs: millisecondsInHour },
    ],
    address: [daily(`code-email:${email}`, 50)],
    reserve: [
      daily(`code-reserve-home:${home}:${email}`, 2),
      daily(`code-reserve-range:${range}:${email}`, 4),
      daily(`code-reserve:${email}`, 40),
    ],
  };
}

/**
 * Counts one code, or answers 429. Strangers can use up an address's allowance, so past it there is a reserve,
 * of which each home gets only a little.
 */
export async function limitCodes(services: Services, email: string, ip: string): Promise<void> {
  async function count(limits: Limit[]): Promise<void> {
    for (const { key, max, windowMs } of limits) await limitAttempts(services, key, max, windowMs);
  }
  const { network, address, reserve } = limitsFor(email, ip);
  await count(network);
  await count(address).catch((error: unknown) =>
    error instanceof HttpError ? count(reserve) : Promise.reject(error),
  );
}

/** Takes back a code that was used, or never sent. */
export async function refundCode(services: Services, email: string, ip: string): Promise<void> {
  for (const { key } of Object.values(limitsFor(email, ip)).flat()) await refundAttempt(services, key);
}
