import { expect, test } from 'vitest';

import { itemIn } from '@/lib/domain/text/listLabels';

import { openClinic } from '../support/clinic';

async function listsAfter(file) {
  const { server, app } = await openClinic();
  await server.importMaster(file);
  await app.masterSync.pull('changes');
  return app.lists;
}

test('a search finds the plain label or the user’s own, the exact name first', async () => {
  const longer = Array.from({ length: 120 }, (_, at) => `village,N${at},Uttar Rampur ${at},উত্তর রামপুর ${at}`);
  const lists = await listsAfter(['list,code,label,label_bn', ...longer, 'village,R,Rampur,রামপুর'].join('\n'));
  const best = async (search, language) =>
    (await lists.options('village', search, language)).items.map((item) => itemIn(language, item).label)[0];

  expect(await best('রামপুর', 'bn')).toBe('রামপুর');
  expect(await best('rampur', 'bn')).toBe('রামপুর');
  expect(await best('rampur', 'fr')).toBe('Rampur');
  expect(await best('রামপুর', 'fr')).toBeUndefined();
  expect(await best('neem hill', 'bn')).toBe('Neem Hill');
  expect(await best('', 'bn')).toBe('Acacia Bridge');
});

test('sites are in the order of the names that are shown', async () => {
  const lists = await listsAfter('list,code,label\nsite,S4,Ford');
  const ids = async (language) => (await lists.siteOptions('', language)).items.map(({ id }) => id);
  expect(await ids('en')).toEqual(['S4', 'S2', 'S3', 'S1']);
  expect(await ids('fr')).toEqual(['S1', 'S4', 'S2', 'S3']);
});
