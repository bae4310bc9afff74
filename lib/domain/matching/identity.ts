// What the duplicate check knows of a record, and the keys under which it finds others that could be the same person.
import type { PatientDetails } from '../form/fields';
import type { Birth } from '../people/age';
import { foldedWords } from '../text/fold';
import { remembered } from '../text/remembered';
import { consonantsOf, soundOf, type Word } from '../text/spelling';

/** In the form in which it is stored. */
export interface Identity {
  /** The folded words of the given name, a slash, and those of the family name. */
  nameKey: string;
  sexCode: string;
  birth: Birth | null;
  villageCode: string | null;
  phoneKey: string | null;
  idDocTypeCode: string | null;
  idKey: string | null;
}

export interface Identified {
  details: Pick<
    PatientDetails,
    'givenName' | 'familyName' | 'sexCode' | 'phone' | 'villageCode' | 'idDocTypeCode' | 'idDocNumber'
  >;
  birth: Birth | null;
}

export interface NameWord extends Word {
  given: boolean;
}

/** Two numbers that end in this many of the same digits are nearly always one number, whatever their prefixes. */
const PHONE_KEY_DIGITS = 7;
const SHORTEST_ID = 4;
/** Bounds the pairs that a very long name makes. */
const MOST_WORDS_KEYED = 5;
/** More than a valid name or ID number has. A draft's may be of any length. */
const MOST_CHARACTERS_READ = 240;
const MOST_WORDS_READ = 32;

const wordsOfField = (text: string): string[] =>
  foldedWords(text.slice(0, MOST_CHARACTERS_READ)).slice(0, MOST_WORDS_READ);

const keyOfName = remembered((name) => wordsOfField(name).join(' '));
const outlineOf = remembered(consonantsOf);
/** Sorted by letter, so that neither the words' order nor the breaks between them matter. */
const together = remembered((outlines) => `names:${Array.from(outlines).sort().join('')}`);

/** What gets typed to fill a box: no digits, one digit over and over, or a run along the keys. */
function isPlaceholder(text: string): boolean {
  return /^\D*(?:(\d)\1*)?\D*$/.test(text) || '01234567890'.includes(text) || '9876543210'.includes(text);
}

/** An ID number without its case, spaces and punctuation. */
export function plainIdNumber(idDocNumber: string | null): string {
  return wordsOfField(idDocNumber ?? '')
    .join('')
    .replace(/[^\p{L}\p{M}\d]/gu, '');
}

export function nameKeyOf({ givenName, familyName }: Pick<PatientDetails, 'givenName' | 'familyName'>): string {
  return `${keyOfName(givenName)}/${keyOfName(familyName)}`;
}

export function identityOf({ details, birth }: Identified): Identity {
  const { sexCode, villageCode, idDocTypeCode } = details;
  const phone = (details.phone ?? '').replace('+', '');
  const phoneKey = phone.slice(-PHONE_KEY_DIGITS);
  const id = plainIdNumber(details.idDocNumber);
  return {
    nameKey: nameKeyOf(details),
    sexCode,
    birth: birth && { bornOn: birth.bornOn, estimated: birth.estimated },
    villageCode,
    phoneKey: isPlaceholder(phone) || /^(\d)\1*$/.test(phoneKey) ? null : phoneKey,
    idDocTypeCode,
    idKey: id.length < SHORTEST_ID || isPlaceholder(id) ? null : id,
  };
}

export function spellingsIn(nameKey: string): string[] {
  return nameKey.split(/[ /]/).filter(Boolean);
}

export function wordsIn(nameKey: string): NameWord[] {
  const [given = '', family = ''] = nameKey.split('/');
  return [
    ...spellingsIn(given).map((spelling) => ({ spelling, sound: soundOf(spelling), given: true })),
    ...spellingsIn(family).map((spelling) => ({ spelling, sound: soundOf(spelling), given: false })),
  ];
}

/** The same for two records that meet the rule which always warns: the same names, sex and date of birth. */
export function exactKeyOf({ nameKey, sexCode, birth }: Identity): string | null {
  if (!birth || birth.estimated || !sexCode || nameKey.startsWith('/')) return null;
  return `exact:${nameKey.replace(/ /g, '')} ${sexCode} ${birth.bornOn}`;
}

/** Names for the things whose holders are counted, since agreeing on a common one says less. */
export const TRAITS = {
  anyone: 'anyone',
  name: ({ sound }: Word): string => `name:${sound}`,
  village: (code: string): string => `village:${code}`,
  phone: (key: string): string => `phone:${key}`,
  id: (key: string): string => `id:${key}`,
};

const present = (keys: (string | null | false)[]): string[] => [...new Set(keys.filter((key): key is string => !!key))];

export function traitsOf({ nameKey, villageCode, phoneKey, idKey }: Identity): string[] {
  return present([
    TRAITS.anyone,
    ...wordsIn(nameKey).map(TRAITS.name),
    villageCode && TRAITS.village(villageCode),
    phoneKey && TRAITS.phone(phoneKey),
    idKey && TRAITS.id(idKey),
  ]);
}

/** How many records are read under one key on each side of the birth date. */
export const NEAREST_PER_KEY = 6;

/** More are read under a key that can warn by itself, so that one person's many visits hide nobody. */
export const NEAREST_PER_DECISIVE_KEY = 40;

/** The match keys that can warn by themselves. */
export function decisiveKeysOf(identity: Identity): string[] {
  return present([exactKeyOf(identity), identity.idKey && TRAITS.id(identity.idKey)]);
}

/** Whether a match key says no more than that one word of the name agrees, with or without the village. */
export const isOneWordKey = (key: string): boolean => /^(name|from):/.test(key);

/** Two records are compared only if they share one of these. There are several, so that no one slip hides a match. */
export function matchKeysOf(identity: Identity): string[] {
  const { nameKey, birth, villageCode, phoneKey, idKey } = identity;
  const words = wordsIn(nameKey).slice(0, MOST_WORDS_KEYED);
  const outlines = words.map(({ sound }) => outlineOf(sound));
  return present([
    exactKeyOf(identity),
    words.length > 0 && together(outlines.join('')),
    ...outlines.flatMap((outline, at) => outlines.slice(at + 1).map((later) => together(outline + later))),
    ...words.map(TRAITS.name),
    ...outlines.map((outline) => villageCode && `from:${villageCode} ${outline}`),
    birth && !birth.estimated && `born:${birth.bornOn}`,
    phoneKey && TRAITS.phone(phoneKey),
    idKey && TRAITS.id(idKey),
  ]);
}
