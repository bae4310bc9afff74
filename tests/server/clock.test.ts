import { afterEach, describe, expect, test, vi } from 'vitest';

import { DAY, timestamp } from '@/lib/domain/time/moments';
import { reliableSince } from '@/server/database/clockReturns';
import { buildApp } from '@/server/http/app';
import { pullMaster } from '@/server/master/read';
import { receiveBatch, withdraw } from '@/server/patients/receive';

import { exportText } from '../support/server';
import { aPatient, demoRegistry, edited, ENGINES } from './harness';

const TEN_YEARS = 3653 * DAY;

afterEach(() => void vi.useRealTimers());

async function registryWithClock(engine) {
  const registry = await demoRegistry(engine);
  const { db } = registry;
  const today = Date.now();
  const { id: userId } = await db.selectFrom('users').select('id').executeTakeFirst();
  const storedAt = async ({ localId }) =>
    (await db.selectFrom('patients').select('storedAt').where('localId', '=', localId).executeTakeFirst()).storedAt;
  return {
    ...registry,
    today,
    storedAt,
    setClock: (offset) => vi.setSystemTime(today + offset),
    withdraw: ({ localId }) => withdraw(db, [localId], userId),
    async upload(patient = aPatient({ updatedAt: timestamp(today) })) {
      await receiveBatch(db, [patient], userId);
      return patient;
    },
  };
}

describe.each(ENGINES)('the server’s clock on %s', (engine) => {
  test('after a jump ahead and back, no record keeps a time in the future', async () => {
    const { db, today, setClock, upload, withdraw, storedAt } = await registryWithClock(engine);
    const before = await upload();
    const trueStamp = await storedAt(before);
    setClock(TEN_YEARS);
    const during = [await upload(), await upload(edited(await upload(), 90))];
    await withdraw(await upload());
    setClock(DAY);
    const stamps = await Promise.all([before, ...during, await upload()].map(storedAt));
    expect(stamps).toEqual([...new Set(stamps)].sort());
    expect(await storedAt(before)).toBe(trueStamp);
    for (const table of ['patients', 'supersededPatients', 'withdrawals']) {
      const times = JSON.stringify(await db.selectFrom(table).selectAll().execute()).match(/\d{4}-[\d-]+T[\d:.]+Z/g);
      expect(times.sort().at(-1) < timestamp(today + 2 * DAY), table).toBe(true);
    }
  });

  test.each([TEN_YEARS, 3 * DAY])('a time noted %i ms ahead misses no later record', async (jump) => {
    const { db, setClock, upload, storedAt } = await registryWithClock(engine);
    const before = await storedAt(await upload());
    setClock(jump);
    const noted = await storedAt(await upload());
    setClock(DAY);
    const later = await storedAt(await upload());
    setClock(5 * DAY);
    expect(await exportText(db, { format: 'json', since: noted })).toContain(later);
    expect((await reliableSince(db, noted)) > before).toBe(true);
    expect(await reliableSince(db, before)).toBe(before);
    expect(await reliableSince(db, later)).toBe(later);
  });

  test.each([-TEN_YEARS, -2 * DAY])(
    'a clock set back by %i ms changes no stored time, and stamps still rise',
    async (jump) => {
      const { setClock, upload, storedAt } = await registryWithClock(engine);
      const first = await upload();
      const trueStamp = await storedAt(first);
      setClock(jump);
      expect((await storedAt(await upload())) > trueStamp).toBe(true);
      expect(await storedAt(first)).toBe(trueStamp);
    },
  );

  test('a phone that pulled by `since` during the jump gets later changes', async () => {
    const { db, setClock, importMaster } = await registryWithClock(engine);
    setClock(TEN_YEARS);
    await importMaster('list,code,label\nvillage,V41,During');
    const since = (await pullMaster(db)).items.find(({ code }) => code === 'V41').updatedAt;
    setClock(DAY);
    await importMaster('list,code,label\nvillage,V42,After');
    expect((await pullMaster(db, since)).items).toMatchObject([{ code: 'V42' }]);
  });

  test('so does one whose `since` is from a jump that a restore has undone', async () => {
    const { db, today } = await registryWithClock(engine);
    expect(await pullMaster(db, timestamp(today + TEN_YEARS))).toEqual(await pullMaster(db));
  });

  test('each jump is logged, and so is a return while the server was stopped', async () => {
    const { db, setClock, upload } = await registryWithClock(engine);
    const warnings = [];
    const start = () => buildApp(db, { log: ({ warning }) => warning && warnings.push(warning) });
    const running = start();
    await running.inject('/health');
    setClock(TEN_YEARS);
    await running.inject('/health');
    await upload();
    setClock(0);
    await running.inject('/health');
    await running.inject('/health');
    await start().ready();
    expect(warnings).toEqual([
      'The clock jumped ahead',
      'The clock jumped back',
      'The clock is behind the last upload',
    ]);
  });
});
