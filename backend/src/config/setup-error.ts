/** A reason not to start, worded for the operator, with its remedy. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
