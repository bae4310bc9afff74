import { expect, test } from 'vitest';

import { DAY } from '@/lib/domain/time/moments';
import { createPatientList, EVERYONE } from '@/lib/registration/patientList';
import { PAGE_SIZE } from '@/lib/registration/records';

import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { openClinic } from '../support/clinic';

async function listOf(count) {
  const clinic = await openClinic();
  const ids = await clinic.registerMany(count);
  const list = createPatientList(clinic.app.records, clinic.viewer);
  return { clinic, ids, list, shown: () => list.state().rows.map(({ localId }) => localId) };
}

test('a change re-reads only its own rows, however many pages are loaded', async () => {
  const { clinic, ids, list, shown } = await listOf(100);
  await list.show(EVERYONE);
  await Promise.all([list.loadMore(), list.loadMore()]);
  expect(shown()).toHaveLength(2 * PAGE_SIZE);
  await list.loadMore();
  const before = list.state().rows;
  await clinic.edit(ids[50], { givenName: 'Changed' });
  const statements = [];
  clinic.beforeStatement = (sql) => void statements.push(sql);
  await list.refresh([ids[50]]);
  expect(statements).toHaveLength(1);
  expect(list.state().rows.filter((row) => !before.includes(row))).toMatchObject([{ givenName: 'Changed' }]);
  expect(shown()).toEqual(ids.toReversed());
});

test('rows that leave a chip are replaced from further down, and an edited row stays until the chip changes', async () => {
  const { clinic, ids, list, shown } = await listOf(60);
  await list.show({ search: '', status: 'pending' });
  const held = ids.slice(0, 5).map(clinic.app.records.hold);
  await clinic.sync();
  await list.refresh(ids);
  expect(shown()).toEqual(ids.slice(0, 5).toReversed());
  held.forEach((release) => release());
  await list.keep(ids[0]);
  await clinic.sync();
  await list.refresh(ids);
  expect(list.state().rows).toMatchObject([{ localId: ids[0], status: 'uploaded' }]);
  await list.show({ search: '', status: 'pending' });
  expect(shown()).toEqual([]);
});

test('the day’s tally counts the user’s own records, everyone’s for a supervisor, and no draft', async () => {
  const clinic = await openClinic(SECOND_REGISTRAR);
  await clinic.register({ givenName: 'Yesterday' });
  clinic.device.time += DAY;
  await clinic.register({ estimatedAgeYears: '4', programCode: 'MCH' });
  const flagged = await clinic.register({
    sexCode: 'M',
    estimatedAgeYears: '50',
    temperatureC: '39',
    visitTypeCode: 'EMERGENCY',
  });
  await clinic.register({ estimatedAgeYears: '1' });
  await clinic.register({}, 'draft');
  const tally = (day) => clinic.app.records.tally(clinic.viewer, day);
  expect(await tally('2027-01-07')).toMatchObject({
    submitted: 3,
    drafts: 1,
    sexCode: [
      ['F', 2],
      ['M', 1],
    ],
    ageBand: [
      ['1–4', 2],
      ['50 and over', 1],
    ],
    visitTypeCode: [
      ['NEW', 2],
      ['EMERGENCY', 1],
    ],
    programCode: [
      [null, 2],
      ['MCH', 1],
    ],
    flagged: [{ localId: flagged }],
  });
  await clinic.signIn(REGISTRAR);
  expect((await tally('2027-01-07')).submitted).toBe(0);
  await clinic.signIn(SUPERVISOR);
  expect([(await tally('2027-01-06')).submitted, (await tally('2027-01-07')).submitted]).toEqual([1, 3]);
});
