import { execFile } from 'node:child_process';
import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { PASSWORD } from '../../support/accounts';
import { CHECKOUT, environmentFor, startServerProcess, type RunningServer } from '../../support/processes';
import { LISTS_FILE, STAFF } from './truth';

const MAIN = path.join(CHECKOUT, 'dist/server/main.js');
const AS_INSTALLED = 'npx() { shift; "$NODE" "$MAIN" "$@"; }';

/** The office's machine. Its lines are those of docs/office.md, and all that they print is kept in `office.log`. */
export class Office {
  url = '';
  readonly dataDir: string;
  private server?: RunningServer;

  constructor(readonly folder: string) {
    mkdirSync(folder, { recursive: true });
    this.dataDir = path.join(folder, 'registry-data');
  }

  private get settings() {
    return { DATA_DIR: this.dataDir, TZ: 'UTC' };
  }

  async shell(line: string) {
    const env = environmentFor({ ...this.settings, MAIN, NODE: process.execPath, PATH: process.env.PATH! });
    const { stdout } = await promisify(execFile)('bash', ['-c', `${AS_INSTALLED}; ${line}`], { env, cwd: this.folder });
    appendFileSync(path.join(this.folder, 'office.log'), `$ ${line}\n${stdout}\n`);
    return stdout;
  }

  run = (words: string) => this.shell(`npx patient-registry ${words}`);

  async setUp() {
    await this.run(`master import '${LISTS_FILE}'`);
    for (const { email, role } of Object.values(STAFF))
      await this.run(`user add ${email} --role ${role} <<< ${PASSWORD}`);
  }

  /** Always at the first address, since a browser keeps a phone's records by address. */
  async start() {
    const PORT = this.url ? new URL(this.url).port : '0';
    this.server = await startServerProcess([MAIN, 'serve', '--preview'], { ...this.settings, PORT });
    this.url = new URL(this.server.url).origin;
  }

  stop = (signal?: NodeJS.Signals) => this.server?.stop(signal);

  async restore(backup: string) {
    await this.stop('SIGKILL');
    await this.shell('mv registry-data registry-data.old');
    await this.shell('install -d -m 700 registry-data');
    await this.shell(`install -m 600 ${backup} registry-data/registry.db`);
    await this.start();
  }
}
