import { onTestFinished } from 'vitest';

import type { StaffSession } from '@/lib/domain/accounts/session';
import type { FormText } from '@/lib/domain/form/formText';
import { ADDED_FIELDS, type WirePatient } from '@/lib/domain/wire/patient';
import type { SaveIntent } from '@/lib/registration/savePatient';

import { PASSWORD, REGISTRAR } from './accounts';
import type { BeforeFileStatement } from './databaseFolder';
import { formText, Device, type Launched } from './device';
import { apiOver, json, type Link, type LinkRequest } from './link';
import { startInProcessServer, type InProcessServer } from './server';

export const BATCH = '/patients/batch';
export const MISTAKES = '/patients/mistakes';

export const delivered: Link = (request) => request.deliver();
export const patientsIn = ({ body }: LinkRequest): WirePatient[] => JSON.parse(body!).patients;

/** A signed-in device and the real server, with a link between them that a test can break. */
export class Clinic {
  readonly device = new Device();
  readonly requests: LinkRequest[] = [];
  readonly faults = new Map<string, Link>();
  beforeStatement?: BeforeFileStatement;
  app!: Launched;
  viewer!: StaffSession;
  siteId = '';

  constructor(readonly server: InProcessServer) {}

  async relaunch() {
    const link: Link = (request) => {
      this.requests.push(request);
      return (this.faults.get(request.path) ?? delivered)(request);
    };
    this.app = await this.device.launch(apiOver(link, this.server), (sql, file) => this.beforeStatement?.(sql, file));
  }

  async signIn(email: string) {
    const failure = await this.app.sessions.signIn(email, PASSWORD);
    if (failure) throw new Error(`Sign-in failed: ${failure.code}`);
    this.viewer = (await this.app.sessions.current())!;
  }

  openNew = async () => (await this.app.forms.open(this.viewer, { kind: 'new', siteId: this.siteId }))!;
  openEdit = async (localId: string) => (await this.app.forms.open(this.viewer, { kind: 'edit', localId }))!;

  async trySave(changes: Partial<FormText>, intent: SaveIntent = 'submit') {
    const editor = await this.openNew();
    editor.type(formText(changes));
    const result = await editor.save(intent);
    await editor.discard();
    return result;
  }

  /** Resolves to the new record's local ID. */
  async register(changes: Partial<FormText> = {}, intent: SaveIntent = 'submit_confirmed') {
    const result = await this.trySave(changes, intent);
    if (result.kind !== 'saved') throw new Error(`Not saved: ${JSON.stringify(result)}`);
    return result.patient.localId;
  }

  async registerMany(count: number) {
    const ids = [];
    while (ids.length < count) ids.push(await this.register({ notes: `Number ${ids.length + 1}` }));
    return ids;
  }

  async edit(localId: string, changes: Partial<FormText>) {
    const editor = await this.openEdit(localId);
    editor.type({ ...editor.opening, ...changes });
    const result = await editor.save('submit_confirmed');
    if (result.kind !== 'saved') throw new Error(`Not saved: ${JSON.stringify(result)}`);
  }

  beginReport = async (localId: string) => (await this.app.mistakes.begin(this.viewer, localId))!.mistake;

  async report(localId: string, text: string) {
    const mistake = await this.beginReport(localId);
    const problem = await this.app.mistakes.send(mistake, text);
    if (problem) throw new Error(`Not sent: ${problem.code}`);
    return mistake;
  }

  record = async (localId: string) =>
    (await this.app.records.open({ userId: '', role: 'supervisor' }, localId))!.patient;
  upload = async (localId: string) => (await this.record(localId)).upload;
  counts = async () => (await this.app.syncStatus()).counts;
  queueState = async () => (await this.app.syncStatus()).queueState;
  /** An automatic pass that doesn't wait for the grace period. */
  sync = () => this.app.uploader.run('background');
  uploadNow = () => this.app.uploader.run('manual');
  sent = (path: string) => this.requests.filter((request) => request.path === path);
  batchSizes = () => this.sent(BATCH).map((request) => patientsIn(request).length);

  /** The server stores the batch, and the device never hears. */
  loseBatchReplies(path = BATCH) {
    this.faults.set(path, async ({ deliver }) => (await deliver(), null));
  }

  /** Until the faults are cleared, the server is the spec's plain backend: no receipts, and it drops any other field. */
  actAsPlainBackend() {
    this.faults.set('/health', async () => json(200, { ok: true }));
    this.faults.set('/patients/withdraw', async () => json(404, { error: 'No such route' }));
    this.faults.set(BATCH, ({ body, deliver }) => {
      const { patients } = JSON.parse(body!, (key, value) => (ADDED_FIELDS.includes(key) ? undefined : value));
      return deliver(JSON.stringify({ patients }));
    });
  }

  /** Stops the next request to `path` on its way. Resolves once it is there, to the function that ends it. */
  stall(path: string) {
    return new Promise<(fate?: Link) => void>((arrived) => {
      this.faults.set(path, (request) => {
        this.faults.delete(path);
        return new Promise((reply) => arrived((fate = delivered) => reply(fate(request))));
      });
    });
  }
}

/** With `shared`, a second device on a server that the caller closes. */
export async function openClinic(email = REGISTRAR, shared?: InProcessServer) {
  const clinic = new Clinic(shared ?? (await startInProcessServer()));
  if (!shared) onTestFinished(() => clinic.server.close());
  await clinic.relaunch();
  await clinic.signIn(email);
  await clinic.app.masterSync.pull('changes');
  clinic.siteId = (await clinic.app.lists.siteOptions('')).items[0]!.id;
  return clinic;
}
