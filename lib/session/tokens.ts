import type { Dependencies } from '@/lib/dependencies';

export interface KeptToken {
  email: string;
  token: string;
  /** The server is to end it, so it is not used. */
  ending: boolean;
  /** The server has ended it. A restore would bring it back, so it is ended again at each check. */
  ended?: true;
}

export interface Tokens {
  /** Newest first. */
  all(): Promise<KeptToken[]>;
  /** Calls must not overlap. */
  change(change: (tokens: KeptToken[]) => KeptToken[]): Promise<void>;
}

/** Only a user's newest token can be in use. */
export function newestOf(tokens: KeptToken[], email: string): KeptToken | undefined {
  return tokens.find((kept) => kept.email === email);
}

export function withAllEnding(tokens: KeptToken[], email: string): KeptToken[] {
  return tokens.map((kept) => (kept.email === email ? { ...kept, ending: true } : kept));
}

export function withNewestInUse(tokens: KeptToken[], email: string): KeptToken[] {
  const newest = newestOf(tokens, email);
  return tokens.map((kept) => (kept === newest && !kept.ended ? { ...kept, ending: false } : kept));
}

export function withEnded(tokens: KeptToken[], token: string): KeptToken[] {
  return tokens.map((kept) => (kept.token === token ? { ...kept, ending: true, ended: true } : kept));
}

/** They share one keystore entry, which a reinstall can clear without knowing who used the phone. */
export function createTokens({ secret, store }: Dependencies): Tokens {
  const entry = secret('token');

  async function all(): Promise<KeptToken[]> {
    const stored = await entry.read();
    if (stored === null) return [];
    if (stored.startsWith('[')) return JSON.parse(stored);
    // The first release kept the signed-in user's token alone.
    const session = await store.read(({ values }) => values.get('session'));
    return [{ email: session?.email ?? '', token: stored, ending: !session }];
  }

  return {
    all,
    async change(change) {
      const tokens = change(await all());
      await (tokens.length === 0 ? entry.clear() : entry.write(JSON.stringify(tokens)));
    },
  };
}
