/** A problem that whoever runs the server can fix. `roq` prints it as one line, without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
