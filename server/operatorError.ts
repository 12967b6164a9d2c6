/** A problem that whoever runs the server can fix. The command line prints it without a stack trace. */
export class OperatorError extends Error {}
