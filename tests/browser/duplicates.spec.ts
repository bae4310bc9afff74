import { patient } from './support/app';
import { expect, test } from './support/fixtures';

const HALIMA = { 'Given name': 'Halima', 'Family name': 'Abdi', Sex: 'Female', Day: '1', Month: '3', Year: '1988' };
const VISIT = { Temperature: '36.5', 'Visit type': 'Follow-up' };

test.beforeEach(({ app }) => app.start());

async function typeHerAgain(app) {
  await app.begin({ ...HALIMA, 'Given name': 'Halimah' });
  await app.tap('Next');
  await expect(app.dialog()).toContainText(
    /Possible duplicate.*Halima Abdi.*1 March 1988.*Riverbend Clinic.*Like name/,
  );
}

test('it asks on leaving Identity, and not again at Submit', async ({ app }) => {
  await app.register(patient('Halima', HALIMA));
  await typeHerAgain(app);
  await app.answer('Keep editing');
  await expect(app.field('Given name')).toHaveValue('Halimah');
  await app.tap('Next');
  await app.answer('No, continue');
  await expect(app.field('Weight')).toBeFocused();
  await app.fill(VISIT);
  await app.submit();
  await expect(app.rows()).toHaveCount(2);
});

test('"Same person" opens a draft on the step that it lacks', async ({ app }) => {
  await app.begin(HALIMA);
  await app.tap('Save draft');
  await typeHerAgain(app);
  await app.answer('Same person');
  await expect(app.text('already on the phone')).toBeVisible();
  await expect(app.field('Temperature')).toBeVisible();
  await app.fill(VISIT);
  await app.submit();
  await expect(app.rows()).toHaveText([/^Halima AbdiPending/]);
  await expect(app.button('Resume')).toHaveCount(0);
});

test('"Same person" and "New visit" both add a visit to an uploaded record, which stays read-only', async ({
  app,
  server,
}) => {
  await app.registerAndSend(patient('Halima', { ...HALIMA, Village: 'Cedar Hill' }));
  await expect(app.row('Halima')).toContainText('Uploaded');
  const [first] = await app.rowIds();
  await typeHerAgain(app);
  await app.answer('Same person');
  await expect(app.field('Given name')).toHaveValue('Halima');
  await expect(app.radio('Cedar Hill')).toBeChecked();
  await app.fill(VISIT);
  await app.submit();

  await app.row('Halima').first().click();
  await app.tap('New visit');
  await app.fill(VISIT);
  await app.submit();
  await app.leaveAndReturn();
  await expect
    .poll(async () => (await server.exportPatients()).map(({ personId }) => personId))
    .toEqual([null, first, first]);
  await app.page.getByTestId(`row-${first}`).click();
  await expect(app.text('Other visits')).toBeVisible();
  await expect(app.rows()).toHaveCount(2);
  await expect(app.button('Edit')).toHaveCount(0);
});
