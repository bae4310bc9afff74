/** A touch this soon after a tap, and this near it, is the second half of a double tap. */
export const DOUBLE_TAP = { withinMs: 400, withinDp: 24 } as const;
