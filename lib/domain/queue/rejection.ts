import { ALL_FIELDS, type FieldName } from '../form/fields';
import type { Failure } from './uploadState';

export type RejectedField = FieldName | 'siteId';

const EDITABLE: RejectedField[] = ['siteId', ...ALL_FIELDS.map(({ name }) => name)];

/** The fields that the server named when it refused a record, as in "villageCode: unknown_code; vitals.spo2Pct: …". */
export function rejectedFields(failure: Failure | null): RejectedField[] {
  if (failure?.code !== 'rejected') return [];
  const named = (failure.detail ?? '').split('; ').map((fault) => /^(?:vitals\.)?(\w+): /.exec(fault)?.[1]);
  return EDITABLE.filter((field) => named.includes(field));
}

/** Whether the server refused a record for a site or a list entry that it doesn't have. */
export function citesUnknownCode({ code, detail = '' }: Failure): boolean {
  return code === 'rejected' && detail.includes(': unknown_code');
}
