/** A fault that the operator can mend, to be told in a sentence rather than a stack trace. */
export class OperatorError extends Error {}
