import type { Api } from '@/lib/api/api';
import type { Clock } from '@/lib/domain/time/moments';
import type { Store } from '@/lib/storage/store';
import type { Source } from '@/utils/signal';

export interface Connection {
  connected: boolean;
  wifi: boolean;
}

export interface Network {
  current(): Promise<Connection>;
  /** Fires when the connection may have changed, which includes the app coming to the front. */
  subscribe(listener: () => void): () => void;
}

/** One value in the keystore. A call that throws means "not just now", never "there is none". */
export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** All that the use cases need from outside. */
export interface Dependencies {
  store: Store;
  api: Api;
  network: Network;
  /** Fires when the app stops being the one in front. */
  leftFront: Source;
  /** Whether the app is the one in front, in which case the phone isn't asleep. */
  inFront(): boolean;
  /** `name` may hold letters, digits, ".", "-" and "_". */
  secret(name: string): Secret;
  preferences: Preferences;
  now: Clock;
  /** Milliseconds since some moment of this launch. Setting the phone's clock doesn't move it, and sleep may pause it. */
  uptime(): number;
  appVersion: string;
  newId(): string;
  randomBytes(count: number): Uint8Array;
  /** A salted hash that takes long to work out. */
  slowHash(password: string, salt: string): Promise<string>;
  /** For failures that no user is waiting on. */
  report(error: unknown): void;
}
