import { isCodedField } from '@/lib/domain/form/fields';
import { rejectedFields } from '@/lib/domain/queue/rejection';
import type { Failure } from '@/lib/domain/queue/uploadState';

import en from '../languages/en.json';
import type { Words } from './translator';

export function failureMessage(t: Words, failure: Failure): string {
  const rejected = rejectedFields(failure);
  if (rejected.length === 0) {
    const cause = t(`failures.${failure.code}`);
    // The server's own code, which staff can read out to the office.
    return failure.detail ? `${cause} (${failure.detail})` : cause;
  }
  const fields = rejected.map((field) => t(`fields.${field}`)).join(', ');
  const allChosen = rejected.every((field) => field === 'siteId' || isCodedField(field));
  return allChosen ? t('refusals.choice', { fields }) : t('refusals.value', { fields });
}

const isFailure = (code: string): code is Failure['code'] => code in en.failures;

/** What happened, in a record's history and in the upload log. */
export function eventName(t: Words, code: Failure['code'] | keyof typeof en.events): string {
  return isFailure(code) ? t(`failures.${code}`) : t(`events.${code}`);
}
