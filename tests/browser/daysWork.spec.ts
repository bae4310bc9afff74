import { SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { storedPatient } from '../support/patients';
import { BATCH_ROUTE, patient } from './support/app';
import { expect, test } from './support/fixtures';
import { reopenWith } from './support/records';

const LONG_SITE = 'St Bartholomew Community Health Centre III';
const [NOTCH, HOME_BAR] = [47, 34];

const lines = (app, group) => app.dialog().getByRole('group', { name: group }).getByRole('listitem');
const line = (app, name) => app.dialog().getByRole('listitem', { name, exact: true });

test.beforeEach(({ app }) => app.start());

test('Today counts people and visits, and an earlier day is as it was after a flagged patient and Back', async ({
  app,
}) => {
  await app.cutApi();
  const yesterdays = (text) => {
    const record = storedPatient(text);
    return { ...record, vitals: { ...record.vitals, takenAt: '2027-01-05T12:00:00.000Z' } };
  };
  const amina = storedPatient();
  await reopenWith(app, [
    ...Array.from({ length: 6 }, () => yesterdays({ spo2Pct: '90' })),
    yesterdays({ givenName: 'Peter', temperatureC: '40.1' }),
    amina,
    storedPatient({ visitTypeCode: 'EMERGENCY' }, { personId: amina.localId }),
    storedPatient({ givenName: 'Joseph', sexCode: 'M', estimatedAgeYears: '58' }),
  ]);
  await expect(app.button('Today')).toHaveText('3Today');
  await app.tap('Today');
  await expect(app.dialog()).toContainText(/2\s+people\s*3\s+visits\s*0\s+to check/);
  await expect(lines(app, 'Sex')).toHaveText(['Female12', 'Male11']);
  await expect(lines(app, 'Age')).toHaveText(['15–4912', '50 and over11']);
  await expect(line(app, 'New visit: 2 people, 2 visits')).toBeVisible();

  await app.answer('Earlier day');
  const peter = app.dialog().getByRole('button', { name: /^Peter/ });
  await expect(peter).toContainText('Temperature 40.1');
  await peter.scrollIntoViewIfNeeded();
  await app.settled();
  await peter.click();
  await expect(app.text('High – check again')).toBeVisible();
  await expect(app.dialog()).toHaveCount(0);
  await app.tap('Back');
  await expect(app.dialog()).toContainText('5 January 2027');
  await expect(peter).toBeInViewport();

  await peter.click();
  await app.tap('Edit');
  await app.submit();
  await expect(app.dialog()).toHaveCount(0);
});

test('a supervisor’s rows say whose they are and where, and the tally splits by site', async ({ app }) => {
  await app.context.route(BATCH_ROUTE, (route) => route.abort());
  await app.register(patient('Amina'));
  await expect(app.row('Amina')).not.toContainText('@');
  await app.switchUser(SECOND_REGISTRAR);
  await app.pickSite('Hilltop Outreach Camp');
  await app.register(patient('Peter', { Sex: 'Male', 'Estimated age': '58' }));
  await app.switchUser(SUPERVISOR);
  await app.pickSite();
  await expect(app.row('Amina')).toContainText('registrar@example.org · Riverbend Clinic');
  await expect(app.row('Peter')).toContainText('registrar2@example.org · Hilltop Outreach Camp');

  await app.tap('Today');
  await expect(app.dialog().getByRole('radio')).toHaveText([
    'All sites2 people, 2 visits',
    'Riverbend Clinic1 person, 1 visit',
    'Hilltop Outreach Camp1 person, 1 visit',
  ]);
  await app.radio('Hilltop Outreach Camp').click();
  await expect(lines(app, 'Sex')).toHaveText(['Male11']);
});

test('the bar after Submit names the flags, whole and above the tabs, with a notch in a low window', async ({
  app,
}) => {
  await app.goOffline();
  await app.begin({ Systolic: '230', Diastolic: '135' });
  await expect(app.text('High – check again')).toHaveCount(2);
  await app.fill(patient('Amina', { 'SpO₂': '78' }));
  await app.submit();
  const bar = app.page.getByTestId('saved-bar');
  await expect(bar).toContainText('Amina Testperson is saved');
  await expect(bar.getByRole('img')).toHaveText([/Systolic\s230\smmHg/, /Diastolic\s135\smmHg/, /SpO₂\s78\s%/]);
  await expect(bar.getByRole('img').last()).toHaveAccessibleName('SpO₂ 78 %: Low – check again');

  const session = await app.context.newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: NOTCH, bottom: HOME_BAR } });
  await app.page.setViewportSize({ width: 360, height: 352 });
  await expect(async () => {
    const boxes = [app.banner(), app.field('Search patients'), bar, app.tab('Sync')].map((part) => part.boundingBox());
    const edges = (await Promise.all(boxes)).flatMap(({ y, height }) => [y, y + height].map(Math.round));
    const inOrder = [NOTCH, ...edges, 352 - HOME_BAR];
    expect(inOrder).toEqual(inOrder.toSorted((a, b) => a - b));
  }).toPass();
  await app.tap('Register next');
  await expect(app.field('Given name')).toHaveValue('');
});

test('a site name of 42 characters is whole, and so is the title beside it', async ({ app, server }) => {
  const title = app.page.getByRole('heading', { name: 'Patients' });
  const alone = await title.boundingBox();
  await server.importMaster(`list,code,label\nsite,S1,${LONG_SITE}`);
  await app.page.reload();
  await expect(app.text(LONG_SITE)).toBeInViewport({ ratio: 1 });
  const isCut = (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
  expect(await app.text(LONG_SITE).evaluate(isCut)).toBe(false);
  expect((await title.boundingBox()).height).toBe(alone.height);
});
