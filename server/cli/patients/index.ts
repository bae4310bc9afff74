import type { Command } from 'commander';

import { addCorrectCommand } from './correct';
import { addDismissCommand } from './dismiss';
import { addEraseCommand } from './erase';
import { addExportCommand } from './export';
import { addFindCommand } from './find';
import { addLinkCommand } from './link';
import { addReviewCommand } from './review';
import { addUnlinkCommand } from './unlink';

export function addPatientCommands(program: Command): void {
  const patients = program.command('patients').description('work with the records that phones upload');
  addExportCommand(patients);
  addFindCommand(patients);
  addReviewCommand(patients);
  addLinkCommand(patients);
  addUnlinkCommand(patients);
  addDismissCommand(patients);
  addCorrectCommand(patients);
  addEraseCommand(patients);
}
