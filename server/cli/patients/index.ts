import type { Command } from 'commander';

import { addCorrectCommand } from './correct';
import { addDismissCommand } from './dismiss';
import { addEraseCommand } from './erase';
import { addExportCommand } from './export';
import { addReviewCommand } from './review';

export function addPatientCommands(program: Command): void {
  const patients = program.command('patients').description('work with the records that phones upload');
  addExportCommand(patients);
  addCorrectCommand(patients);
  addEraseCommand(patients);
  addReviewCommand(patients);
  addDismissCommand(patients);
}
