export const LIST_TYPES = ['sex', 'village', 'id_doc_type', 'visit_type', 'program', 'payer'] as const;

export type ListType = (typeof LIST_TYPES)[number];

/** The master list that each coded field of a patient draws on. */
export const LIST_OF_FIELD = {
  sexCode: 'sex',
  villageCode: 'village',
  idDocTypeCode: 'id_doc_type',
  visitTypeCode: 'visit_type',
  programCode: 'program',
  payerCode: 'payer',
} as const satisfies Record<string, ListType>;

export type CodedField = keyof typeof LIST_OF_FIELD;

export const CODED_FIELDS = Object.keys(LIST_OF_FIELD) as CodedField[];

export function isCodedField(field: string): field is CodedField {
  return field in LIST_OF_FIELD;
}
