// Staff type, link, unlink, edit, delete and are cut off at random, among patients who look alike.
import { expect } from 'vitest';

import { BLANK_FORM } from '@/lib/domain/form/formText';
import { borrow, IDENTITY_PARTS, lentBy } from '@/lib/domain/people/returnVisit';
import { localDate } from '@/lib/domain/time/calendar';
import { DAY } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { seededRandom } from '../support/random';

const STEPS = 90;
const NO_AGE = { birthDay: '', birthMonth: '', birthYear: '', estimatedAgeYears: '' };

/** Each list holds the ways to fill one part of the identity. The first four parts are required. */
const LOOK_ALIKES = [
  ['Amina', 'Amena', 'Ameena'].map((givenName) => ({ givenName })),
  ['Example', 'Exampel'].map((familyName) => ({ familyName })),
  [{ sexCode: 'F' }],
  [
    { ...NO_AGE, birthDay: '14', birthMonth: '8', birthYear: '1992' },
    { ...NO_AGE, estimatedAgeYears: '34' },
  ],
  ['0700000001', '0700000002'].map((phone) => ({ phone })),
  ['V3', 'V4'].map((villageCode) => ({ villageCode })),
  ['CM9001', 'CM7350'].map((idDocNumber) => ({ idDocTypeCode: 'NID', idDocNumber })),
];

const WEIGHTS = { open: 6, type: 2, link: 5, take: 2, unlink: 2, save: 5, kill: 2, remove: 1, upload: 0.5, wait: 0.5 };

/** What staff did to one form, kept apart from the app. `name` is the one that they saw on it. */
const newForm = () => ({ typed: BLANK_FORM, name: '', linkedTo: null });

class Staff {
  editor = null;
  form = newForm();
  /** By local ID, each form as it was last saved. Deleted ones stay, for their links. */
  saved = new Map();
  readings = 0;
  done = { link: 0, unlink: 0 };

  constructor(
    readonly clinic,
    readonly random,
  ) {}

  get forms() {
    return this.clinic.app.forms;
  }

  anyRecord = () => this.random.pick([...this.saved].filter(([, form]) => !form.deleted))?.[0];

  /** Empties each input before typing in it. */
  enter(text) {
    for (const [field, value] of Object.entries(text)) {
      if (value === this.editor.view().text[field]) continue;
      for (const keys of ['', value]) this.editor.type({ [field]: keys });
      this.form = { ...this.form, typed: { ...this.form.typed, [field]: value } };
      if (field === 'givenName') this.form.name = value;
    }
  }

  async open() {
    if (this.editor) return;
    const { viewer, siteId } = this.clinic;
    const localId = this.anyRecord();
    const kind = localId ? this.random.weighted({ new: 3, edit: 2, return_visit: 1 }) : 'new';
    const request = { new: { siteId }, edit: { localId }, return_visit: { siteId, of: localId } }[kind];
    this.editor = await this.forms.open(viewer, { kind, ...request });
    this.form = kind === 'edit' ? this.saved.get(localId) : newForm();
    if (kind === 'return_visit') this.form = { ...this.form, name: this.saved.get(localId).name, linkedTo: localId };
    if (kind !== 'new') return;
    for (const [at, ways] of LOOK_ALIKES.entries())
      if (at < 4 || this.random.chance(0.4)) this.enter(this.random.pick(ways));
  }

  type() {
    // An age is typed whole, so it would empty inputs that hold nothing.
    if (this.editor) this.enter(this.random.pick(this.random.pick(LOOK_ALIKES.toSpliced(3, 1))));
  }

  async link() {
    if (!this.editor || this.form.linkedTo) return;
    const match = this.random.pick(await this.editor.findMatchesAgain());
    if (!match) return;
    this.editor.link(match);
    this.form = { ...this.form, name: this.form.name || match.patient.details.givenName, linkedTo: match.localId };
    for (const [field, value] of Object.entries(this.form.typed)) {
      if (value) expect(this.editor.view().text[field], 'What was typed stays').toBe(value);
    }
    this.done.link += 1;
  }

  async take() {
    if (!this.editor || !this.form.linkedTo) return;
    const { visit } = await this.forms.linkedPerson(this.editor.target, this.form.linkedTo);
    const earlier = visit && lentBy(visit, localDate(this.clinic.device.time));
    const part = this.random.pick(IDENTITY_PARTS);
    if (!earlier?.[part[0]]) return;
    this.editor.set(borrow(this.editor.view(), earlier, part));
    if (part.includes('givenName')) this.form = { ...this.form, name: earlier.givenName };
  }

  unlink() {
    if (!this.editor || !this.form.linkedTo) return;
    this.editor.unlink();
    expect(this.editor.view(), 'Unlinking gives back what was typed').toMatchObject({
      text: this.form.typed,
      personId: null,
    });
    this.form = { ...this.form, name: this.form.typed.givenName, linkedTo: null };
    this.done.unlink += 1;
  }

  async save() {
    const { editor } = this;
    if (!editor) return;
    this.enter({ weightKg: String(40 + (this.readings += 1)), visitTypeCode: 'NEW' });
    const draft = editor.subject !== 'submitted' && this.random.chance(0.25);
    const { kind } = await editor.save(draft ? 'draft' : 'submit_confirmed');
    if (kind === 'invalid') {
      for (const ways of LOOK_ALIKES.slice(0, 4)) this.enter(this.random.pick(ways));
      return;
    }
    expect(kind).toBe('saved');
    this.saved.set(editor.target.localId, { ...this.form, draft });
    this.editor = null;
  }

  async kill() {
    await this.editor?.flush();
    await this.clinic.relaunch();
    const [unsaved] = await this.forms.unsaved(this.clinic.viewer);
    this.editor = unsaved && (await this.forms.open(this.clinic.viewer, { kind: 'resume', localId: unsaved.localId }));
  }

  async remove() {
    const localId = this.anyRecord();
    if (this.editor || !localId || !(await this.clinic.app.records.remove(this.clinic.viewer, localId))) return;
    this.saved.set(localId, { ...this.saved.get(localId), deleted: true });
  }

  upload = () => this.clinic.sync();
  wait = () => void (this.clinic.device.time += DAY / 2);

  personOf = (localId) =>
    this.saved.get(localId).linkedTo ? this.personOf(this.saved.get(localId).linkedTo) : localId;
}

async function contents({ app, viewer }, localIds) {
  const records = await app.store.read(({ overview }) => overview.among(viewer, localIds));
  return records.map(({ upload: _upload, ...content }) => content);
}

async function checkEnd(staff) {
  const { clinic, saved } = staff;
  await staff.editor?.discard();
  const kept = [...saved].filter(([, { deleted }]) => !deleted);
  for (const [localId] of kept) {
    const { otherVisits } = await clinic.app.records.open(clinic.viewer, localId);
    const expected = kept.filter(([other]) => other !== localId && staff.personOf(other) === staff.personOf(localId));
    expect(otherVisits.map((visit) => visit.localId)).toEqual(expected.map(([other]) => other));
  }
  // Until a draft is submitted or deleted, the office can't know its link.
  for (const [localId, { draft }] of kept) if (draft) await clinic.app.records.remove(clinic.viewer, localId);
  await clinic.uploadNow();
  const rows = (await clinic.server.exportPatients()).map(({ localId, personId, givenName, vitals }) => [
    localId,
    { name: givenName, weightKg: vitals.weightKg, person: personId ?? localId },
  ]);
  const meant = kept
    .filter(([, { draft }]) => !draft)
    .map(([localId, { name, typed }]) => [
      localId,
      { name, weightKg: Number(typed.weightKg), person: staff.personOf(localId) },
    ]);
  expect(Object.fromEntries(rows)).toEqual(Object.fromEntries(meant));
}

/** Resolves to how often staff linked and unlinked. */
export async function linkAtRandom(seed: number) {
  const staff = new Staff(await openClinic(), seededRandom(seed));
  for (let step = 0; step < STEPS; step += 1) {
    const open = staff.editor?.target.localId;
    const others = [...staff.saved.keys()].filter((localId) => localId !== open);
    const before = await contents(staff.clinic, others);
    const move = staff.random.weighted(WEIGHTS);
    await staff[move]();
    const left = before.filter(({ localId }) => !staff.saved.get(localId).deleted);
    expect(await contents(staff.clinic, others), `No other record changes at ${move}`).toEqual(left);
  }
  await checkEnd(staff);
  return staff.done;
}
