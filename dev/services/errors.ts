export function describeError(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}
