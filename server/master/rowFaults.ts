import { InputError } from '../inputError';

export interface RowFault {
  row: number;
  cause: string;
}

const FAULTS_SHOWN = 20;

export function importError(faults: RowFault[]): InputError {
  const lines = faults.slice(0, FAULTS_SHOWN).map(({ row, cause }) => `Row ${row}: ${cause}`);
  if (faults.length > FAULTS_SHOWN) lines.push(`… and ${faults.length - FAULTS_SHOWN} more.`);
  return new InputError(['Nothing was imported.', ...lines].join('\n'));
}
