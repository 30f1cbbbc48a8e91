/** One line. Node gives a refused connection to `localhost` only a code. */
export function describeFailure(error: unknown): string {
  const {message, code} = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
