/** A failure that its message fully explains, so it is printed without a stack trace. */
export class StackError extends Error {}
