/** Lets `promise` run unawaited, for work whose failure must not disturb timing. */
export function ignoreFailure(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
