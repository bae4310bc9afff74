import { expect, test } from 'vitest';

import { openMistakes } from '@/server/mistakes/open';

import { MISTAKES } from '../../support/clinic';
import { clinicOnDisk, expectNoTrace, leavesOf, spoiling } from './support';

async function withReports(words) {
  const clinic = await clinicOnDisk();
  const localId = await clinic.register();
  await clinic.uploadNow();
  const sent = await clinic.report(localId, words);
  const halfTyped = await clinic.beginReport(localId);
  await clinic.app.mistakes.keepTyping(halfTyped, `${words} and`);
  return { clinic, localId, sent, halfTyped };
}

const DAMAGE = {
  'the main file is gone': (clinic) => clinic.relaunchWithout('main'),
  'the copy is gone, and then the main file': (clinic) =>
    clinic.relaunchWithout('copy').then(() => clinic.relaunchWithout('main')),
  'their page is spoilt': (clinic) => {
    clinic.damage('main', spoiling(leavesOf(clinic.device, 'mistakes')));
    return clinic.relaunch();
  },
};

test.each(Object.keys(DAMAGE))('a report and typing are kept if %s', async (damage) => {
  const { clinic, localId } = await withReports('Weight is 58');
  await DAMAGE[damage](clinic);
  await clinic.uploadNow();
  expect(await openMistakes(clinic.server.db)).toMatchObject([{ localId, text: 'Weight is 58' }]);
  expect((await clinic.beginReport(localId)).typing).toBe('Weight is 58 and');
});

test('words that were discarded leave no trace', async () => {
  const { clinic, sent, halfTyped } = await withReports('Goneperson');
  clinic.loseBatchReplies(MISTAKES);
  await clinic.uploadNow();
  await clinic.app.mistakes.keepTyping(halfTyped, '');
  await clinic.app.mistakes.takeBack(sent);
  await clinic.app.mistakes.keepTyping(sent, '');
  expectNoTrace(clinic);
});

test('a record that leaves the phone takes its reports, and a box that was open stores nothing', async () => {
  const { clinic, localId, halfTyped } = await withReports('Goneperson');
  await clinic.app.store.write(({ patients }) => patients.remove(localId));
  await clinic.app.mistakes.send(halfTyped, 'Goneperson');
  expectNoTrace(clinic);
  expect(await clinic.queueState()).toBe('all_sent');
});
