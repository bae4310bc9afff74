import { expect } from '@playwright/test';

import { passNight, test } from './camp/camp';
import { checkErasure, checkExport, checkReport } from './camp/checkOffice';
import { checkTally } from './camp/checkTally';
import { BACKUP, firstEvening, lastEvening } from './camp/desk';
import { remotePhone } from './camp/remotePhone';
import { secondPhone } from './camp/secondPhone';
import { sharedPhone } from './camp/sharedPhone';

test('a two-day camp on three phones ends as its truth says', { tag: '@slow' }, async ({ camp }) => {
  test.setTimeout(30 * 60_000);
  const { shared, second, remote, office, clerk } = camp;
  const atEachTable = (shift: keyof typeof sharedPhone) =>
    test.step(shift, () =>
      Promise.all([sharedPhone[shift](shared), secondPhone[shift](second), remotePhone[shift](remote)]),
    );

  await Promise.all([shared, second, remote].map((phone) => phone.open()));
  await atEachTable('firstDay');
  await firstEvening(clerk);
  await passNight(camp);
  await atEachTable('secondMorning');
  await office.restore(BACKUP);
  await atEachTable('secondAfternoon');
  await remote.goOnline();
  await remote.sendEverything();
  await lastEvening(clerk);
  await Promise.all([shared, second, remote].map((phone) => phone.sendEverything()));

  expect(await office.run('patients review')).toBe('Nothing needs review.\n');
  await checkExport(office);
  await checkReport(office);
  checkErasure(office);
  await Promise.all([checkTally(shared, 'amara'), checkTally(second, 'chantal'), checkTally(remote, 'dora')]);
  await shared.passTo('baraka');
  await checkTally(shared, 'baraka');
});
