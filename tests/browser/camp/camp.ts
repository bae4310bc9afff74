import { test as base } from '@playwright/test';

import { setDate, shiftDate } from '../../support/clock.cjs';
import { haltDatabase } from '../support/activity';
import { makeRepeatable } from '../support/fixtures';
import { restartOffline } from '../support/offline';
import { Clerk } from './clerk';
import { Office } from './office';
import { Phone } from './phone';
import { DAYS } from './truth';

export interface Camp {
  /** Amara registers, and Baraka the nurse takes over. */
  shared: Phone;
  /** Chantal's. */
  second: Phone;
  /** Dora's, which has no signal from her sign-in to the end. */
  remote: Phone;
  office: Office;
  clerk: Clerk;
}

const morningOf = (day: keyof typeof DAYS) => Date.parse(`${DAYS[day]}T08:00:00Z`);

export const test = base.extend<{ camp: Camp }>({
  camp: async ({ browser }, provide, testInfo) => {
    const offset = setDate(morningOf(1));
    const office = new Office(testInfo.outputPath('office'));
    await office.setUp();
    await office.start();
    async function newPhone() {
      const context = await browser.newContext({ serviceWorkers: 'allow' });
      await makeRepeatable(context, offset);
      return new Phone(await context.newPage(), office.url);
    }
    const [shared, second, remote] = [await newPhone(), await newPhone(), await newPhone()];
    await provide({ shared, second, remote, office, clerk: new Clerk(office) });
    await office.stop('SIGKILL');
    for (const { context } of [shared, second, remote]) await context.close();
  },
});

/** Everything is switched off, and on again the next morning. */
export async function passNight({ shared, second, remote, office }: Camp) {
  for (const phone of [shared, second]) {
    await haltDatabase(phone.page);
    await phone.page.close();
  }
  await office.stop();
  const offset = setDate(morningOf(2));
  await office.start();
  for (const { context } of [shared, second, remote]) await context.addInitScript(shiftDate, offset);
  await Promise.all([shared.closeAndReopen(), second.closeAndReopen(), restartOffline(remote)]);
}
