import assert from 'node:assert/strict';
import { setImmediate as idle } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import type { StaffSession } from '@/lib/domain/accounts/session';
import type { FormText } from '@/lib/domain/form/formText';
import { DAY, MINUTE } from '@/lib/domain/time/moments';
import type { Editor } from '@/lib/registration/editor';
import { migrate } from '@/lib/storage/sqlite/migrate';
import { MIGRATIONS } from '@/lib/storage/sqlite/migrations';
import { StoreError } from '@/lib/storage/storeError';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { formText, NOON, Device, type Launched } from '../support/device';
import { apiOver, type Link } from '../support/link';
import type { Random } from '../support/random';
import type { InProcessServer } from '../support/server';
import { nodeConnection } from '../support/sqlite';
import { SimulatedFiles } from './files';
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

export const ANYONE = { userId: '', role: 'supervisor' } as const;

let migrated: Buffer | undefined;

/** What the user was told is saved. It is kept apart from the app, and is the measure of both databases. */
export interface Saved {
  text: FormText;
  submitted: boolean;
  createdBy: string;
}

/** One phone, its users and its link to the server, and all that can happen to them. */
export class World {
  readonly files = new SimulatedFiles(migrated);
  readonly device: Device;
  readonly network: UnreliableNetwork;
  readonly saved = new Map<string, Saved>();
  /** Submitted records that the current user has typed changes to. */
  readonly edited = new Set<string>();
  /** Records whose erasure the phone has learnt of. They are no longer in `saved`. */
  readonly erased = new Set<string>();
  life!: Life;
  app!: Launched;
  viewer!: StaffSession;
  editor: Editor | null = null;
  healthy = true;
  /** Set while damage waits for the next kill. */
  damageDue = false;
  /** Set while the server can't be expected to take the user's token. */
  tokenInDoubt = false;
  /** Set when damage has hidden the statuses from the checks. */
  unwatched = false;
  /** A save or, with null, a deletion of which the user has yet to hear. */
  private underWay: { localId: string; result: Saved | null } | null = null;
  private frozen: Life[] = [];
  private siteId = '';
  private versions = 0;
  private failure: unknown;

  constructor(
    readonly random: Random,
    readonly server: InProcessServer,
    private readonly isServerClockWrong: () => boolean,
    private readonly tell: (event: string) => void,
  ) {
    this.device = new Device(this.files, this.random.uuid);
    this.network = new UnreliableNetwork(this.random);
  }

  /** Migrating would take much of a run's time, so every run starts from one migrated file. */
  static async prepare() {
    if (migrated) return;
    const database = new Sqlite(':memory:');
    await migrate(nodeConnection(database), MIGRATIONS);
    migrated = database.serialize();
  }

  async begin() {
    await this.launch();
    await this.signIn();
    await this.app.masterSync.pull('changes');
    this.siteId = (await this.app.lists.siteOptions('')).items[0]!.id;
    await this.app.syncStatus();
    this.healthy = false;
  }

  async launch() {
    if (this.damageDue && this.life.dead) {
      this.damageDue = false;
      this.frozen.splice(0).forEach((each) => each.kill());
      this.tell(this.files.damage(this.random));
    }
    const life = new Life(this.files);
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
    // A kill can come after a write has reached a file and before the user is told. Either outcome is right.
    if (this.underWay) {
      const { localId, result } = this.underWay;
      const notes = (await this.app.records.open(ANYONE, localId))?.patient.details.notes;
      if (notes === result?.text.notes) this.keep(localId, result);
    }
    this.underWay = null;
  }

  /** Two runs at once share connections here, which a repair would close under one of them. */
  async freeze() {
    if (this.files.sound) {
      this.life.freeze();
      this.frozen.push(this.life);
    } else this.life.kill();
    await this.launch();
  }

  private keep(localId: string, result: Saved | null) {
    if (result) this.saved.set(localId, result);
    else this.saved.delete(localId);
  }

  /** Reads past the app, so that damage is left for the app to find. */
  peek<Row>(query: string, ...params: string[]) {
    try {
      return this.files.current.prepare(query).all(params) as Row[];
    } catch (error) {
      if (this.files.sound) throw error;
      this.unwatched = true;
      return [];
    }
  }

  statuses() {
    const query = 'SELECT local_id AS localId, status, server_id AS serverId FROM patients';
    return this.peek<{ localId: string; status: string; serverId: string }>(query);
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
    this.network.saidDisabled = false;
    this.tokenInDoubt = this.isServerClockWrong();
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

  /** As to another user's patient, who lends nothing. */
  linkForm() {
    const localId = this.anyRecord();
    if (this.editor?.subject === 'new' && this.saved.get(localId)?.submitted)
      this.editor.link({ localId, patient: null });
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
    const { localId } = editor.target;
    const result = { text, submitted: !draft, createdBy: this.saved.get(localId)?.createdBy ?? this.viewer.userId };
    this.underWay = { localId, result };
    const { kind } = await editor.save(draft ? 'draft' : 'submit_confirmed').finally(() => (this.underWay = null));
    assert.equal(kind, 'saved', 'An open editor must be able to save');
    this.keep(localId, result);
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
    const record = await this.app.records.open(ANYONE, localId);
    if (!record || record.patient.upload.status === 'uploaded') return;
    this.underWay = { localId, result: null };
    const removed = await this.app.records.remove(this.viewer, localId).finally(() => (this.underWay = null));
    if (removed) this.keep(localId, null);
  }
}
