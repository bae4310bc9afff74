// Runs a command whose Node processes all believe in another date. The machine's clock is left alone.
import { clockSettings, setDate } from '../tests/support/clock.cjs';
import { run } from './run.mjs';

const [date, command, ...args] = process.argv.slice(2);
if (!command || Number.isNaN(Date.parse(date))) {
  console.error('usage: node scripts/with-date.mjs 2029-06-01 COMMAND [ARGUMENT...]');
  process.exit(2);
}
setDate(Date.parse(date));
run(command, args, { env: clockSettings(process.env.NODE_OPTIONS) });
