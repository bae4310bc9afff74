import { LIMITS } from '../limits';
import { plainIdNumber, spellingsIn, type Identified } from '../matching/identity';
import { shortId, type Patient } from '../people/patient';
import { DASHES, foldedWords } from '../text/fold';
import { UNSPACED } from '../text/spelling';
import { tidyLine, withAsciiDigits } from '../text/tidy';

export type Searchable = Pick<Identified, 'details'> & Pick<Patient, 'draftText'>;
type Numbered = { details: Pick<Patient['details'], 'phone' | 'idDocNumber'> } & Pick<Patient, 'draftText'>;

/** What a record is searched by. */
export interface SearchKeys {
  /** The names' words, then the phone as `-digits-`, then the ID number as `#CAPITALS`. */
  searchText: string;
  /** The whole name with no breaks, from each of its words on and round to the one before. A space leads each. */
  joinedNames: string;
}

/** One word of a query. A record matches the query when it matches every term. */
export interface SearchTerm {
  /** The record's search text must contain one of these… */
  needles: string[];
  /** …or one of its joined names must start with this, which may also be respelt… */
  word: string | null;
  /** …or its local ID must start with this. */
  idPrefix: string | null;
  /** Lower-case text that every match contains, by which an index can narrow the search. */
  core: string;
}

/** Marks both ends of the phone number in search text. Folding leaves none in a name. */
const EDGE = '-';
const ANY_DASH = new RegExp(`[${DASHES}]`, 'g');
const PHONE_LIKE = /^[+\d()[\]./-]*\d[\d()[\]./-]*$/;
const SPACE_IN_PHONE = /([+\d()[\].-]) (?=[\d()[\].-]+(?: |$))/g;
const LOCAL_ID_LIKE = /^([\da-f]{4,8}|[\da-f]{8}-[\da-f-]*)$/;
/** As the screens print it before an ID. */
const ID_LABEL = /(^| )id[ :#]+(?=[\da-f]{4}|\S*\d)/;
/** No calling code starts another, so the first digits tell its length. */
const CALLING_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const SHORTEST_PART_OF_A_NUMBER = 3;
const SHORTEST_SUBSCRIBER_NUMBER = LIMITS.phoneDigitsMin - 1;
/** Two numbers that end in this many of the same digits are nearly always one number. */
const TELLING_DIGITS = 8;
/** In a query with no digit, a shorter word is meant as part of a name. */
const SHORTEST_ID_OF_LETTERS = 5;
const MAX_QUERY_LENGTH = 130;
const MAX_TERMS = 12;

const digitsIn = (text: string): string => withAsciiDigits(text).replace(/\D/g, '');
/** A shorter word can hardly be two names joined, and is near too many. */
const isLongWord = (word: string): boolean => Array.from(word).length >= 3 && !/\d/.test(word);
/** ID numbers are kept in capitals, so that the letters of a name don't find them. */
const inCapitals = (text: string): string => text.replace(/[a-z]+/g, (letters) => letters.toUpperCase());

export function searchKeysOf(nameKey: string, { details, draftText }: Numbered): SearchKeys {
  const words = spellingsIn(nameKey);
  const phone = digitsIn(draftText?.phone ?? details.phone ?? '').slice(0, LIMITS.phoneDigitsMax);
  const id = inCapitals(plainIdNumber(details.idDocNumber));
  const turns = words.length > 1 ? words.map((_, at) => [...words.slice(at), ...words.slice(0, at)]) : [];
  return {
    searchText: [...words, phone && `${EDGE}${phone}${EDGE}`, id && `#${id}`].filter(Boolean).join(' '),
    joinedNames: turns.map((turn) => ` ${turn.join('')}`).join(''),
  };
}

export function matchesTerm(localId: string, keys: SearchKeys, { needles, word, idPrefix }: SearchTerm): boolean {
  return (
    needles.some((needle) => keys.searchText.includes(needle)) ||
    (word !== null && keys.joinedNames.includes(` ${word}`)) ||
    (idPrefix !== null && localId.startsWith(idPrefix))
  );
}

/** The folded words of a query. In scripts that write a full name with no space, each character is one. */
export function searchWords(query: string): string[] {
  return foldedWords(query.slice(0, MAX_QUERY_LENGTH))
    .flatMap((word) => word.split(UNSPACED))
    .filter(Boolean)
    .slice(0, MAX_TERMS);
}

/** Finds a number, whole or in part, whether it was saved or is typed with a calling code, a trunk prefix or neither. */
function numberTerm(token: string): Pick<SearchTerm, 'needles' | 'core'> {
  const digits = digitsIn(token);
  const significant = digits.replace(/^0+/, '');
  const typed = significant.length >= SHORTEST_PART_OF_A_NUMBER ? significant : digits;
  const needles = [typed];
  // Not every trunk prefix is 0: some are 8, 80 or 1.
  if (typed.length > TELLING_DIGITS) needles.push(`${typed.slice(-TELLING_DIGITS)}${EDGE}`);

  const international = /^\(?(?:\+|00)/.test(token);
  const code = CALLING_CODE.exec(typed)?.[0] ?? '';
  const national = typed.slice(code.length).replace(/^0+/, '');
  const shortest = international ? SHORTEST_PART_OF_A_NUMBER : SHORTEST_SUBSCRIBER_NUMBER;
  if (national.length < shortest || (digits.startsWith('0') && !international)) {
    return { needles, core: typed.slice(-TELLING_DIGITS) };
  }
  // A few digits must come first in the saved number. More may follow any prefix.
  const prefixes =
    international && national.length >= SHORTEST_SUBSCRIBER_NUMBER ? [''] : [EDGE, `${EDGE}0`, EDGE + code];
  needles.push(...prefixes.map((prefix) => prefix + national));
  return { needles, core: national.slice(-TELLING_DIGITS) };
}

function termsOf(token: string, queryHasDigits: boolean): SearchTerm[] {
  const idPrefix = LOCAL_ID_LIKE.test(token) ? token : null;
  const isNumber = PHONE_LIKE.test(token);
  if (idPrefix && idPrefix !== shortId(idPrefix)) {
    // The start of a whole local ID, unless it is an ID number that happens to look like one.
    return [{ needles: [inCapitals(plainIdNumber(token))], word: null, idPrefix, core: shortId(idPrefix) }];
  }
  if (isNumber) return [{ ...numberTerm(token), word: null, idPrefix }];
  const mayBeId = (word: string): boolean => queryHasDigits || word.length >= SHORTEST_ID_OF_LETTERS;
  return searchWords(token).map((word) => {
    const asId = mayBeId(word) ? inCapitals(word) : word;
    return { needles: [...new Set([word, asId])], word: isLongWord(word) ? word : null, idPrefix, core: word };
  });
}

export function parseSearch(query: string): SearchTerm[] {
  const text = withAsciiDigits(tidyLine(query.slice(0, MAX_QUERY_LENGTH)))
    .toLowerCase()
    .replace(ANY_DASH, '-')
    .replace(/\uFF0B/g, '+')
    .replace(ID_LABEL, '$1')
    .replace(SPACE_IN_PHONE, '$1');
  const hasDigits = /\d/.test(text);
  // An ID number is kept without its punctuation.
  return (hasDigits ? text.replace(/[#:_*]/g, '') : text)
    .split(' ')
    .filter((token) => token !== '+')
    .flatMap((token) => termsOf(token, hasDigits))
    .slice(0, MAX_TERMS);
}
