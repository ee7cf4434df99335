import { pino, destination, type DestinationStream, type Logger } from 'pino';
import { errorCode, rootCause } from './errors.ts';

const STANDARD_ERROR = 2;
const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** A failed query carries its parameters and a driver's error the row, so only this much is logged. */
function describeError(error: unknown) {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return { type: cause.name, code: errorCode(cause), message: cause.message, stack: cause.stack };
}

/** A log file on a full disk loses lines, but does not stop the server. */
const standardError = (): DestinationStream =>
  destination({ dest: STANDARD_ERROR, sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on(
    'error',
    () => undefined,
  );

/** Log a failure as `log.error({ err }, 'What failed')`; without a message, pino copies the error's own. */
export const createLog = (level: string, stream = standardError()): Logger =>
  pino({ level, serializers: { err: describeError } }, stream);
