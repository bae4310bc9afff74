import { test } from 'vitest';

import { seededRandom } from '../../support/random';
import { expectToOutlive, PAGE, spoiling } from './support';

const SLICES = 30;

/** Spoils each page of a file in turn. It takes many short tests, so that none holds up its worker. */
export function sweep(file, filling) {
  test.each(Array.from({ length: SLICES }, (_, at) => at + 1))(
    `nothing unsent is lost when page %i of the ${file} file, or any ${SLICES}th after it, is filled with ${filling}`,
    async (first) => {
      let pages = first;
      for (let page = first; page <= pages; page += SLICES) {
        const { between } = seededRandom(page);
        const fill = filling === 'zeros' ? 0 : Buffer.from(Array.from({ length: PAGE }, () => between(0, 255)));
        await expectToOutlive(file, (content) => {
          pages = content.length / PAGE;
          return spoiling([page], fill)(content);
        }).catch((error) => Promise.reject(Object.assign(error, { message: `Page ${page}: ${error.message}` })));
      }
    },
  );
}
