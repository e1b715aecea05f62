/** A fault that whoever runs the server can mend. Its message says how. */
export class OperatorError extends Error {}
