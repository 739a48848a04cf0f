/** A refusal of the user's input. Its message is written for the user and is shown unchanged. */
export class InputError extends Error {
  override name = 'InputError';
}

/** Returns the message of an InputError, or `defaultMessage` for any other error. */
export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof InputError ? error.message : defaultMessage;
}
