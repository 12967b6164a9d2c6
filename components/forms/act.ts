import { showToast } from '@/components/ui/Toast';
import { Refused } from '@/core/basics/commands/command';
import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import { run } from '@/src/store/budget';

/** For work that has no form: a refusal shows as a toast. Answers whether it went through. */
export function orToast(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    (error: unknown) => {
      if (!(error instanceof Refused)) throw error;
      showToast(error.message);
      return false;
    },
  );
}

/** Runs a command from a single tap. */
export function act<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<boolean> {
  return orToast(run(name, args));
}
