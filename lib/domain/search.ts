import type { PatientDetails } from './fields';
import { fold } from './fold';
import { LIMITS } from './limits';
import { HYPHENS } from './names';
import { shortId } from './patient';
import { tidyLine, withAsciiDigits } from './text';

/** One word of a query. A record matches the query when it matches every term. */
export interface SearchTerm {
  /** The record's search text must contain one of these… */
  needles: string[];
  /** …or its local ID must start with this. */
  idPrefix: string | null;
  /** Text that every needle contains, as does the short form of every such ID, by which an index can narrow the search. */
  core: string;
}

/** Marks both ends of the phone number in search text. Folding leaves none in a name. */
const EDGE = '-';
const WORD_BREAK = new RegExp(`[ ,${HYPHENS}]+`);
// These scripts write a full name with no space, family name first.
const UNSPACED = /([\u3400-\u9FFF\uAC00-\uD7AF])/;
const PHONE_LIKE = /^[+\d()[\].-]*\d[\d()[\].-]*$/;
const SPACE_IN_PHONE = /([+\d()[\].-]) (?=[\d()[\].-]+(?: |$))/g;
const ID_LIKE = /^([\da-f]{4,8}|[\da-f]{8}-[\da-f-]*)$/;
const LONGEST_COUNTRY_CODE = 3;
const SHORTEST_SUBSCRIBER_NUMBER = LIMITS.phoneDigitsMin - 1;
/** Two numbers that end in this many of the same digits are nearly always one number. */
const TELLING_DIGITS = 8;
const MAX_QUERY_LENGTH = 130;
const MAX_TERMS = 12;

export function searchTextOf({ givenName, familyName, phone }: PatientDetails): string {
  const names = fold(`${givenName} ${familyName}`);
  return phone === null ? names : `${names} ${EDGE}${phone.replace('+', '')}${EDGE}`;
}

export function optionSearchText({ label, code }: { label: string; code: string }): string {
  return fold(`${label} ${code}`);
}

/** The folded words of a query, for lists that hold only names. */
export function searchWords(query: string): string[] {
  return tidyLine(query.slice(0, MAX_QUERY_LENGTH))
    .split(WORD_BREAK)
    .flatMap((word) => fold(word).split(UNSPACED))
    .filter(Boolean)
    .slice(0, MAX_TERMS);
}

/** Finds a number whether it was saved, or is typed, with a country code, a trunk prefix or neither. */
function phoneTerm(digits: string): Pick<SearchTerm, 'needles' | 'core'> {
  const significant = digits.replace(/^0+/, '');
  const typed = significant.length >= 3 ? significant : digits;
  const needles = [typed];
  for (let dropped = 1; dropped <= LONGEST_COUNTRY_CODE; dropped += 1) {
    const rest = typed.slice(dropped);
    if (rest.length >= SHORTEST_SUBSCRIBER_NUMBER) needles.push(`${EDGE}${rest}${EDGE}`, `${EDGE}0${rest}${EDGE}`);
  }
  // Not every trunk prefix is 0: some are 8, 80 or 1.
  if (typed.length > TELLING_DIGITS) needles.push(`${typed.slice(-TELLING_DIGITS)}${EDGE}`);
  return { needles, core: typed.slice(-SHORTEST_SUBSCRIBER_NUMBER) };
}

function termsOf(token: string): SearchTerm[] {
  const idPrefix = ID_LIKE.test(token) ? token : null;
  if (idPrefix && idPrefix !== shortId(idPrefix)) return [{ needles: [], core: shortId(idPrefix), idPrefix }];
  if (PHONE_LIKE.test(token)) return [{ ...phoneTerm(token.replace(/\D/g, '')), idPrefix }];
  return searchWords(token).map((word) => ({ needles: [word], core: word, idPrefix }));
}

export function parseSearch(query: string): SearchTerm[] {
  return withAsciiDigits(tidyLine(query.slice(0, MAX_QUERY_LENGTH)))
    .toLowerCase()
    .replace(SPACE_IN_PHONE, '$1')
    .split(' ')
    .filter((token) => token !== '+')
    .flatMap(termsOf)
    .slice(0, MAX_TERMS);
}
