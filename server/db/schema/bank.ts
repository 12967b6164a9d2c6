export const bankTables = {};
