/** A failure with a code that the app words for the user: the server's, or one of the phone's own. */
export class ServiceError extends Error {
  constructor(
    readonly code: string,
    /** The HTTP status, when the server answered. */
    readonly status?: number,
  ) {
    super(code);
  }
}

export const errorCode = (error: unknown): string =>
  error instanceof ServiceError ? error.code : 'internal';
