import { Command } from 'commander';

import { addBackupCommand } from './cli/backup';
import { addDeviceCommands } from './cli/devices';
import { addMasterCommands } from './cli/master';
import { addPatientCommands } from './cli/patients';
import { addReportCommand } from './cli/report';
import { addServerCommands } from './cli/serve';
import { addUserCommands } from './cli/users';

const SETTINGS_HELP = `
Settings, from the environment:
  DATA_DIR      folder of the embedded database (default: registry-data)
  DATABASE_URL  use this PostgreSQL database instead
  HOST, PORT    where to listen (default: 127.0.0.1 and 8080)
  TRUST_PROXY   addresses of reverse proxies, separated by commas (default: loopback)`;

const program = new Command('patient-registry')
  .description('The central server of Offline Patient Registration')
  .addHelpText('after', SETTINGS_HELP);

addServerCommands(program);
addUserCommands(program);
addMasterCommands(program);
addPatientCommands(program);
addReportCommand(program);
addDeviceCommands(program);
addBackupCommand(program);
// Set last, so that only an unknown command brings the whole list.
program.showHelpAfterError().showSuggestionAfterError(false);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  process.exitCode = 1;
  // A reader such as `head` closing the pipe needs no message.
  if (error.code !== 'EPIPE') console.error(`error: ${error.message || error.code}`);
});
