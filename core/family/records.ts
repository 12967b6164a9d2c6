export type FamilyTables = Record<never, never>;
