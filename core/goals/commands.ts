export const goalCommands = {};
