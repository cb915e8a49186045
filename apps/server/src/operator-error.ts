/** A problem that whoever runs the server can fix. `roq` prints it as one line, without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** One that may pass with no change of settings, such as a full disk. The supervisor tries again. */
export class ShortageError extends OperatorError {}
