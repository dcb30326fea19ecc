/** Writes the cause of a failure that the user has been told about to the device log. */
export function logFailure(operation: string, error: unknown): void {
  console.info(`${operation} failed:`, error);
}
