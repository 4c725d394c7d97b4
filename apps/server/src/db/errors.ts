import { rootCause } from '../failures';

// SQLSTATE: connection fault, too many connections, not accepting connections, shutting down or starting.
const OUTAGE_CODE = /^(08\d{3}|53300|55000|57P0\d|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg's own errors have no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered a connection error)/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message } = rootCause(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return rootCause(error).code === '23503';
}
