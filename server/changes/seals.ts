// A seal holds a correction or an erasure, encrypted under a key that every backup has. A device can keep it and give
// it back, but can't read, alter or make one.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { Database } from '../database/tables';
import type { CorrectableValues, Correction } from '../patients/corrections';

interface Contents {
  correction: { localId: string; correction: Correction; values: CorrectableValues };
  erasure: { localId: string; firstVitalsId: string };
}

export interface Seals<Content> {
  make(content: Content): string;
  /** Null unless this registry made it. */
  open(seal: string): Content | null;
}

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The same in every backup, and different for each purpose. */
export async function derivedKey(db: Database, purpose: string): Promise<Buffer> {
  const { secret } = await db.selectFrom('sealKey').select('secret').executeTakeFirstOrThrow();
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
}

export async function sealsFor<Kind extends keyof Contents>(db: Database, kind: Kind): Promise<Seals<Contents[Kind]>> {
  const key = await derivedKey(db, kind);
  return {
    make(content) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce);
      const parts = [nonce, cipher.update(JSON.stringify(content)), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64url');
    },

    open(seal) {
      const bytes = Buffer.from(seal, 'base64url');
      try {
        const cipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
        cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        const parts = [cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()];
        return JSON.parse(Buffer.concat(parts).toString());
      } catch {
        return null;
      }
    },
  };
}
