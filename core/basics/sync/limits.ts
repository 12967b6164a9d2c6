import { groupThousands } from '@/core/basics/money/formatMoney';

// Each is far above real use. docs/sync.md says what happens past it.

export const VALUES_PER_COMMAND = 5_000;
export const BYTES_PER_COMMAND = 50_000;
export const ROWS_WRITTEN_PER_COMMAND = 2_000;
export const ROWS_READ_PER_COMMAND = 20_000;

export const COMMANDS_PER_SYNC = 200;
/** Half of the server's limit for a body. */
export const BYTES_PER_SYNC = 500_000;
export const ROWS_PER_PULL = 2_000;

export const COMMANDS_PER_MINUTE = 30_000;
export const SYNCS_AT_ONCE = 120;
/** Deleted rows count, as they are kept. */
export const ROWS_PER_USER = 500_000;

/** As a refusal writes a limit: 30,000. */
export const stated = (limit: number): string => groupThousands(limit);

/** How long devices and the server keep the commands that were accepted. */
export const SENT_LOG_DAYS = 30;
