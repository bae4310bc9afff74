import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { wordsIn } from '@/constants/languages';
import { english } from '@/constants/words/english';
import { STEPS } from '@/data/fields';
import type { Language } from '@/data/languages';
import { isCodedField } from '@/lib/domain/form/fields';
import { FIELDS_OF_STEP } from '@/lib/domain/form/formText';

import { PASSWORD, REGISTRAR } from '../../support/accounts';
import { haltDatabase, untilQuiet } from './activity';
import { changeDatabaseFile } from './deviceDatabase';

export const API_ROUTES = /\/(auth\/\w+|health|master|patients\/\w+)(\?|$)/;
export const BATCH_ROUTE = '**/patients/batch';

/** By each field's English label, whatever the app's language. */
export type Entries = Record<string, string>;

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

/** Runs in the page. Playwright can't tell this pull from an earlier one, and never says that a cut reply has ended. */
function watchNextPull() {
  const usualFetch = fetch;
  const arrived = new Promise<void>((resolve) => {
    globalThis.fetch = async (...request) => {
      const reply = await usualFetch(...request);
      if (!String(request[0]).includes('/master')) return reply;
      await reply.clone().arrayBuffer();
      globalThis.fetch = usualFetch;
      resolve();
      return reply;
    };
  });
  return { arrived };
}

/** The app as a user meets it. */
export class App {
  /** The language that the app is expected to show. */
  language: Language = 'en';

  constructor(
    public page: Page,
    readonly url: string,
  ) {}

  get t() {
    return wordsIn(this.language);
  }

  get context(): BrowserContext {
    return this.page.context();
  }

  button = (name: string, within: Page | Locator = this.page) => within.getByRole('button', { name, exact: true });
  radio = (name: string) => this.page.getByRole('radio', { name, exact: true });
  field = (label: string) => this.page.getByRole('textbox', { name: startsWith(label) });
  picker = (label: string) => this.page.getByRole('button', { name: startsWith(label) });
  row = (name: string) => this.page.getByRole('button', { name: startsWith(name) });
  rows = () => this.page.getByTestId(/^row-/).filter({ visible: true });
  rowIds = () => this.rows().evaluateAll((rows) => rows.map((row) => row.dataset.testid!.slice('row-'.length)));
  tab = (name: string) => this.page.getByRole('tab', { name: startsWith(name) });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  dialog = () => this.page.getByRole('dialog');
  banner = () => this.page.getByTestId('banner').filter({ visible: true }).last();

  tap = (name: string) => this.button(name).click();
  answer = (name: string) => this.button(name, this.dialog()).click();
  open = () => this.page.goto(this.url);
  goOffline = () => this.setOnline(false);
  goOnline = () => this.setOnline(true);
  cutApi = () => this.context.route(API_ROUTES, (route) => route.abort());
  restoreApi = () => this.context.unrouteAll({ behavior: 'ignoreErrors' });

  /** The database is idle and the screen is still, and the app's timers of up to `ms` have had their turn. */
  settled = (ms = 0) => untilQuiet(this.page, ms);
  /** Typing must be on its way to the disk within half a second. */
  typingStored = () => this.settled(500);

  /** Waits for the page to hear, or it could miss the first of two changes. */
  private async setOnline(online: boolean) {
    await this.context.setOffline(!online);
    await this.page.waitForFunction((wanted) => navigator.onLine === wanted, online);
  }

  /** Sends the app behind another and brings it back, which uploads what was waiting its 30 seconds. */
  async leaveAndReturn() {
    await this.settled();
    for (const value of ['hidden', 'visible']) {
      await this.page.evaluate((state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, value);
    }
  }

  /** Loses the signal and finds it again, which fetches the lists. */
  async pullLists() {
    await this.goOffline();
    const pull = await this.page.evaluateHandle(watchNextPull);
    await this.goOnline();
    await pull.evaluate(({ arrived }) => arrived);
    await this.settled();
  }

  async signIn(email = REGISTRAR, password = PASSWORD) {
    await this.field(this.t('signIn.email')).fill(email);
    await this.page.getByLabel(this.t('signIn.password'), { exact: true }).fill(password);
    await this.tap(this.t('signIn.title'));
  }

  async pickSite(name = 'Riverbend Clinic') {
    await this.radio(name).click();
    await expect(this.button(this.t('list.register'))).toBeVisible();
  }

  async start(email = REGISTRAR) {
    await this.open();
    await this.signIn(email);
    await this.pickSite();
  }

  async switchUser(email: string) {
    await this.tab(this.t('tabs.Settings')).click();
    await this.tap(this.t('settings.switchUser'));
    await this.signIn(email);
  }

  /** With the keyboard up the steps' tabs are out of sight, and Next and Back lead there. */
  async goToStep(name: string) {
    await this.button(this.t('form.submit')).waitFor();
    await this.settled();
    if (await this.tab(this.t('steps.identity')).isVisible()) {
      await this.tab(name).click();
      // A step takes or drops the focus as it opens, which would send typing astray.
      return this.settled();
    }
    const names: string[] = STEPS.map((step) => this.t(`steps.${step}`));
    for (;;) {
      const heading = await this.text(new RegExp(`^(${names.join('|')}) · `)).textContent();
      const at = names.findIndex((step) => heading!.startsWith(step));
      if (names[at] === name) return;
      await this.tap(at < names.indexOf(name) ? this.t('form.next') : this.t('common.back'));
      await this.settled();
    }
  }

  /** The last results stay until these arrive, so a button pressed sooner may move away before it is released. */
  async search(box: string, text: string) {
    await this.field(box).fill(text);
    await this.settled();
  }

  /** Through the whole list, unless the entry has a chip. */
  async choose(label: string, entry: string) {
    const chip = this.page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: entry, exact: true });
    if (label !== this.t('fields.villageCode') || (await chip.isVisible()))
      return (await chip.isChecked()) ? undefined : chip.click();
    await this.picker(label).click();
    await this.search(this.t('pickList.search'), entry);
    await this.dialog().getByRole('radio', { name: entry, exact: true }).click();
  }

  async fill(entries: Entries) {
    for (const step of STEPS) {
      const wanted = FIELDS_OF_STEP[step].filter((name) => english(`fields.${name}`) in entries);
      if (wanted.length > 0) await this.goToStep(this.t(`steps.${step}`));
      for (const name of wanted) {
        const label = this.t(`fields.${name}`);
        const entry = entries[english(`fields.${name}`)]!;
        await (isCodedField(name) ? this.choose(label, entry) : this.field(label).fill(entry));
      }
    }
  }

  async begin(entries: Entries) {
    await this.tap(this.t('list.register'));
    await this.fill(entries);
  }

  async submit() {
    await this.tap(this.t('form.submit'));
    await expect(this.button(this.t('saved.registerNext'))).toBeVisible();
  }

  async register(entries: Entries) {
    await this.begin(entries);
    await this.submit();
  }

  /** Without the wait that follows a Submit. */
  async registerAndSend(entries: Entries) {
    await this.register(entries);
    await this.leaveAndReturn();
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
    if (meanwhile) await haltDatabase(this.page);
    await this.page.close();
    await meanwhile?.();
    this.page = await this.context.newPage();
    await this.open();
  }
}
