import { runLimitCommand } from './roth/limitCommand';
import type { Services } from './services';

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
];
