import { createHmac, randomBytes } from 'node:crypto';

import type { UserRow } from '../database/tables/accounts';
import { fingerprint } from './secrets';

/** What a token says of itself. Times are in milliseconds. */
export interface TokenClaims {
  userId: string;
  issuedAt: number;
  /** The account's `tokensEndedAt` when the token was issued. */
  lastEnding: number;
}

const NONCE_BYTES = 12;
const SHAPE = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.[\w-]+\.[\w-]+$/;

// The key is the password's salted hash. Every backup holds it, and a new password replaces it.
function withSignature(text: string, passwordHash: string): string {
  return `${text}.${createHmac('sha256', passwordHash).update(text).digest('base64url')}`;
}

export function signToken({ id, tokensEndedAt, passwordHash }: UserRow, issuedAt: number): string {
  const nonce = randomBytes(NONCE_BYTES).toString('base64url');
  return withSignature([id, issuedAt, Date.parse(tokensEndedAt), nonce].join('.'), passwordHash);
}

/** Anyone can write these. They count only once `isSignedWith` says so. */
export function claimsOf(token: string): TokenClaims | null {
  const [, userId, issuedAt, lastEnding] = SHAPE.exec(token) ?? [];
  return userId ? { userId, issuedAt: Number(issuedAt), lastEnding: Number(lastEnding) } : null;
}

export function isSignedWith(token: string, passwordHash: string): boolean {
  const genuine = withSignature(token.slice(0, token.lastIndexOf('.')), passwordHash);
  // Hashes are compared, so that the time taken tells nothing of the right signature.
  return fingerprint(genuine) === fingerprint(token);
}
