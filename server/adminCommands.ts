import type { Services } from './services';

export interface AdminCommand {
  name: string;
  /** The command's line in the help text, starting with its name. */
  usage: string;
  run(services: Services, args: string[]): Promise<void>;
}

export const adminCommands: AdminCommand[] = [];
