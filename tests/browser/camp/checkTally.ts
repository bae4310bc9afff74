// Holds a phone's tally against the truth.
import { expect } from '@playwright/test';

import type { Phone, Staff } from './phone';
import { KEPT_VISITS, type Visit } from './truth';

function ageBandOf({ t }: Phone, years: number) {
  if (years < 1) return t('tally.youngestBand', { years: 1 });
  if (years >= 50) return t('tally.oldestBand', { years: 50 });
  return years < 5 ? '1–4' : years < 15 ? '5–14' : '15–49';
}

async function checkShownDay(phone: Phone, visits: Visit[]) {
  const { t } = phone;
  const peopleIn = (some: Visit[]) => new Set(some.map(({ person }) => person)).size;
  const flagged = visits.filter(({ flags }) => flags);
  const tiles = { peopleTile: peopleIn(visits), visitsTile: visits.length, flaggedTile: flagged.length };
  for (const [tile, count] of Object.entries(tiles)) {
    await expect(phone.text(new RegExp(`^${count}\\s${t(`tally.${tile}`, { count })}$`))).toBeVisible();
  }
  const groups: Record<string, (visit: Visit) => string> = {
    [t('fields.sexCode')]: ({ sex }) => phone.label(sex),
    [t('tally.ageBand')]: ({ age }) => ageBandOf(phone, Number(age)),
    [t('fields.visitTypeCode')]: ({ type }) => phone.label(type),
    [t('fields.programCode')]: ({ program }) => phone.label(program) || t('common.notGiven'),
  };
  for (const [name, lineOf] of Object.entries(groups)) {
    const lines = [...new Set(visits.map(lineOf))].map((line) => {
      const some = visits.filter((visit) => lineOf(visit) === line);
      return [line, peopleIn(some), some.length].join(' ');
    });
    const shown = phone.page.getByRole('group', { name }).getByRole('listitem');
    const read = async () => (await shown.allInnerTexts()).map((line) => line.replace(/\s+/g, ' ')).sort();
    await expect.poll(read).toEqual(lines.sort());
  }
}

/** The signed-in user's tally of both days, on the second. */
export async function checkTally(phone: Phone, staff: Staff) {
  const visitsOn = (day: string) => KEPT_VISITS.filter((visit) => visit.staff === staff && visit.day === day);
  await phone.press('tally.today');
  await checkShownDay(phone, visitsOn('2'));
  await phone.press('tally.earlier');
  await checkShownDay(phone, visitsOn('1'));
  await phone.reply('common.close');
}
