import { addHours } from 'date-fns/addHours';
import { customAlphabet } from 'nanoid';
import { reviewSignIns } from '../db/schema/storeReview';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { endReviewSignIn, REVIEW_DOMAIN, reviewHash } from './reviewSignIn';

const USUAL_DAYS = 14;
const MOST_DAYS = 60;

/** The address is the larger part of the secret. */
const newName = customAlphabet('abcdefghjkmnpqrstuvwxyz23456789', 16);
const newCode = customAlphabet('0123456789', 6);

/** Ends the last sign-in for store review and, unless the days are 0, prints a new one. */
export async function runReviewCommand(
  services: Services,
  [days = String(USUAL_DAYS), ...extra]: string[],
): Promise<void> {
  if (!/^\d+$/.test(days) || Number(days) > MOST_DAYS || extra.length > 0)
    throw new OperatorError(
      `Give the days that it lasts, from 0 to ${MOST_DAYS}, such as: review-sign-in ${USUAL_DAYS}`,
    );
  await endReviewSignIn(services);
  if (Number(days) === 0) return console.log('There is now no sign-in for store review.');

  const [email, code] = [newName() + REVIEW_DOMAIN, newCode()];
  const expiresAt = addHours(services.now(), 24 * Number(days));
  await services.db.insert(reviewSignIns).values({ hash: reviewHash(email, code), expiresAt });
  console.log(`Email  ${email}\nCode   ${code}\nUntil  ${expiresAt.toISOString()}`);
}
