import { Refused } from '@/core/basics/commands/command';

export const OFFLINE_MESSAGE = 'Offline — try again';

/** The server could not be reached, or took too long. */
export class Offline extends Refused {
  constructor() {
    super({ field: null, message: OFFLINE_MESSAGE });
  }
}
