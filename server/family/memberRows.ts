import { subHours } from 'date-fns/subHours';
import { type CommandContext, Refused } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Day } from '@/core/basics/time/day';
import type { DatabaseTransaction } from '../db/database';
import { HttpError } from '../http/errors';
import { notifierFor } from '../push/notifier';
import type { Services } from '../services';
import { changeBudget } from '../sync/changeBudget';

const HOURS_BEHIND_UTC = 12;

/** For a user whose time zone is unknown. By the last day still running anywhere, no deadline passes early. */
export function latestRunningDay(now: Date): Day {
  return subHours(now, HOURS_BEHIND_UTC).toISOString().slice(0, 10);
}

export function changeMemberRows<Result>(
  tx: DatabaseTransaction,
  userId: Id,
  now: Date,
  rules: (context: CommandContext) => Result,
): Promise<Result> {
  return changeBudget(tx, { userId, at: now.toISOString(), today: latestRunningDay(now) }, rules).catch(
    (error: unknown) => {
      throw error instanceof Refused ? new HttpError(409, error.message) : error;
    },
  );
}

/** Names no one and no amount, as it may show on a locked screen. */
export function notifyMember(services: Services, userId: Id, title: string): Promise<void> {
  return notifierFor(services).send(userId, { kind: 'family', title, body: 'Open the app to see it.' });
}
