/** Logs only the error's name and message: error objects can hold request headers and bodies. */
export function logError(operation: string, error: unknown): void {
  const description = error instanceof Error ? `${error.name}: ${error.message}` : 'non-Error value thrown';
  console.error(`${operation} failed. ${description.replace(/Bearer \S+|\S+@\S+/g, '[redacted]')}`);
}
