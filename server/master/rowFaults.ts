import { InputError } from '../inputError';
import { quoted } from '../terminal';

/** A row, numbered as a spreadsheet shows it. */
export interface RowPlace {
  row: number;
  sheet?: string;
}

export interface RowFault extends RowPlace {
  cause: string;
}

const FAULTS_SHOWN = 20;

export function rowNumber({ row, sheet }: RowPlace): string {
  return sheet === undefined ? String(row) : `${row} of ${quoted(sheet)}`;
}

export function importError(faults: RowFault[]): InputError {
  const lines = faults.slice(0, FAULTS_SHOWN).map((fault) => `Row ${rowNumber(fault)}: ${fault.cause}`);
  if (faults.length > FAULTS_SHOWN) lines.push(`… and ${faults.length - FAULTS_SHOWN} more.`);
  return new InputError(['Nothing was imported.', ...lines].join('\n'));
}
