// What a form takes from an earlier visit, and how it gives that back. No function here changes the earlier record.
import { isCodedField } from '../form/fields';
import { AGE_FIELDS, FIELDS_OF_STEP, formTextOf, isTyped, type FormField, type FormText } from '../form/formText';
import { readForm } from '../form/readForm';
import { unlistedVillageIn, withUnlistedVillage } from '../form/unlistedVillage';
import type { CalendarDate } from '../time/calendar';
import { estimateOn } from './age';
import type { Origins } from './origins';
import type { Patient } from './patient';

type IdentityInput = FormField | 'unlistedVillage';

/** Inputs that only make sense together, so they come whole from one side. */
export type IdentityPart = readonly IdentityInput[];

/** The part of a form that linking changes. */
export interface Linkable {
  text: FormText;
  personId: string | null;
  origins: Origins;
}

const JOINT_PARTS: IdentityPart[] = [AGE_FIELDS, ['villageCode', 'unlistedVillage'], ['idDocTypeCode', 'idDocNumber']];

export const IDENTITY_PARTS: IdentityPart[] = [
  ...new Set(FIELDS_OF_STEP.identity.map((input) => JOINT_PARTS.find((part) => part.includes(input)) ?? [input])),
];

export function valueIn(text: FormText, input: IdentityInput): string {
  return input === 'unlistedVillage' ? unlistedVillageIn(text.notes) : text[input];
}

function withValue(text: FormText, input: IdentityInput, value: string): FormText {
  return input === 'unlistedVillage'
    ? { ...text, notes: withUnlistedVillage(text.notes, value) }
    : { ...text, [input]: value };
}

export function textOf({ draftText, details, vitals }: Patient): FormText {
  return draftText ?? formTextOf(details, vitals);
}

export function householdOf(record: Patient): Partial<FormText> {
  const { familyName, phone, villageCode, notes } = textOf(record);
  return { familyName, phone, villageCode, notes: withUnlistedVillage('', unlistedVillageIn(notes)) };
}

/** What a record can lend on `day`: the values that could be read, with an estimate as it has grown. */
export function lentBy({ details, vitals, birth }: Patient, day: CalendarDate): FormText {
  return formTextOf({ ...details, ...estimateOn(birth, day) }, vitals);
}

/** The inputs of `part` that don't say what `earlier` does, however each was spaced or keyed. */
function differing(text: FormText, earlier: FormText, part: IdentityPart, today: CalendarDate): IdentityInput[] {
  const { details, measured } = readForm(text, today);
  const tidied = formTextOf(details, measured);
  return part.filter((input) => (valueIn(tidied, input) || valueIn(text, input).trim()) !== valueIn(earlier, input));
}

/** Puts the earlier visit's values in `inputs`, and notes what they replace. */
export function borrow(form: Linkable, earlier: FormText, inputs: IdentityPart): Linkable {
  const borrowed = { ...form.origins.borrowed };
  let { text } = form;
  for (const input of inputs) {
    const [now, lent] = [valueIn(text, input), valueIn(earlier, input)];
    if (now === lent) continue;
    const before = borrowed[input];
    borrowed[input] = { lent, typed: before?.lent === now ? before.typed : now };
    text = withValue(text, input, lent);
  }
  return { ...form, text, origins: { ...form.origins, borrowed } };
}

/** Puts back what staff had typed in `inputs`. One that they have changed since stays as it is. */
export function giveBack(form: Linkable, inputs: IdentityPart): Linkable {
  const borrowed = { ...form.origins.borrowed };
  let { text } = form;
  for (const input of inputs) {
    const loan = borrowed[input];
    if (loan?.lent === valueIn(text, input)) text = withValue(text, input, loan.typed);
    delete borrowed[input];
  }
  return { ...form, text, origins: { ...form.origins, borrowed } };
}

/** Links the form, and fills each part in which nothing that was typed disagrees. A colleague's record lends nothing. */
export function linked(form: Linkable, localId: string, earlier: FormText | null, today: CalendarDate): Linkable {
  const notSame = form.origins.notSame.filter((id) => id !== localId);
  const bare = giveBack({ ...form, personId: localId, origins: { ...form.origins, notSame } }, IDENTITY_PARTS.flat());
  if (!earlier) return bare;
  const blanks = IDENTITY_PARTS.map((part) => differing(bare.text, earlier, part, today)).filter((inputs) =>
    inputs.every((input) => !isTyped(valueIn(bare.text, input))),
  );
  return borrow(bare, earlier, blanks.flat());
}

export function unlinked(form: Linkable): Linkable {
  if (form.personId === null) return form;
  const { text, origins } = giveBack(form, IDENTITY_PARTS.flat());
  return { text, personId: null, origins: { ...origins, notSame: [...origins.notSame, form.personId], saidNo: true } };
}

/** Takes out what an erased record lent, and leaves what staff typed. The link stays, for the person's other visits. */
export function withoutErased(form: Linkable, erasedId: string): Linkable {
  if (form.personId !== erasedId) return form;
  const { text, personId, origins } = giveBack(form, IDENTITY_PARTS.flat());
  return { text, personId, origins: { ...origins, erased: erasedId } };
}

/**
 * A value that staff choose, or type from its first character, is theirs from then on. One that they only touch, and
 * leave as it was lent, is still borrowed.
 */
export function originsAfterTyping({ text, origins }: Linkable, typed: Partial<FormText>): Origins {
  const isOwn = (input: string): boolean => {
    const value = typed[input as FormField];
    return value !== undefined && value !== text[input as FormField] && (isCodedField(input) || value.length <= 1);
  };
  const loans = Object.entries(origins.borrowed);
  const left = loans.filter(([input]) => !isOwn(input));
  return left.length === loans.length ? origins : { ...origins, borrowed: Object.fromEntries(left) };
}

/** The value that one tap would put in a part of a linked form. */
export interface OtherValue {
  from: 'earlier' | 'typed';
  text: FormText;
}

/** The earlier visit's value where it differs, or else the typed one that it has replaced. */
export function otherValue(
  form: Linkable,
  earlier: FormText,
  part: IdentityPart,
  today: CalendarDate,
): OtherValue | null {
  const differs = (text: FormText): boolean => differing(text, earlier, part, today).length > 0;
  if (differs(form.text)) {
    return part.some((input) => valueIn(earlier, input)) ? { from: 'earlier', text: earlier } : null;
  }
  const replacedTyping = part.some((input) => isTyped(form.origins.borrowed[input]?.typed ?? ''));
  return replacedTyping ? { from: 'typed', text: giveBack(form, part).text } : null;
}

export function hasDifferences(form: Linkable, earlier: FormText, today: CalendarDate): boolean {
  return IDENTITY_PARTS.some((part) => otherValue(form, earlier, part, today)?.from === 'earlier');
}
