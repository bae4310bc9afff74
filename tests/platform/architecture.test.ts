import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

const ROOT = path.join(__dirname, '../..');
const page = readFileSync(path.join(ROOT, 'docs/architecture.md'), 'utf8');

/** Each box of the diagram, once for each folder or file that its label names. */
const places = [...page.matchAll(/^ +(\w+)\["(.*?)<br>/gm)].flatMap(([, box, label]) =>
  label.split(', ').map((place) => ({ box, place: path.join(ROOT, place.replace(/\.ts$/, '')) })),
);

function sourcesIn(place) {
  if (!existsSync(place)) return [`${place}.ts`];
  const names = readdirSync(place, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  return names.map((name) => path.join(place, name));
}

function boxesImportedBy(file) {
  return [...readFileSync(file, 'utf8').matchAll(/from '((?:@|\.\.?)\/.*)'/g)].flatMap(([, name]) => {
    const target = name.startsWith('@') ? path.join(ROOT, name.slice(1)) : path.resolve(path.dirname(file), name);
    return places.find(({ place }) => (target + path.sep).startsWith(place + path.sep))?.box ?? [];
  });
}

test('the architecture page draws the imports that there are', () => {
  const drawn = [...page.matchAll(/^ +(\w+) --> (.*)/gm)].flatMap(([, from, to]) =>
    to.split(' & ').map((box) => `${from} > ${box}`),
  );
  const real = places.flatMap(({ box, place }) =>
    sourcesIn(place)
      .flatMap(boxesImportedBy)
      .flatMap((imported) => (imported === box ? [] : `${box} > ${imported}`)),
  );
  expect(real).toContain('sync > storage');
  expect(new Set(drawn)).toEqual(new Set(real));
});
