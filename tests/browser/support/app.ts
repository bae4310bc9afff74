import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { PASSWORD, REGISTRAR } from '../../support/accounts';
import { changeDatabaseFile } from './deviceDatabase';

export const API_ROUTES = /\/(auth\/\w+|health|master|patients\/\w+)(\?|$)/;
export const BATCH_ROUTE = '**/patients/batch';

export type Entries = Record<string, string>;

const STEP_OF: [step: string, labels: string[]][] = [
  [
    'Identity',
    [
      'Given name',
      'Family name',
      'Sex',
      'Day',
      'Month',
      'Year',
      'Estimated age',
      'Phone',
      'Village',
      'ID type',
      'ID number',
    ],
  ],
  ['Vitals', ['Weight', 'Height', 'Temperature', 'Systolic', 'Diastolic', 'Pulse', 'SpO₂', 'Respiratory rate']],
  ['Administrative', ['Visit type', 'Program', 'Payer', 'Notes']],
];
const PICKED = ['Village', 'ID type', 'Visit type', 'Program', 'Payer'];

const startsWith = (text: string) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** The least that can be submitted, with any changes. */
export function patient(given: string, changes: Entries = {}): Entries {
  const age: Entries = 'Year' in changes ? {} : { 'Estimated age': '30' };
  return {
    'Given name': given,
    'Family name': 'Testperson',
    Sex: 'Female',
    ...age,
    Temperature: '37.2',
    'Visit type': 'New visit',
    ...changes,
  };
}

/** The app as a user meets it. */
export class App {
  constructor(
    public page: Page,
    readonly url: string,
  ) {}

  get context(): BrowserContext {
    return this.page.context();
  }

  button = (name: string, within: Page | Locator = this.page) => within.getByRole('button', { name, exact: true });
  radio = (name: string) => this.page.getByRole('radio', { name, exact: true });
  field = (label: string) => this.page.getByRole('textbox', { name: startsWith(label) });
  picker = (label: string) => this.page.getByRole('button', { name: startsWith(label) });
  row = (name: string) => this.page.getByRole('button', { name: startsWith(name) });
  rows = () => this.page.getByRole('button', { name: /ID [\da-f]{8}$/ });
  tab = (name: string) => this.page.getByRole('tab', { name: startsWith(name) });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  dialog = () => this.page.getByRole('dialog');
  banner = () => this.page.getByTestId('banner').filter({ visible: true }).last();

  tap = (name: string) => this.button(name).click();
  answer = (name: string) => this.button(name, this.dialog()).click();
  open = () => this.page.goto(this.url);
  goOffline = () => this.context.setOffline(true);
  goOnline = () => this.context.setOffline(false);
  cutApi = () => this.context.route(API_ROUTES, (route) => route.abort());
  restoreApi = () => this.context.unrouteAll({ behavior: 'ignoreErrors' });

  /** Sends the app behind another and brings it back, which uploads what was waiting its 30 seconds. */
  async leaveAndReturn() {
    for (const value of ['hidden', 'visible']) {
      await this.page.evaluate((state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, value);
    }
  }

  async signIn(email = REGISTRAR, password = PASSWORD) {
    await this.field('E-mail').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.tap('Sign in');
  }

  async pickSite(name = 'Riverbend Clinic') {
    await this.radio(name).click();
    await expect(this.button('Register patient')).toBeVisible();
  }

  async start(email = REGISTRAR) {
    await this.open();
    await this.signIn(email);
    await this.pickSite();
  }

  async switchUser(email: string) {
    await this.tab('Settings').click();
    await this.tap('Switch user');
    await this.signIn(email);
  }

  async fill(entries: Entries) {
    for (const [step, labels] of STEP_OF) {
      const wanted = labels.filter((label) => label in entries);
      if (wanted.length > 0) await this.tab(step).click();
      for (const label of wanted) {
        if (PICKED.includes(label)) await this.picker(label).click();
        if (PICKED.includes(label) || label === 'Sex') await this.radio(entries[label]!).click();
        else await this.field(label).fill(entries[label]!);
      }
    }
  }

  async begin(entries: Entries) {
    await this.tap('Register patient');
    await this.fill(entries);
  }

  async submit() {
    await this.tap('Submit');
    await expect(this.button('Register next')).toBeVisible();
  }

  async register(entries: Entries) {
    await this.begin(entries);
    await this.submit();
  }

  async edit(name: string, changes: Entries) {
    await this.row(name).click();
    await this.tap('Edit');
    await this.fill(changes);
  }

  /** Ends the page's process with no lifecycle event, as a dead battery does, and opens the app again. */
  async killAndReopen() {
    const dead = this.page;
    const crashed = dead.waitForEvent('crash');
    const session = await this.context.newCDPSession(dead);
    session.send('Page.crash').catch(() => undefined);
    await crashed;
    await this.closeAndReopen();
  }

  async reopenAfterChanging(change: (file: string) => unknown) {
    await this.closeAndReopen(() => changeDatabaseFile(this.context, this.url, change));
  }

  async closeAndReopen(meanwhile?: () => Promise<unknown>) {
    await this.page.close();
    await meanwhile?.();
    this.page = await this.context.newPage();
    await this.open();
  }
}
