export const goalTables = {};
