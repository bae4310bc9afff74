import type { Status } from '@/lib/domain/queue/uploadState';

export const colors = {
  ground: '#FFFFFF',
  surface: '#F1F3F4',
  text: '#000000',
  textSecondary: '#666666',
  textOnFill: '#FFFFFF',
  outline: '#007AFF',
  primary: '#0056CC',
  secondary: '#5856D6',
  error: '#C4001A',
  grey: '#D5D8DC',
  amber: '#FF9500',
  /** Of a vital sign's flag, which must never be taken for Pending. */
  flag: '#FFD54F',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  divider: '#DDE0E3',
  cyan: '#00C7FF',
  red: '#FF3B30',
  green: '#34C759',
  amberTint: '#FFF1DB',
  redTint: '#FFECEB',
  greenTint: '#E6F8EA',
  blueTint: '#E8F2FF',
} as const;

export const statusColors: Record<Status, string> = {
  draft: colors.grey,
  pending: colors.amber,
  uploading: colors.cyan,
  failed: colors.red,
  uploaded: colors.green,
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
/** Nothing smaller can be read on a cheap screen in the sun. */
export const fontSize = { sm: 14, md: 16, lg: 18, xl: 24 } as const;
export const stroke = { thin: 2, thick: 4 } as const;
export const radius = { badge: 2, control: 4, card: 8, pill: 12 } as const;

/** The least height of a line of small type. Any less cuts the marks above and below Bengali's letters. */
export const SMALL_LINE = 18;
export const TOUCH_TARGET = 48;
export const SHADOW_OFFSET = 4;

// Android's `elevation` can't draw a shadow with no blur.
export const hardShadow = `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 ${colors.outline}`;

export const capitals = { fontWeight: '800', textTransform: 'uppercase' } as const;

/** Capitals are spaced out. A script that has none is not, since that would pull its joined letters apart. */
export function trackingOf(text: string): { letterSpacing: number } {
  return { letterSpacing: /\p{Lo}/u.test(text) ? 0 : 1 };
}
