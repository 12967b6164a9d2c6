export const rothTables = {};
