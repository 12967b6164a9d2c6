export const tabCommands = {};
