// The grams of any number of records, on their way into the search index. A rebuild meets millions, and making a text
// and lengthening a list for each took most of its time. So they are noted by number, and sorted out at the end.

interface Gram {
  id: number;
  text: string;
  /** How often it has been noted. */
  count: number;
  /** The grams that are one character longer, by that character's code point. */
  longer: Map<number, Gram> | null;
}

export interface Grams {
  /** The grams that follow are this record's. */
  startRecord(seq: number): void;
  add(text: string): void;
  /** Adds each run of `shortest` to `longest` characters. */
  addRuns(text: string, shortest: number, longest: number): void;
  /** Each gram in order, with its records in the order in which they came. A record may be there twice. */
  sorted(): { text: string; seqs: Int32Array }[];
}

export function createGrams(): Grams {
  const byText = new Map<string, Gram>();
  /** Each record's `seq`, negated, and then the IDs of its grams. */
  const noted: number[] = [];

  function gramOf(text: string): Gram {
    const gram = byText.get(text) ?? { id: byText.size, text, count: 0, longer: null };
    if (gram.id === byText.size) byText.set(text, gram);
    return gram;
  }

  function lengthened(gram: Gram, codePoint: number): Gram {
    gram.longer ??= new Map();
    let next = gram.longer.get(codePoint);
    if (!next) gram.longer.set(codePoint, (next = gramOf(gram.text + String.fromCodePoint(codePoint))));
    return next;
  }

  function note(gram: Gram): void {
    gram.count += 1;
    noted.push(gram.id);
  }

  const empty = gramOf('');
  return {
    startRecord: (seq) => void noted.push(-seq),
    add: (text) => note(gramOf(text)),

    addRuns(text, shortest, longest) {
      /** The runs that end at the last character, by their length. */
      const runs = [empty];
      for (const character of text) {
        const codePoint = character.codePointAt(0) ?? 0;
        for (let length = Math.min(runs.length, longest); length > 0; length -= 1) {
          const run = lengthened(runs[length - 1] ?? empty, codePoint);
          runs[length] = run;
          if (length >= shortest) note(run);
        }
      }
    },

    sorted() {
      const all = new Int32Array(noted.length);
      /** Where in `all` each gram's next record goes. */
      const places = new Int32Array(byText.size);
      let end = 0;
      const grams = [...byText.values()].map(({ id, text, count }) => {
        places[id] = end;
        return { text, seqs: all.subarray(end, (end += count)) };
      });
      let seq = 0;
      for (const id of noted) {
        if (id < 0) seq = -id;
        else all[(places[id] as number)++] = seq;
      }
      return grams.filter(({ seqs }) => seqs.length > 0).sort((a, b) => (a.text < b.text ? -1 : 1));
    },
  };
}
