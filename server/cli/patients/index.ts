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
  const patients = program.command('patients').description('export, find, review, link, correct and erase records');
  addExportCommand(patients);
  addFindCommand(patients);
  addReviewCommand(patients);
  addLinkCommand(patients);
  addUnlinkCommand(patients);
  addDismissCommand(patients);
  addCorrectCommand(patients);
  addEraseCommand(patients);
}
