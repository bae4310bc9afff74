export const LANGUAGES = ['en', 'fr', 'es', 'sw', 'bn'] as const;
export type Language = (typeof LANGUAGES)[number];
