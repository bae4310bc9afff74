import assert from 'node:assert/strict';

import { InputError } from '@/server/inputError';
import { correctPatients } from '@/server/patients/correct';
import { absentRecord, erasePatients } from '@/server/patients/erase';
import { linkPeople, undoLink, unlinkVisit } from '@/server/patients/linkDecisions';

import type { Random } from '../support/random';
import type { InProcessServer } from '../support/server';
import { ANYONE, type World } from './world';

/** Staff never type these, and each correction has a higher value than all before it. */
const FIELDS = ['pulseBpm', 'heightCm'] as const;

interface Correction {
  localId: string;
  field: (typeof FIELDS)[number];
  value: number;
  sinceLastRestore: boolean;
  learnt?: boolean;
  undone?: boolean;
  /** A restore brought it back from a past that an earlier one had undone. */
  revived?: boolean;
}

const unlessRefused = (command: Promise<unknown>) =>
  command.catch((error) => assert.ok(error instanceof InputError, error));

/** Corrects, erases and links at the office, and holds the phones and the server to what should come of it. */
export class Clerk {
  private readonly corrections: Correction[] = [];
  readonly erased = new Set<string>();

  constructor(
    private readonly random: Random,
    private readonly server: InProcessServer,
  ) {}

  /** Often one that was corrected before. */
  private async anyStored(world?: World) {
    const ids = (await this.server.exportPatients()).map(({ localId }) => localId).sort();
    const own = ids.filter((localId) => world?.saved.has(localId) ?? true);
    const corrected = own.filter((id) => this.corrections.some(({ localId }) => localId === id));
    return this.random.pick(corrected.length > 0 && this.random.chance(0.5) ? corrected : own) as string | undefined;
  }

  async correct(world: World, chosen?: string) {
    const localId = chosen ?? (await this.anyStored(world));
    if (!localId) return;
    const [field, value] = [this.random.pick(FIELDS), 50 + this.corrections.length];
    await unlessRefused(
      correctPatients(this.server.db, [localId], [`${field}=${value}`]).then(() =>
        this.corrections.push({ localId, field, value, sinceLastRestore: true }),
      ),
    );
    return { localId };
  }

  /** The record may have yet to arrive. */
  async erase(world: World) {
    const localId = this.random.chance(0.7) ? await this.anyStored(world) : this.random.pick([...world.saved.keys()]);
    if (!localId) return;
    this.erased.add(localId);
    await erasePatients(this.server.db, [absentRecord(localId)]);
  }

  async link(world: World) {
    const [one, other] = [await this.anyStored(world), await this.anyStored()];
    const command = this.random.pick([linkPeople, linkPeople, linkPeople, unlinkVisit, undoLink]);
    if (one && other) await unlessRefused(command(this.server.db, one, other));
  }

  async noteRestore() {
    const stored = await this.server.exportPatients();
    for (const correction of this.corrections) {
      const value = stored.find(({ localId }) => localId === correction.localId)?.vitals[correction.field] ?? 0;
      correction.sinceLastRestore = false;
      correction.revived ||= correction.undone && value === correction.value;
      correction.undone ||= value < correction.value;
    }
  }

  private noteErased(world: World, localId: string) {
    if (this.erased.has(localId) && world.saved.delete(localId)) world.erased.add(localId);
  }

  noteLearnt(world: World) {
    // A record that damage took has no receipt or withdrawal.
    const erased = `SELECT local_id AS id FROM office_seals WHERE local_id IN
      (SELECT local_id FROM receipts WHERE patient_seq IS NULL UNION SELECT local_id FROM withdrawals)`;
    for (const { id } of world.peek<{ id: string }>(erased)) this.noteErased(world, id);
    const shown = world
      .peek<Record<string, number>>('SELECT pulse_bpm, height_cm FROM vital_signs')
      .flatMap(Object.values);
    for (const correction of this.corrections) correction.learnt ||= shown.includes(correction.value);
  }

  async checkErasuresHold({ erased }: World) {
    const { db } = this.server;
    const idsIn = async (table) => (await db.selectFrom(table).select('localId').execute()).map((row) => row.localId);
    const [recorded, ...held] = await Promise.all(
      ['erasures', 'patients', 'supersededPatients', 'mistakes'].map(idsIn),
    );
    for (const localId of erased) {
      assert.ok(recorded.includes(localId) && !held.flat().includes(localId), `The erasure of ${localId} stays undone`);
    }
  }

  async checkEnd(world: World) {
    await this.checkErasuresHold(world);
    const stored = (await this.server.exportPatients()).filter(({ localId }) => world.saved.has(localId));
    const lostAny = (await world.app.damage.losses()) !== null;
    for (const { localId, vitals, person } of stored) {
      const opened = await world.app.records.open(ANYONE, localId);
      for (const field of FIELDS) {
        const made = this.corrections.filter((each) => each.localId === localId && each.field === field);
        const [last, standing] = [made.at(-1), made.find(({ value }) => value === vitals[field])];
        if (last?.sinceLastRestore) assert.equal(vitals[field], last.value, `An older value of ${localId} has won`);
        // Damage can take a seal as it can an uploaded record.
        if (!opened || (world.files.mainWasDamaged && !standing)) continue;
        assert.equal(
          opened.patient.vitals[field],
          vitals[field],
          `The phone shows the office's ${field} of ${localId}`,
        );
        if (world.files.mainWasDamaged || standing?.revived) continue;
        const learnt = made.findLast((each) => each.learnt)?.value ?? 0;
        assert.ok((vitals[field] ?? 0) >= learnt, `The correction of ${localId} stays undone`);
      }
      if (!opened || lostAny) continue;
      const onPhone = opened.otherVisits.filter(({ status }) => status !== 'draft');
      assert.deepEqual(
        [localId, ...onPhone.map((visit) => visit.localId)].sort(),
        stored.flatMap((row) => (row.person === person ? row.localId : [])).sort(),
        `The phone and the office agree on the visits of ${localId}`,
      );
    }
  }
}
