export const bankCommands = {};
