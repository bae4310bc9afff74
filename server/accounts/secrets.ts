import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

export interface PasswordCost {
  N: number;
  r: number;
  p: number;
}

/** One of OWASP's equivalent scrypt settings: 32 MiB for each hash. */
export const PASSWORD_COST: PasswordCost = { N: 2 ** 15, r: 8, p: 3 };

const KEY_BYTES = 32;

function deriveKey(password: string, salt: string, cost: PasswordCost): Promise<Buffer> {
  const options = { ...cost, maxmem: 256 * cost.r * (cost.N + cost.p) };
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose accented letters.
    scrypt(password.normalize('NFC'), salt, KEY_BYTES, options, (error, key) => (error ? reject(error) : resolve(key)));
  });
}

function randomSecret(): string {
  return randomBytes(KEY_BYTES).toString('base64url');
}

/** The result names its own cost, so that a later release can raise it. */
export async function hashPassword(password: string, cost: PasswordCost): Promise<string> {
  const salt = randomSecret();
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
}

export async function passwordMatches(password: string, passwordHash: string): Promise<boolean> {
  const [, N, r, p, salt = '', key = ''] = passwordHash.split('$');
  const derived = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

export function fingerprint(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
