import { gunzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';

import type { Patient } from '@/lib/domain/people/patient';

import { nodeConnection, openSqliteStore } from '../../support/sqlite';
import { BATCH_ROUTE, type App } from './app';

/** Closes the app, puts records of the signed-in user on the phone, oldest first, and opens it again. */
export function reopenWith(app: App, records: Patient[]) {
  return app.reopenAfterChanging(async (file) => {
    const database = new Sqlite(file);
    const store = await openSqliteStore(nodeConnection(database));
    await store.write(async ({ patients, values }) => {
      const createdBy = (await values.get('session'))!.userId;
      for (const record of records) await patients.save({ ...record, siteId: 'S1', createdBy });
    });
    database.close();
  });
}

/** Holds each batch on its way, until `next` lets it through. */
export async function holdBatches(app: App) {
  const held = {
    ids: [] as string[],
    next: async () => undefined as void,
  };
  await app.context.route(BATCH_ROUTE, (route) => {
    const bytes = route.request().postDataBuffer()!;
    const body = JSON.parse(String(route.request().headers()['content-encoding'] ? gunzipSync(bytes) : bytes));
    held.ids = body.patients.map(({ localId }: Patient) => localId);
    held.next = () => {
      held.ids = [];
      return route.continue();
    };
  });
  return held;
}

/** The rows that lie wholly within the list's frame. */
export function wholeRows(app: App) {
  return app.page.getByTestId('patient-list').evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll<HTMLElement>('[data-testid^=row-]')]
      .filter(
        (row) =>
          row.getBoundingClientRect().top >= frame.top - 0.5 &&
          row.getBoundingClientRect().bottom <= frame.bottom + 0.5,
      )
      .map((row) => ({ localId: row.dataset.testid!.slice('row-'.length) }));
  });
}
