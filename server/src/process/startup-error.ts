/** A fault that the operator can correct. The process prints its message alone, without a stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
