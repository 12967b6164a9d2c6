export type BankTables = Record<never, never>;
