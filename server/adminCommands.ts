import { runLimitCommand } from './roth/limitCommand';
import type { Services } from './services';
import { runReviewCommand } from './storeReview/reviewCommand';

export interface AdminCommand {
  name: string;
  /** The command's line in the help text, starting with its name. */
  usage: string;
  run(services: Services, args: string[]): Promise<void>;
}

export const adminCommands: AdminCommand[] = [
  {
    name: 'roth-limit',
    usage: 'roth-limit [YEAR DOLLARS]   List the Roth IRA limits, or set one',
    run: runLimitCommand,
  },
  {
    name: 'review-sign-in',
    usage: 'review-sign-in [DAYS]       Make a sign-in to one sample account, for store review',
    run: runReviewCommand,
  },
];
