import { correctPatients } from '@/server/patients/correct';
import { absentRecord, erasePatients } from '@/server/patients/erase';

import { patient } from './support/app';
import { expect, test } from './support/fixtures';

const MUSA = { 'Given name': 'Musa', 'Family name': 'Testperson', Sex: 'Male', Day: '5', Month: '3', Year: '1998' };

test(
  'open screens follow the office’s correction and erasure, and keep what was typed',
  { tag: '@slow' },
  async ({ app, server }) => {
    await app.start();
    await app.registerAndSend(patient('Musa', MUSA));
    await expect(app.row('Musa')).toContainText('Uploaded');
    const [{ localId }] = await server.exportPatients();
    await app.row('Musa').click();
    await correctPatients(server.db, [localId], ['dateOfBirth=1989-03-05']);
    await app.leaveAndReturn();
    await expect(app.text('5 March 1989')).toBeVisible();
    await expect(app.text('Corrected by the office')).toBeVisible();
    await app.text('Corrected by the office').scrollIntoViewIfNeeded();

    await app.tap('New visit');
    await app.fill({ Temperature: '38.4' });
    await app.goToStep('Identity');
    await expect(app.field('Year')).toHaveValue('1989');
    await erasePatients(server.db, [absentRecord(localId)]);
    await app.leaveAndReturn();
    await expect(app.text('The office erased the earlier record')).toBeVisible();
    await expect(app.field('Given name')).toHaveValue('');
    await app.goToStep('Vital');
    await expect(app.field('Temperature')).toHaveValue('38.4');
    // Nor on Detail, the list or the saved bar, which lie under the form.
    await expect(app.page.getByText('Musa')).toHaveCount(0);
  },
);

test('the duplicate question closes when the office erases the match', { tag: '@slow' }, async ({ app, server }) => {
  await app.start();
  await app.registerAndSend(patient('Musa', MUSA));
  await expect(app.row('Musa')).toContainText('Uploaded');
  await app.begin(MUSA);
  await app.tap('Next');
  await expect(app.dialog()).toContainText('Musa');
  await erasePatients(server.db, [absentRecord((await server.exportPatients())[0].localId)]);
  await app.leaveAndReturn();
  await expect(app.dialog()).toBeHidden();
  await app.fill({ Temperature: '38.4', 'Visit type': 'Follow-up' });
  await app.submit();
  await expect(app.rows()).toHaveCount(1);
});
