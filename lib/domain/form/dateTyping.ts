// How what is typed or pasted into one box of the date of birth reaches the others.
import { withAsciiDigits, withoutInvisibles } from '../text/tidy';
import { BIRTH_FIELDS, type BirthField, type FormText } from './formText';

type MovingBox = Exclude<BirthField, 'birthYear'>;

export interface DateTyping {
  /** The new text of each box that it reaches. */
  text: Partial<Pick<FormText, BirthField>>;
  /** The last box that needs no more keys. Typing goes on in the one after it. */
  finished: MovingBox | null;
}

const SEPARATORS = /[\s\p{P}]+/u;
const LEADING_SEPARATORS = /^[\s\p{P}\p{Cf}]+/u;
const DIGITS = /^\p{Nd}+$/u;
const ONE_OR_TWO_DIGITS = /^\p{Nd}{1,2}$/u;

/** The highest first digit that a second digit can follow. */
const MAY_GO_ON: Record<MovingBox, number> = { birthDay: 3, birthMonth: 1 };

function isComplete(box: MovingBox, part: string): boolean {
  const digits = withAsciiDigits(part);
  return digits.length === 2 || Number(digits) > MAY_GO_ON[box];
}

/** Only a year of four digits shows that a date begins with it. Day and month are never swapped to make one fit. */
function inOrderOfBoxes(parts: string[]): string[] {
  const digits = withAsciiDigits(parts.join('/'));
  if (/^\d{4}\/\d\d?\/\d\d?$/.test(digits)) return [...parts].reverse();
  // No month is 19 or 20, so eight digits can be read in only one of these ways.
  const runOn = /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(digits)?.slice(1);
  return runOn ?? /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(digits)?.slice(1).reverse() ?? parts;
}

/** Text that is not plainly a date, or the rest of one, stays in its box exactly as typed. */
export function spreadDate(box: BirthField, typed: string): DateTyping {
  // Day and Month move on by themselves, so the separator after one lands in the next box.
  const own = box === 'birthDay' ? typed : typed.replace(LEADING_SEPARATORS, '');
  const asTyped = { text: { [box]: own }, finished: null };
  if (box === 'birthYear') return asTyped;

  const pieces = withoutInvisibles(own).trimStart().split(SEPARATORS);
  const closed = pieces.at(-1) === '';
  const given = closed ? pieces.slice(0, -1) : pieces;
  const parts = box === 'birthDay' ? inOrderOfBoxes(given) : given;
  const boxes = BIRTH_FIELDS.slice(BIRTH_FIELDS.indexOf(box)).slice(0, parts.length);
  const fits = (part: string, at: number): boolean =>
    (boxes[at] === 'birthYear' ? DIGITS : ONE_OR_TWO_DIGITS).test(part);
  const last = boxes.at(-1);
  if (!last || parts.length > boxes.length || !parts.every(fits)) return asTyped;

  const text = Object.fromEntries(boxes.map((name, at) => [name, parts[at]]));
  if (last === 'birthYear') return { text, finished: 'birthMonth' };
  if (closed || isComplete(last, text[last] ?? '')) return { text, finished: last };
  return { text, finished: last === box ? null : box };
}
