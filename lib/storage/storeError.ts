import { CodedError } from '@/utils/codedError';

export type StoreErrorCode =
  | 'disk_full'
  | 'damaged'
  | 'io_error'
  | 'newer_format'
  | 'key_unavailable'
  | 'key_lost'
  | 'no_encryption'
  | 'open_elsewhere'
  | 'insecure_page'
  | 'failed';

/** Carries a code and no more: the text of a driver's or Drizzle's error can hold patient data. */
export class StoreError extends CodedError<StoreErrorCode> {
  constructor(code: StoreErrorCode) {
    super('StoreError', code);
  }
}

// After a page fails its HMAC, SQLCipher gives the last two. A repair checks the file before it believes any of them.
const SIGNS_OF_DAMAGE = /not a database|malformed|unsupported file format|SQL logic error|out of memory/i;

/** expo-sqlite passes on SQLite's result only as text. */
function toStoreError(error: unknown): StoreError {
  if (error instanceof StoreError) return error;
  // Drizzle wraps the driver's error in one that quotes the bound values.
  if (error instanceof Error && error.cause instanceof StoreError) return error.cause;
  const text = error instanceof Error ? error.message : '';
  if (/disk is full|quota/i.test(text)) return new StoreError('disk_full');
  if (/disk I\/O error/.test(text)) return new StoreError('io_error');
  // A SyntaxError is Drizzle parsing JSON that was cut short.
  return new StoreError(error instanceof SyntaxError || SIGNS_OF_DAMAGE.test(text) ? 'damaged' : 'failed');
}

export function rethrowAsStoreError(error: unknown): never {
  throw toStoreError(error);
}

export function isDiskFull(error: unknown): boolean {
  return error instanceof StoreError && error.code === 'disk_full';
}

export function isUnreadable(error: unknown): boolean {
  return isDamage(error) || (error instanceof StoreError && error.code === 'key_lost');
}

export function isDamage(error: unknown): boolean {
  return error instanceof StoreError && error.code === 'damaged';
}
