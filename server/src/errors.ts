/** A problem that the operator can fix. Its message is one line and is printed without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Describes `error` in one line. A connection refused on every address of a host has no message of its own. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command: prints a `StartupError` as one line and anything else with its stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
