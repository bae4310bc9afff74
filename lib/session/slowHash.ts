import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// As much as a cheap phone with no JIT can afford: docs/security.md has the figures. With another cost no stored hash
// would match until its owner had signed in online again.
const COST = { N: 2 ** 11, r: 8, p: 1 };

/** Milliseconds of work between chances for the screen to answer. */
const SLICE = 40;

export async function slowHash(password: string, salt: string): Promise<string> {
  return bytesToHex(await scryptAsync(password, salt, { ...COST, asyncTick: SLICE }));
}
