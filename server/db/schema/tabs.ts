export const tabTables = {};
