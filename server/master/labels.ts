import { LANGUAGES, type Language } from '@/data/languages';
import type { Labels } from '@/lib/domain/wire/master';

import type { MasterRow } from '../database/tables/master';

export type LabelColumn = `label_${Language}`;

/** Null takes a label away. A language that is left out keeps the label that it has. */
export type LabelChanges = Partial<Record<Language, string | null>>;

export const labelColumn = (language: Language): LabelColumn => `label_${language}`;
export const LABEL_COLUMNS = LANGUAGES.map(labelColumn);

export function labelsOf(entry: MasterRow | undefined): Labels {
  return entry?.labels ? JSON.parse(entry.labels) : {};
}

/** In a fixed order, so that the same labels are the same text. */
export function storedLabels(before: MasterRow | undefined, changes: LabelChanges | undefined): MasterRow['labels'] {
  if (!changes) return before?.labels ?? '';
  const labels = Object.entries({ ...labelsOf(before), ...changes }).filter(([, label]) => label);
  return labels.length > 0 ? JSON.stringify(Object.fromEntries(labels.sort())) : '';
}
