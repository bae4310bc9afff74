// Control codes and direction overrides could rewrite what a terminal shows. Joiners spell words.
const UNSAFE = /(?![\u200C\u200D])[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/gu;
const QUOTED_LENGTH = 40;

/** Text from a phone or a file, made safe to print on one line. */
export function printable(text: string): string {
  return text.replace(UNSAFE, (character) => `\\u${character.codePointAt(0)?.toString(16).padStart(4, '0')}`);
}

/** Shows what someone typed in a message, shortened. */
export function quoted(text: string): string {
  return printable(JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text));
}

/** One word of a command that can be pasted into bash. What a terminal can't show is given as bytes. */
function shellWord(text: string): string {
  if (/^[\w=:.+-]+$/.test(text)) return text;
  const asBytes = (character: string): string => Buffer.from(character).toString('hex').replace(/../g, '\\x$&');
  return `'${text.replaceAll("'", "'\\''").replace(UNSAFE, (character) => `'$'${asBytes(character)}''`)}'`;
}

export function patientsCommand(...words: string[]): string {
  return `npx patient-registry patients ${words.map(shellWord).join(' ')}`;
}

/** Rows of cells, as lines with their columns aligned. */
export function table(rows: string[][]): string {
  const cells = rows.map((row) => row.map(printable));
  const widths: number[] = [];
  for (const row of cells) row.forEach((cell, column) => (widths[column] = Math.max(cell.length, widths[column] ?? 0)));
  const line = (row: string[]): string => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ');
  return cells.map((row) => line(row).trimEnd()).join('\n');
}
