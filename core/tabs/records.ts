export type TabTables = Record<never, never>;
