/** A problem that whoever runs the server can put right. The command line prints only its message. */
export class OperatorError extends Error {}
