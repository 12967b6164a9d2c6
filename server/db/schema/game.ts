export const gameTables = {};
