export const rothCommands = {};
