export const planTables = {};
