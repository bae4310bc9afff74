// Who came to the camp, and what was measured. Nothing in this folder uses the product's code.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { ERASED } from './totals';

type Row = Record<string, string>;

export const LISTS_FILE = path.join(__dirname, 'lists.csv');
export const DAYS = { 1: '2027-01-06', 2: '2027-01-07' };

export const STAFF = {
  amara: { email: 'amara@example.org', role: 'registrar', language: 'en' },
  baraka: { email: 'baraka@example.org', role: 'registrar', language: 'fr' },
  chantal: { email: 'chantal@example.org', role: 'registrar', language: 'fr' },
  dora: { email: 'dora@example.org', role: 'supervisor', language: 'en' },
} as const;

function readTable(file: string): Row[] {
  return parse(readFileSync(path.join(__dirname, file)), { columns: true, delimiter: '|', quote: false, trim: true });
}

const LISTS: Row[] = parse(readFileSync(LISTS_FILE), { columns: true });
const PEOPLE = readTable('people.txt');

/** In order of arrival at each table. The first word of a visit's name is its person. */
const VISITS: Row[] = readTable('visits.txt').map((visit) => ({
  ...PEOPLE.find(({ person }) => person === visit.visit.split(' ')[0]),
  ...visit,
}));
export type Visit = Row;
export const KEPT_VISITS = VISITS.filter(({ person }) => person !== ERASED);

export function visitNamed(name: string) {
  const found = VISITS.find(({ visit }) => visit === name);
  if (!found) throw new Error(`The truth has no visit "${name}"`);
  return found;
}

export function labelOf(code: string, language = 'en') {
  const entry = LISTS.find((one) => one.code === code);
  return entry ? entry[`label_${language}`] || entry.label : '';
}

/** A full date, or else an estimate such as "about 1 y 3 mo". */
export function birthOf({ born }: Visit) {
  const [, years = '', months = ''] = /^about (\d+) y(?: (\d+) mo)?$/.exec(born) ?? [];
  return { date: years ? '' : born, years, months };
}
