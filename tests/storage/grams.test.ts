import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createGrams } from '@/lib/storage/sqlite/grams';

const text = fc.string({ unit: fc.constantFrom('a', 'b', '7', 'ि', '𐐀', '𠮷'), maxLength: 8 });

test('each run of two or three whole characters has the records that hold it', () => {
  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const grams = createGrams();
      const expected = {};
      for (const [at, characters] of texts.map((word) => [...word]).entries()) {
        grams.startRecord(at + 1);
        grams.addRuns(characters.join(''), 2, 3);
        const runs = [2, 3].flatMap((length) =>
          characters.slice(length - 1).map((_, start) => characters.slice(start, start + length).join('')),
        );
        for (const run of runs) (expected[run] ??= []).push(at + 1);
      }
      const inOrder = Object.keys(expected).sort();
      expect(grams.sorted().map(({ text, seqs }) => [text, [...seqs]])).toEqual(
        inOrder.map((run) => [run, expected[run]]),
      );
    }),
  );
});
