import { describe, expect, test } from 'vitest';

import { personOf } from '@/lib/domain/people/links';
import { inWriteTurn } from '@/server/database/transactions';
import { storeErasures } from '@/server/patients/erase';
import { findRecord } from '@/server/patients/find';
import { linkPeople, undoLink, undoUnlink, unlinkVisit } from '@/server/patients/linkDecisions';
import { allLinks } from '@/server/patients/links';
import { withdraw } from '@/server/patients/receive';

import { SEED, seededRandom } from '../support/random';
import { exportText } from '../support/server';
import { aPatient, demoRegistry, edited, ENGINES, store } from './harness';

const STORIES = 3;
const STEPS = 40;

/** The plain model: people are sets of visits, and a decision that was taken back never happened. */
function peopleAfter(history) {
  let people: string[][] = [];
  const take = (id) => {
    const person = people.find((visits) => visits.includes(id)) ?? [];
    people = people.filter((visits) => visits !== person);
    return person;
  };
  for (const { kind, id, other } of history) {
    const [own, others] = [take(id), take(other)];
    if (kind === 'visit') people.push([...others, id]);
    if (kind === 'link') people.push([...own, ...others]);
    if (kind === 'unlink')
      people.push(
        [id],
        own.filter((visit) => visit !== id),
      );
  }
  return people;
}

const inOrder = (people: string[][]) => people.flatMap((visits) => [...visits].sort().join() || []).sort();

/** Random work by phones and the office, on a registry that holds nothing else. */
async function beginStory(db, random) {
  for (const table of ['patients', 'withdrawals']) await db.deleteFrom(table).execute();
  const sent = new Map();
  const live = new Set<string>();
  const history = [];
  const anySent = () => random.pick([...sent.values()]);
  const anyLink = () => (random.chance(0.6) && anySent()?.localId) || null;
  const send = (patient) => store(db, sent.set(patient.localId, patient).get(patient.localId));
  const remove = (localId, personId) => {
    live.delete(localId);
    return withdraw(db, [localId], 'user', { links: personId ? { [localId]: personId } : {} });
  };
  const takeBack = ({ kind, id, other }) => (kind === 'link' ? undoLink(db, id, other) : undoUnlink(db, id));

  const actions = {
    async visit() {
      const patient = aPatient({ personId: anyLink() });
      await send(patient);
      live.add(patient.localId);
      history.push({ kind: 'visit', id: patient.localId, other: patient.personId });
    },
    resend: () => send(anySent()),
    edit: () => send(edited(anySent(), 80)),
    withdraw: (id) => remove(id, sent.get(id).personId),
    editLink: (id, link = anyLink()) => send({ ...edited(sent.get(id), 80), personId: link === id ? null : link }),
    withdrawWithOtherLink: (id) => remove(id, anyLink()),
    async erase(id) {
      const record = await findRecord(db, id);
      await inWriteTurn(db, 'patients', (trx, at) => storeErasures(trx, [record], at));
      live.delete(id);
    },
    async link(id, other = random.pick([...live])) {
      if (id !== other && (await linkPeople(db, id, other))) history.push({ kind: 'link', id, other });
    },
    async unlink(id) {
      const links = await allLinks(db);
      const left = [...sent.keys()].filter((other) => other !== id && personOf(other, links) === personOf(id, links));
      if (left.length === 0) return expect(unlinkVisit(db, id)).rejects.toThrow('not linked');
      await unlinkVisit(db, id);
      history.push({ kind: 'unlink', id, left });
    },
    async undoLast() {
      const last = history.findLast(({ kind }) => kind !== 'visit');
      if (last) await takeBack(history.splice(history.indexOf(last), 1)[0]);
    },
    async undo() {
      const decisions = history.filter(({ kind }) => kind !== 'visit');
      const chosen = random.pick(decisions.slice(-3));
      if (!chosen) return;
      const areOneBefore = (event) =>
        peopleAfter(history.slice(0, history.indexOf(event))).some(
          (ids) => ids.includes(chosen.id) && ids.includes(chosen.other),
        );
      // Two IDs name the link that last joined them, and one its last unlink.
      const meant = decisions.findLast((decision) =>
        chosen.kind === 'link' ? !areOneBefore(decision) : decision.kind === 'unlink' && decision.id === chosen.id,
      );
      await takeBack(chosen).then(
        () => history.splice(history.indexOf(meant), 1),
        (error) => {
          expect(error.message).toMatch(/^Nothing was changed/);
          expect(chosen).not.toBe(decisions.at(-1));
        },
      );
    },
  };
  return { live, history, act: (name) => actions[live.size < 3 ? 'visit' : name](random.pick([...live])) };
}

const OFFICE = { link: 4, unlink: 3, undo: 3 };
const HARMLESS = { visit: 5, resend: 1, edit: 1, withdraw: 1, erase: 1 };

describe.each(ENGINES)('the office’s decisions on %s', (engine) => {
  test('people are those of a plain model, in the export and for a reader of --since', async () => {
    const { db, exportPatients } = await demoRegistry(engine);
    const random = seededRandom(SEED);
    for (let story = 0; story < STORIES; story += 1) {
      const { live, history, act } = await beginStory(db, random);
      const copy = new Map<string, string>();
      let since = '2000';
      for (let step = 0; step < STEPS; step += 1) {
        await act(random.weighted({ ...OFFICE, ...HARMLESS }));
        for (const row of JSON.parse(await exportText(db, { format: 'json', since }))) {
          if (row.withdrawnAt) copy.delete(row.localId);
          else copy.set(row.localId, row.person);
          since = row.storedAt ?? since;
        }
        const people = [...new Set(copy.values())].map((person) => [...live].filter((id) => copy.get(id) === person));
        expect(inOrder(people)).toEqual(inOrder(peopleAfter(history).map((ids) => ids.filter((id) => live.has(id)))));
        const links = await allLinks(db);
        expect(copy).toEqual(new Map([...live].map((id) => [id, personOf(id, links)])));
      }
      expect(new Map((await exportPatients()).map((row) => [row.localId, row.person]))).toEqual(copy);
    }
  });

  test('no link that a phone sends later parts those who were linked, or joins those who were parted', async () => {
    const { db } = await demoRegistry(engine);
    const random = seededRandom(SEED);
    for (let story = 0; story < STORIES; story += 1) {
      const { history, act } = await beginStory(db, random);
      const decidedPairs = async () => {
        const links = await allLinks(db);
        const pairs = history.flatMap(({ kind, id, other, left = [] }) =>
          kind === 'link'
            ? [[id, other]]
            : left.flatMap((visit) => [
                [id, visit],
                [left[0], visit],
              ]),
        );
        return pairs.map(([a, b]) => personOf(a, links) === personOf(b, links));
      };
      for (let step = 0; step < STEPS; step += 1) {
        if (random.chance(0.4)) await act(random.weighted({ link: 5, unlink: 2, undoLast: 1 }));
        const before = await decidedPairs();
        await act(random.weighted({ ...HARMLESS, editLink: 12, withdrawWithOtherLink: 1 }));
        expect(await decidedPairs()).toEqual(before);
      }
    }
  });
});
