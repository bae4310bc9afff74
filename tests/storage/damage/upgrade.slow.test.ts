import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { contentsOf, released } from './released';
import { spoiling } from './support';

test.each([1, 2])(
  'release %i, with any page zeroed and no copy yet, counts each record that it loses',
  async (release) => {
    const sound = released(release);
    const pages = sound.device.database.pragma('page_count', { simple: true });
    const app = await sound.launch();
    const [whole, before] = [await contentsOf(app), await app.damage.losses()];
    let refusals = 0;
    for (let page = 1; page <= pages; page += 1) {
      await setImmediate();
      const { launch, damage } = released(release);
      damage(spoiling([page]));
      const opened = await launch().catch((error) => void expect(error.code, `Page ${page}`).toBe('damaged'));
      if (!opened) refusals += 1;
      const kept = opened ? await contentsOf(opened) : whole;
      expect(whole, `Page ${page}`).toEqual(expect.arrayContaining(kept));
      const losses = await opened?.damage.losses();
      if (kept.length === whole.length) continue;
      expect(losses.uploaded + losses.unsent - (before?.uploaded ?? 0), `Page ${page}`).toBe(
        whole.length - kept.length,
      );
    }
    // Only the pages of the schema.
    expect(refusals).toBeLessThan(6);
  },
);
