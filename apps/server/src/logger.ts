import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { rootCause } from './failures';

/** Leaves the message out: the database, the mail server and JSON.parse all quote their input in it. */
function describeFailure(error: unknown): object {
  const { constructor, code, message, stack = '' } = rootCause(error);
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { type: constructor.name, code, frames };
}

/** Log an error under the key `failure`. */
export function createLogger(level: Level = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { failure: describeFailure } }, destination);
}
