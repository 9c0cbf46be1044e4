import { MediaStoreOutageError } from '../modules/media/stores/media-store.js';

const OUTAGE_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EIO',
  'ESTALE',
  'ENOSPC',
  'EDQUOT',
  '53100', // PostgreSQL: disk_full
  '53300', // too_many_connections
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
]);

// node-postgres gives its own connection errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether `error` or one of its causes is an outage of the database or the media store. */
export function isOutage(error: unknown): boolean {
  if (error instanceof MediaStoreOutageError) return true;
  if (!(error instanceof Error)) return false;
  const hasOutageCode = 'code' in error && OUTAGE_CODES.has(String(error.code));
  return hasOutageCode || OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause);
}
