import assert from 'node:assert/strict';

import type { Mistake } from '@/lib/domain/queue/mistake';

import type { InProcessServer } from '../support/server';
import { versionOf } from './checks';
import { ANYONE, type World } from './world';

type Words = Pick<Mistake, 'text' | 'typing'>;

const NO_WORDS: Words = { text: null, typing: null };

/** Staff report mistakes and take them back. What they were told is kept here, and is the measure of both databases. */
export class Reports {
  /** A change that was cut short may or may not have been stored, so a report can have several right outcomes. */
  private readonly made = new Map<string, { world: World; mistake: Mistake; possible: Words[] }>();
  private readonly beforeRestores = new Set<string>();
  private versions = 0;

  constructor(private readonly server: InProcessServer) {}

  private stored = () => this.server.db.selectFrom('mistakes').selectAll().execute();

  private async change(world: World, mistake: Mistake, words: Words, job: Promise<unknown>) {
    const earlier = this.made.get(mistake.localId)?.possible ?? [NO_WORDS];
    this.made.set(mistake.localId, { world, mistake, possible: [...earlier, words] });
    await job;
    this.made.set(mistake.localId, { world, mistake, possible: [words] });
  }

  async write(world: World) {
    const { app, viewer, random } = world;
    const text = `Report ${(this.versions += 1)}`;
    for (const localId of [...world.saved.keys()].reverse()) {
      const mistake = (await app.mistakes.begin(viewer, localId))?.mistake;
      if (!mistake) continue;
      return random.chance(0.8)
        ? this.change(world, mistake, { text, typing: null }, app.mistakes.send(mistake, text))
        : this.change(world, mistake, { text: null, typing: text }, app.mistakes.keepTyping(mistake, text));
    }
  }

  /** Also one that has gone, as when the tap comes a moment late. */
  async takeBack(world: World) {
    const last = [...this.made.values()].findLast((each) => each.world === world)?.mistake;
    const mistake = last && (await world.app.mistakes.ofRecord(world.viewer, last.patientLocalId)).at(-1);
    if (!mistake) return;
    await this.change(world, mistake, { text: null, typing: mistake.text }, world.app.mistakes.takeBack(mistake));
    if (world.random.chance(0.5))
      await this.change(world, mistake, NO_WORDS, world.app.mistakes.keepTyping(mistake, ''));
  }

  async noteComingRestore() {
    for (const { id, text } of await this.stored()) this.beforeRestores.add(versionOf(id, text));
  }

  async checkEnd(everErased: Set<string>) {
    const stored = await this.stored();
    for (const { id } of stored) assert.ok(this.made.has(id), `Nobody made report ${id}`);
    for (const [id, { world, mistake, possible }] of this.made) {
      const { records, store } = world.app;
      if (everErased.has(mistake.patientLocalId) && !(await records.open(ANYONE, mistake.patientLocalId))) continue;
      const kept = await store
        .read(({ mistakes }) => mistakes.ofRecord(mistake.patientLocalId))
        .then((all) => all.find(({ localId }) => localId === id));
      const heard = stored.find((row) => row.id === id)?.text ?? null;
      // Damage can take a report that the office has had, as it can an uploaded record.
      const hadGone = ({ text, typing }: Words) =>
        typing === null && (text === heard || this.beforeRestores.has(versionOf(id, text)));
      if (!kept && world.files.mainWasDamaged && possible.some(hadGone)) continue;
      const { text, typing } = kept ?? NO_WORDS;
      const asLeft = possible.some((words) => words.text === text && words.typing === typing);
      assert.ok(asLeft, `Report ${id} is not as its author left it`);
      assert.equal(heard, text, `The office has the last words of report ${id}`);
    }
  }
}
