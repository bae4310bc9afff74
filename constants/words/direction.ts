// Hebrew, Arabic, Syriac, Thaana and N'Ko, their presentation forms, and the planes of Hanifi Rohingya and Adlam.
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/**
 * For text inside a longer line. Without these unseen marks, an Arabic name turns round the sentence that it begins,
 * and pulls a number that follows it to its other side. The first mark gives the line its direction, and the pair isolates.
 */
export function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
}
