export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause ? rootCause(error.cause) : error;

/** The system's code, such as ENOSPC, or PostgreSQL's, such as 23503. */
export function errorCode(error: unknown): string | undefined {
  const cause = rootCause(error);
  return cause instanceof Object && 'code' in cause ? String(cause.code) : undefined;
}

export const errorMessage = (error: unknown): string =>
  error instanceof Error ? error.message || (errorCode(error) ?? error.name) : String(error);

const STATUS_OF_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  receipt_refused: 400,
  unauthorized: 401,
  quota_exceeded: 402,
  forbidden: 403,
  not_found: 404,
  method_not_allowed: 405,
  not_diagnosed: 409,
  not_on_sale: 409,
  photo_too_large: 413,
  too_many_pixels: 413,
  empty_file: 400,
  not_an_image: 400,
  damaged_image: 400,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  overloaded: 503,
  unavailable: 503,
  storage_full: 507,
} as const;

/** A request that is turned down, with a message that is safe to show to whoever sent it. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: keyof typeof STATUS_OF_CODE;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: Refusal['code'], message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.status = STATUS_OF_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const notFound = (what: string): Refusal =>
  new Refusal('not_found', `There is no such ${what}.`);

export const storageFull = (): Refusal =>
  new Refusal('storage_full', 'The server has no room left. Nothing was stored.', 60);

/** The first row, or a 404 that names what was looked for. */
export function found<Row>([row]: Row[], what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}
