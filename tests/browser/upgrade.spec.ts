import { writeFileSync } from 'node:fs';

import { wordsIn } from '@/constants/languages';

import { writeFirstFormat } from '../support/firstFormat';
import { inventPatients } from '../support/people';
import { changeDatabaseFile } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

/** Runs in the page. Keeps the text of each frame that is about to be painted with a progress bar. */
function watchFrames() {
  globalThis.painted = new Set();
  const look = () => {
    if (document.querySelector('[role=progressbar]')) globalThis.painted.add(document.body.innerText);
    requestAnimationFrame(look);
  };
  requestAnimationFrame(look);
}

for (const language of ['en', 'bn'] as const) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language });

    test(
      'an upgrade paints how far it is, and then the app opens',
      { tag: language === 'en' ? [] : '@slow' },
      async ({ app }) => {
        const t = wordsIn(language);
        await app.open();
        await expect(app.button(t('signIn.title'))).toBeVisible();
        await app.context.addInitScript(watchFrames);
        await app.closeAndReopen(async () => {
          await changeDatabaseFile(app.context, app.url, (file) => writeFileSync(file, ''), 'copy');
          await changeDatabaseFile(app.context, app.url, (file) => writeFirstFormat(file, inventPatients(1500)));
        });
        await expect(app.text(t('sitePicker.title'))).toBeVisible();
        const painted = await app.page.evaluate(() => [...globalThis.painted].filter((text) => text.includes('%')));
        const percents = painted.map((text) => Number(/(\d+)%/.exec(text)?.[1]));
        expect(percents.length).toBeGreaterThan(2);
        expect(percents).toEqual(percents.toSorted((a, b) => a - b));
        for (const [at, percent] of percents.entries()) {
          expect(painted[at]).toContain(t('longWork.updating').toUpperCase());
          expect(painted[at]).toContain(t('longWork.done', { percent }));
        }
      },
    );
  });
}
