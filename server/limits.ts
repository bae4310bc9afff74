import { DAY, MINUTE } from '@/lib/domain/time/moments';

const KIB = 1024;
export const MIB = 1024 * KIB;

/** A clock that is less wrong than this does no harm that outlasts it. */
export const CLOCK_SLACK = DAY;

export const SERVER_LIMITS = {
  /** A full batch at every field's limit, with each character escaped, is about 700 KiB. */
  batchBytes: MIB,
  otherBodyBytes: 8 * KIB,
  /** A connection that carries nothing for this long is closed. */
  silenceMs: 2 * MINUTE,
  /** The largest batch, uncompressed, at 4 kbit/s. It only bounds a sender who drips on purpose. */
  requestMs: 35 * MINUTE,
  emailLength: 254,
  passwordLengthMin: 10,
  passwordLengthMax: 200,
  /** Outlasts the 30 days that the app works offline. */
  tokenMs: 35 * DAY,
  /** Uploads wait while records are corrected. */
  correctedAtOnce: 1000,
  pageEntries: 5000,
  importBytes: 10 * MIB,
  /** An xlsx, unpacked. */
  workbookBytes: 100 * MIB,
  importRows: 100_000,
  labelLength: 200,
} as const;

/** Failed sign-ins allowed within the window. */
export interface SignInLimits {
  windowMs: number;
  perAccount: number;
  perAddress: number;
}

export const SIGN_IN_LIMITS: SignInLimits = { windowMs: 15 * MINUTE, perAccount: 10, perAddress: 200 };
