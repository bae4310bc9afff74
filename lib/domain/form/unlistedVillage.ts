// A village that the office's list lacks is kept as a line of the notes.
const START = 'Village: ';

const isVillageLine = (line: string): boolean => line.startsWith(START);

/** '' if the notes name none. */
export function unlistedVillageIn(notes: string): string {
  return notes.split('\n').findLast(isVillageLine)?.slice(START.length) ?? '';
}

/** The notes with this village in place of the one that they named, or with none if it is ''. */
export function withUnlistedVillage(notes: string, village: string): string {
  if (village === unlistedVillageIn(notes)) return notes;
  const lines = notes ? notes.split('\n') : [];
  const at = lines.findLastIndex(isVillageLine);
  return lines.toSpliced(at === -1 ? lines.length : at, 1, ...(village ? [START + village] : [])).join('\n');
}
