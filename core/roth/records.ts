export type RothTables = Record<never, never>;
