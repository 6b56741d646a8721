/**
 * A failure of the database or the payment processor, which the API reports as 503. Unlike the
 * message of `cause`, which can quote contact data, its own message is safe to log.
 */
export class DependencyError extends Error {
  override readonly name = 'DependencyError';
  readonly code: string;

  constructor(dependency: 'Database' | 'Payment processor', code: string, cause?: unknown) {
    super(`${dependency} request failed with ${code}`, { cause });
    this.code = code;
  }
}
