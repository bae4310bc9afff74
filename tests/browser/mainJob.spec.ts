import { execFileSync } from 'node:child_process';

import { environmentFor } from '../support/processes';
import { patient } from './support/app';
import { expect, test } from './support/fixtures';

test('a patient registered offline outlives a reload, uploads, and is in the export', async ({ app, server }) => {
  await app.start();
  await expect(app.text('not for real patients')).toBeVisible();
  await app.goOffline();
  await app.register(patient('Amina'));
  await app.cutApi();
  await app.goOnline();
  await app.page.reload();
  await expect(app.row('Amina')).toContainText('Pending');
  await app.restoreApi();
  await app.leaveAndReturn();
  await expect(app.row('Amina')).toContainText('Uploaded');
  await app.page.reload();
  await expect(app.row('Amina')).toContainText('Uploaded');
  const command = ['dist/server/main.js', 'patients', 'export', '--format', 'json'];
  const env = environmentFor({ DATA_DIR: server.dataDir });
  const printed = execFileSync(process.execPath, command, { env, encoding: 'utf8' });
  expect(JSON.parse(printed)).toMatchObject([{ givenName: 'Amina', vitals: { temperatureC: 37.2 } }]);
});
