import Sqlite from 'better-sqlite3';

import { DRAFT_STATE, GRACE_PERIOD } from '@/lib/domain/queue/uploadState';

import { formText } from '../support/device';
import { storedPatient } from '../support/patients';
import { SEED, seededRandom } from '../support/random';
import { expect, test } from './support/fixtures';
import { holdBatches, reopenWith, wholeRows } from './support/records';
import { withoutLongWaits } from './support/timers';

const MOVES = {
  chip: 18,
  search: 14,
  scroll: 30,
  openAndBack: 10,
  edit: 6,
  remove: 6,
  upload: 10,
  uploadWhileOpen: 6,
  tally: 3,
};
const CHIPS = ['All', 'All', 'Draft', 'Pending', 'Pending', 'Uploading', 'Failed', 'Uploaded'];
// Too unlike each other to be near spellings.
const NAMES = ['Amina', 'Chipo', 'Joseph', 'Wekesu', 'Lindiwe'];
/** So that no draft is taken for a duplicate when it is submitted. */
const unlikeAnyOther = (at) => ({
  sexCode: 'X',
  birthDay: String(2 + (at % 27)),
  birthMonth: String(1 + (at % 11)),
  birthYear: String(1920 + Math.floor(at / 4)),
});
/** The longest that the list waits before it reads again. */
const REST_IN_A_BURST = 250;
const ROW_HEIGHT = 58;

test(
  'through 500 random moves over 400 records that upload slowly, the rows on screen are the store’s',
  { tag: '@slow' },
  async ({ app }) => {
    test.setTimeout(30 * 60_000);
    const random = seededRandom(SEED);
    const records = Array.from({ length: 400 }, (_, at) => {
      const text = formText({
        givenName: random.pick(NAMES),
        familyName: '-',
        ...(at % 20 === 7 && unlikeAnyOther(at)),
      });
      // A record with three attempts goes alone, which keeps the queue going to the end.
      const upload = { ...DRAFT_STATE, status: 'pending', attemptCount: at % 4 === 0 ? 3 : 0 };
      return storedPatient(text, {
        localId: random.uuid(),
        ...(at % 20 === 7 ? { draftText: text, upload: DRAFT_STATE } : { upload }),
      });
    });
    // The test's own account of the store, newest first, which is checked against the database at the end.
    let model = records
      .map(({ localId, details, upload }) => ({
        localId,
        name: details.givenName,
        fever: false,
        status: upload.status,
      }))
      .reverse();
    let [chip, search] = ['All', ''];

    await app.start();
    await withoutLongWaits(app.context, { skipping: GRACE_PERIOD });
    const batch = await holdBatches(app);
    await reopenWith(app, records);

    async function awaitBatch() {
      await expect.poll(() => batch.ids.length, { intervals: [20] }).toBeGreaterThan(0);
      for (const record of model) if (batch.ids.includes(record.localId)) record.status = 'uploading';
      await app.settled(REST_IN_A_BURST);
    }

    async function upload() {
      for (const record of model) if (record.status === 'uploading') record.status = 'uploaded';
      await batch.next();
      await awaitBatch();
    }

    async function withOneOpen(wanted, job) {
      const shown = (await wholeRows(app)).map(({ localId }) => model.find((other) => other.localId === localId));
      const record = random.pick(shown.filter(wanted));
      if (!record) return;
      await app.page.getByTestId(`row-${record.localId}`).click();
      await job(record);
    }

    const editable = ({ status }) => status === 'draft' || status === 'pending';
    const moves = {
      upload,
      async chip() {
        chip = random.pick(CHIPS);
        await app.radio(chip).click();
      },
      async search() {
        search = random.pick(['', '', 'zzz', 'i', 'ph', ...NAMES]);
        await app.field('Search patients').fill(search);
      },
      // A wheel's momentum would leave the list at another place in each run.
      scroll: () =>
        app.page
          .getByTestId('patient-list')
          .evaluate((list, by) => (list.scrollTop += by), random.between(-1500, 3000)),
      openAndBack: () => withOneOpen(Boolean, () => app.tap('Back')),
      uploadWhileOpen: () => withOneOpen(Boolean, () => upload().then(() => app.tap('Back'))),
      async tally() {
        await app.tap('Today');
        await upload();
        await app.answer('Close');
      },
      edit: () =>
        withOneOpen(editable, async (record) => {
          await app.tap('Edit');
          record.fever = !record.fever;
          await app.goToStep('Vitals');
          await app.field('Temperature').fill(record.fever ? '39' : '37');
          await app.submit();
          record.status = 'pending';
        }),
      remove: () =>
        withOneOpen(editable, async (record) => {
          await app.tap('Delete');
          await app.answer('Delete');
          model = model.filter((other) => other !== record);
        }),
    };

    /** Runs in the page: the part of the list that is in view, and the rows drawn in it. */
    function inView() {
      const list = document.querySelector('[data-testid=patient-list]');
      const frame = list.getBoundingClientRect();
      const rows = [...list.querySelectorAll('[data-testid^=row-]')].filter((row) => {
        const { top, bottom } = row.getBoundingClientRect();
        return bottom > frame.top + 1 && top < frame.bottom - 1;
      });
      const read = (row) => [
        row.dataset.testid.slice(4),
        row.querySelector('[role=img]') !== null,
        /Draft|Pending|Uploading|Uploaded|Failed/.exec(row.textContent)[0].toLowerCase(),
      ];
      return { from: list.scrollTop, height: frame.height, rows: rows.map(read) };
    }

    await awaitBatch();
    for (let count = 1; count <= 500; count += 1) {
      const move = random.weighted(MOVES);
      await moves[move]();
      await expect(async () => {
        const { from, height, rows } = await app.page.evaluate(inView);
        const passes = (record) =>
          ['all', record.status].includes(chip.toLowerCase()) &&
          record.name.toLowerCase().includes(search.toLowerCase());
        const expected = model
          .filter(passes)
          .slice(Math.floor((from + 1) / ROW_HEIGHT), Math.ceil((from + height - 1) / ROW_HEIGHT));
        expect(height).toBeGreaterThan(0);
        expect(rows, `move ${count}, ${move}`).toEqual(
          expected.map(({ localId, fever, status }) => [localId, fever, status]),
        );
      }).toPass({ intervals: [30, 60, 120, 250], timeout: 60_000 });
      // The next move depends on how much of the list has been loaded and drawn.
      await app.settled(50);
    }

    await app.reopenAfterChanging((file) => {
      const database = new Sqlite(file);
      const stored = database.prepare('SELECT local_id AS localId, status FROM patients ORDER BY seq DESC').all();
      database.close();
      expect(stored).toEqual(model.map(({ localId, status }) => ({ localId, status })));
    });
  },
);
