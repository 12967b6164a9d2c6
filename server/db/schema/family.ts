export const familyTables = {};
