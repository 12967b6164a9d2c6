export const gameCommands = {};
