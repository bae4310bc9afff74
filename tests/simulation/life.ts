import { setImmediate as idle } from 'node:timers/promises';

import type { Device } from '../support/device';

const never = () => new Promise<never>(() => undefined);

/** One run of the app's process, which can die or meet a failing disk at any statement. */
export class Life {
  dead = false;
  private trouble: { in: number; kind: 'kill' | 'disk_full' } | null = null;
  private lastCommitOnly = false;

  constructor(private readonly device: Device) {}

  plan(kind: 'kill' | 'disk_full', statementsFromNow: number) {
    this.trouble = { kind, in: statementsFromNow };
  }

  calm() {
    this.trouble = null;
  }

  kill() {
    this.dead = true;
    if (this.device.database.inTransaction) this.device.database.exec('ROLLBACK');
  }

  /** As when the system froze a background run: it may still store one result after the next launch. */
  freeze() {
    this.calm();
    this.lastCommitOnly = true;
  }

  beforeStatement = (sql: string) => {
    if (this.dead) return never();
    // Both runs share one connection here, so this stands for waiting on the other's lock.
    if (this.lastCommitOnly && sql.startsWith('BEGIN')) return idle();
    if (this.lastCommitOnly && sql === 'COMMIT') this.dead = true;
    if (!this.trouble || (this.trouble.in -= 1) > 0) return;
    if (this.trouble.kind === 'kill') {
      this.kill();
      return never();
    }
    if (!/^\s*(insert|update|delete|commit)/i.test(sql)) return;
    this.calm();
    throw new Error('database or disk is full');
  };
}
