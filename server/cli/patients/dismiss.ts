import type { Command } from 'commander';

import type { Database } from '../../database/tables';
import { InputError } from '../../inputError';
import { dismissConcern, type DismissOptions } from '../../review/dismissConcern';
import { dismissPair } from '../../review/dismissPair';
import { timeZoneOption } from '../days';
import { withDatabase } from '../settings';
import { visitTable } from './describe';

async function dismiss(
  db: Database,
  id: string,
  otherId: string | undefined,
  options: DismissOptions,
): Promise<string> {
  if (otherId === undefined) return dismissConcern(db, id, options);
  if (options.entry !== undefined) throw new InputError('Nothing was changed: --entry goes with one ID, not two.');
  const records = await visitTable(db, await dismissPair(db, id, otherId, options.undo));
  return options.undo
    ? `Review may offer these as a likely duplicate again:\n${records}`
    : `These are two people, and review won't offer them as a likely duplicate:\n${records}\nTo take this back, add --undo.`;
}

export function addDismissCommand(patients: Command): void {
  patients
    .command('dismiss <id> [other-id]')
    .description('close an entry of the review and change no value: with two IDs, say that they are two people')
    .option('--entry <key>', "which of the record's entries, if it has several")
    .option('--undo', 'take the dismissal back')
    .addOption(timeZoneOption())
    .action((id: string, otherId: string | undefined, options: DismissOptions) =>
      withDatabase({ create: false }, async (db) => console.log(await dismiss(db, id, otherId, options))),
    );
}
