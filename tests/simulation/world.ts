import assert from 'node:assert/strict';
import { setImmediate as idle } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import type { StaffSession } from '@/lib/domain/accounts/session';
import type { FormText } from '@/lib/domain/form/formText';
import { DAY, MINUTE } from '@/lib/domain/time/moments';
import type { Editor } from '@/lib/registration/editor';
import { StoreError } from '@/lib/storage/storeError';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { formText, NOON, Device, type Launched } from '../support/device';
import { apiOver, type Link } from '../support/link';
import type { Random } from '../support/random';
import type { InProcessServer } from '../support/server';
import { Life } from './life';
import { UnreliableNetwork } from './network';

const USERS = [REGISTRAR, SECOND_REGISTRAR, SUPERVISOR];
const YEAR = 365 * DAY;
const CLOCK_JUMPS = [
  0,
  2 * MINUTE,
  20 * MINUTE,
  61 * MINUTE,
  -5 * MINUTE,
  -DAY,
  31 * DAY,
  -17 * YEAR,
  3 * YEAR,
  10 * YEAR,
];

let migrated: Buffer | undefined;

/** Migrating, and preparing the same statements again, would take a third of a run's time. */
function quickDatabase() {
  const database = new Sqlite(migrated ?? ':memory:');
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
  return database;
}

/** What the user was told is saved. It is kept apart from the app, and is the measure of both databases. */
export interface Saved {
  text: FormText;
  submitted: boolean;
  createdBy: string;
}

/** One phone, its users and its link to the server, and all that can happen to them. */
export class World {
  readonly device: Device;
  readonly network: UnreliableNetwork;
  readonly saved = new Map<string, Saved>();
  /** Submitted records that the current user has typed changes to. */
  readonly edited = new Set<string>();
  life!: Life;
  app!: Launched;
  viewer!: StaffSession;
  editor: Editor | null = null;
  healthy = true;
  private deleting: string | null = null;
  private siteId = '';
  private versions = 0;
  private failure: unknown;

  constructor(
    readonly random: Random,
    readonly server: InProcessServer,
  ) {
    this.device = new Device(quickDatabase(), this.random.uuid);
    this.network = new UnreliableNetwork(this.random);
  }

  async begin() {
    await this.launch();
    migrated ??= this.device.database.serialize();
    await this.signIn();
    await this.app.masterSync.pull('changes');
    this.siteId = (await this.app.lists.siteOptions('')).items[0]!.id;
    await this.app.syncStatus();
    this.healthy = false;
  }

  async launch() {
    const life = new Life(this.device);
    const link: Link = (request) => {
      if (life.dead) return Promise.resolve(null);
      return this.healthy
        ? request.deliver()
        : new Promise((reply) => this.network.inFlight.push({ request, reply, life }));
    };
    this.life = life;
    this.editor = null;
    this.app = await this.device.launch(apiOver(link, this.server), life.beforeStatement);
    assert.ok(!this.statuses().some(({ status }) => status === 'uploading'), 'Launch leaves nothing Uploading');
    // A kill can come after a deletion has committed and before the user is told, while the -wal file is emptied.
    if (this.deleting && !this.statuses().some(({ localId }) => localId === this.deleting)) {
      this.saved.delete(this.deleting);
    }
    this.deleting = null;
  }

  statuses() {
    const query = 'SELECT local_id AS localId, status, server_id AS serverId FROM patients';
    return this.device.database.prepare(query).all() as { localId: string; status: string; serverId: string }[];
  }

  /** Lets a job run as far as it can. It may never end, since the app can die under it. */
  async act(job: () => Promise<unknown>) {
    job().catch((error: unknown) => {
      if (!(error instanceof StoreError && error.code === 'disk_full')) this.failure ??= error;
    });
    await idle();
    if (this.failure) throw this.failure;
    if (this.life.dead) await this.launch();
  }

  async signIn() {
    await this.closeEditor();
    this.life.calm();
    const wasHealthy = this.healthy;
    this.healthy = true;
    const signingIn = this.app.sessions.signIn(this.random.pick(USERS), PASSWORD);
    await idle();
    this.healthy = wasHealthy;
    assert.equal(await signingIn, null);
    const viewer = (await this.app.sessions.current())!;
    if (viewer.userId !== this.viewer?.userId) this.edited.clear();
    this.viewer = viewer;
  }

  async jumpClock() {
    this.device.time += this.random.pick(CLOCK_JUMPS);
    if (this.device.time < NOON + 2 * YEAR) return;
    assert.ok((await this.app.syncStatus()).clockWrong, 'A clock that is years ahead is noticed');
  }

  private anyRecord() {
    const ids = [...this.saved.keys()];
    return this.random.pick(this.random.chance(0.7) ? ids.slice(-3) : ids) ?? '';
  }

  async openNew() {
    this.editor ??= await this.app.forms.open(this.viewer, { kind: 'new', siteId: this.siteId });
  }

  async openEdit() {
    this.editor ??= await this.app.forms.open(this.viewer, { kind: 'edit', localId: this.anyRecord() });
  }

  async resumeOrDiscard() {
    const [unsaved] = await this.app.forms.unsaved(this.viewer);
    if (!unsaved || this.editor) return;
    const { localId } = unsaved;
    if (this.random.chance(0.3)) return this.app.forms.discardUnsaved(this.viewer, localId);
    this.editor = await this.app.forms.open(this.viewer, { kind: 'resume', localId });
  }

  /** Every version differs from every other, in its details and in its vitals. */
  type(editor: Editor) {
    this.versions += 1;
    const text = formText({ notes: `Version ${this.versions}`, weightKg: String(1 + this.versions / 4) });
    if (editor.subject === 'submitted') this.edited.add(editor.target.localId);
    editor.type(text);
    void editor.flush();
    return text;
  }

  async save() {
    const { editor } = this;
    if (!editor) return;
    const text = this.type(editor);
    const draft = editor.subject !== 'submitted' && this.random.chance(0.15);
    const result = await editor.save(draft ? 'draft' : 'submit_confirmed');
    assert.equal(result.kind, 'saved', 'An open editor must be able to save');
    const { localId } = editor.target;
    this.saved.set(localId, {
      text,
      submitted: !draft,
      createdBy: this.saved.get(localId)?.createdBy ?? this.viewer.userId,
    });
    this.editor = null;
  }

  async closeEditor() {
    const { editor } = this;
    this.editor = null;
    if (editor)
      await this.act(() => (this.random.chance(0.5) ? editor.discard().finally(editor.close) : editor.close()));
  }

  async remove(localId = this.anyRecord()) {
    if (this.editor?.target.localId === localId) return;
    this.deleting = localId;
    const removed = await this.app.records.remove(this.viewer, localId).finally(() => (this.deleting = null));
    if (removed) this.saved.delete(localId);
  }
}
