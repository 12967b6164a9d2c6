/** The embedded database could not write its log, and stopped to keep what it had. */
export class DatabaseStopped extends Error {
  readonly code = 'DATABASE_STOPPED';

  constructor() {
    super('The database stopped, most likely on a full disk. Free some space and restart the server.');
  }
}

/** PostgreSQL's classes for a lost connection, no room, a shutdown and a disk fault, and Node's for the network. */
const UNAVAILABLE = /^(08|53|57P|58|ECONN|EPIPE|ETIMEDOUT|DATABASE_STOPPED)/;
/** The driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection|timeout exceeded when)/;

/** Whether a failure lies with the database and not the request, which can then be sent again as it is. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return UNAVAILABLE.test(code) || CONNECTION_LOST.test(message) || isDatabaseUnavailable(cause);
}
