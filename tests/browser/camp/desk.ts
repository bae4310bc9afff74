// What the office does, and when.
import { expect } from '@playwright/test';

import { commandAfter, type Clerk, type Report } from './clerk';

export const BACKUP = 'first-day.db';

async function partTheCousins({ office }: Clerk, report: Report) {
  const printed = await report.unlink();
  expect(printed).toContain('phone=0700000104');
  await office.shell(commandAfter('clears a field', printed).replace('FIELD=VALUE', 'phone='));
}

/** No review offers a child under two names, so only the report leads here. */
async function joinMargaret(clerk: Clerk, report: Report) {
  await report.correct('givenName=Margaret');
  const records = await clerk.find('Margaret Pretendo');
  await clerk.office.run(`patients link ${records.join(' ')}`);
}

const FIRST_DAYS_PAIRS = {
  'Samuel Trialby': 'One person',
  'Marie Fakeham / Mary Fakeham': 'Two people',
  'Joseph Examplar': 'Two people',
} as const;

/** She has asked for it by phone, and the clerk keeps her request. */
async function eraseRuth(clerk: Clerk) {
  const records = await clerk.find('Ruth Madeupton');
  expect(records).toHaveLength(1);
  expect(await clerk.office.run(`patients erase ${records[0]} --all-visits --yes`)).toContain('Search again');
}

/** The backup comes first, so the restore loses all the rest. */
export async function firstEvening(clerk: Clerk) {
  await clerk.office.run(`backup ${BACKUP}`);
  await clerk.settleReports({
    '58, not 85': (report) => report.correct('weightKg=58'),
    'the cousin': (report) => partTheCousins(clerk, report),
    'Son vrai nom': (report) => joinMargaret(clerk, report),
  });
  await clerk.settleDuplicates(FIRST_DAYS_PAIRS);
  await eraseRuth(clerk);
  await clerk.office.run('devices list');
  await clerk.office.run('report --from 2027-01-06 --to 2027-01-06');
}

const alreadyCorrected = (report: Report) => expect(report.printed).toContain('already corrected');

/** The phones have given back the corrections and the erasure. The review must lead to the rest again. */
export async function lastEvening(clerk: Clerk) {
  await clerk.settleReports({
    '58, not 85': alreadyCorrected,
    'the cousin': (report) => report.unlink(),
    'Son vrai nom': alreadyCorrected,
    'Mauvais site': (report) => report.correct("'site=Hilltop School'"),
  });
  await clerk.settleDuplicates({
    ...FIRST_DAYS_PAIRS,
    'Margaret Pretendo': 'One person',
    'Helen Fictive / Hélène Fictive': 'One person',
    'Oscar Unrealson': 'One person',
  });
  const [helen] = await clerk.find('Helen Fictive');
  await clerk.office.run(`patients correct ${helen} givenName=Hélène`);
  // As the first erasure told him to. Dora's phone had a visit of hers.
  await eraseRuth(clerk);
}
