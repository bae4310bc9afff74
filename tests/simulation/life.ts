import { setImmediate as idle } from 'node:timers/promises';

import type { BeforeFileStatement } from '../support/databaseFolder';
import type { SimulatedFiles } from './files';

const never = () => new Promise<never>(() => undefined);

type Trouble = 'kill' | 'disk_full';

/** One run of the app's process, which can die or meet a failing disk at any statement. */
export class Life {
  dead = false;
  private trouble: { kind: Trouble; in: number | 'between the files' } | null = null;
  private lastCommitOnly = false;
  private copyIsAhead = false;

  constructor(private readonly files: SimulatedFiles) {}

  plan(kind: Trouble, statementsFromNow: number | 'between the files') {
    this.trouble = { kind, in: statementsFromNow };
  }

  calm() {
    this.trouble = null;
  }

  kill() {
    this.dead = true;
    this.files.endProcess();
  }

  /** As when the system froze a background run: it may still store one result after the next launch. */
  freeze() {
    this.calm();
    this.lastCommitOnly = true;
  }

  beforeStatement: BeforeFileStatement = (sql, file) => {
    if (this.dead) return never();
    if (this.lastCommitOnly && file !== 'copy') {
      // Both runs share one connection here, so this stands for waiting on the other's lock.
      if (sql.startsWith('BEGIN')) return idle().then(() => (this.dead ? never() : undefined));
      if (sql === 'COMMIT') this.dead = true;
    }
    const between = this.copyIsAhead;
    this.copyIsAhead = sql === 'COMMIT' && file === 'copy';
    const { trouble } = this;
    if (!trouble || (trouble.in === 'between the files' ? !between : (trouble.in -= 1) > 0)) return;
    if (trouble.kind === 'kill') {
      this.kill();
      return never();
    }
    if (!/^\s*(insert|replace|update|delete|commit)/i.test(sql)) return;
    this.calm();
    throw new Error('database or disk is full');
  };
}
