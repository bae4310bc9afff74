import { describe, expect, test } from 'vitest';

import { contentsOf, released } from './released';
import { rootOf, spoiling, SUPERVISOR_VIEW } from './support';

describe.each([1, 2])('the database of release %i', (release) => {
  test('gets its copy at the first launch', async () => {
    const { device, launch, damage } = released(release);
    const before = await contentsOf(await launch(), 'unsent');
    expect(before.length).toBeGreaterThan(3);
    damage(() => Buffer.alloc(0));
    expect(await contentsOf(await launch(), 'unsent')).toEqual(before);
    expect(device.reported).toEqual([]);
  });

  test('migrates with all its JSON cut', async () => {
    const { device, launch } = released(release);
    const count = device.database.prepare('SELECT count(*) FROM patients').pluck().get();
    device.database.exec(`
      UPDATE stored_values SET value = '{"a';
      UPDATE upload_log SET short_ids = '["a';
      UPDATE unsaved_forms SET json = '{"a';
      UPDATE patients SET last_error = '{"a'`);
    expect(await contentsOf(await launch())).toHaveLength(count);
  });

  test('migrates with a spoilt page', async () => {
    const whole = await contentsOf(await released(release).launch());
    const { device, launch, damage } = released(release);
    damage(spoiling([rootOf(device, 'status_events')]));
    expect(await contentsOf(await launch())).toEqual(whole);
  });
});

test('a record that needed repair is an ordinary draft, and losses that nobody has noted are still counted', async () => {
  const app = await released(2).launch();
  const [{ localId, status, draftText }] = await app.records.page(SUPERVISOR_VIEW, { search: 'lulu', status: null });
  expect([status, draftText.givenName]).toEqual(['draft', 'Lulu']);
  const editor = await app.forms.open(SUPERVISOR_VIEW, { kind: 'edit', localId });
  editor.type({ ...editor.opening, pulseBpm: '80' });
  expect(await editor.save('submit_confirmed')).toMatchObject({ kind: 'saved' });
  expect(await app.damage.losses()).toEqual({ uploaded: 1, unsent: 0, awaitsRepair: false });
});
