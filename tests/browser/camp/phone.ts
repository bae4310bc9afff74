import { expect } from '@playwright/test';

import { TRANSLATIONS } from '@/constants/languages';

import { PASSWORD } from '../../support/accounts';
import { App, type Entries } from '../support/app';
import { identityEntries, visitEntries } from './entries';
import { labelOf, STAFF, visitNamed } from './truth';

export type Staff = keyof typeof STAFF;
type Message = Parameters<App['t']>[0];

const nameOf = (visit: string) => `${visitNamed(visit).given} ${visitNamed(visit).family}`;

/** What staff do on a phone, in their own language. A `visit` is a row of the truth, and `slips` are typed instead. */
export class Phone extends App {
  press = (message: Message) => this.tap(this.t(message));
  reply = (message: Message) => this.answer(this.t(message));
  label = (code: string) => labelOf(code, this.language);
  showTab = (tab: 'Patients' | 'Sync' | 'Settings') => this.tab(this.t(`tabs.${tab}`)).click();

  async firstSignIn(staff: Staff, site: string) {
    const { email, language } = STAFF[staff];
    await this.press('common.language');
    await this.radio(TRANSLATIONS[language].name).click();
    this.language = language;
    await this.signIn(email);
    await this.pickSite(this.label(site));
  }

  async askToSwitch() {
    await this.showTab('Settings');
    await this.press('settings.switchUser');
  }

  /** To someone who has signed in here before. */
  async passTo(staff: Staff, { withDrafts = false } = {}) {
    await this.askToSwitch();
    if (withDrafts) await this.page.getByRole('checkbox', { name: this.t('handover.handOver') }).click();
    await this.radio(`${staff}@…`).click();
    await this.page.getByLabel(this.t('signIn.password'), { exact: true }).fill(PASSWORD);
    await this.press('signIn.title');
    this.language = STAFF[staff].language;
    await expect(this.button(this.t('list.register'))).toBeVisible();
  }

  typeIdentity = (visit: string, slips: Entries = {}) =>
    this.fill({ ...identityEntries(visitNamed(visit), this.language), ...slips });

  /** Opens a new form, and fills in Identity. */
  async greet(visit: string, slips: Entries = {}) {
    const next = this.button(this.t('saved.registerNext'));
    await this.settled();
    await next
      .or(this.button(this.t('list.register')))
      .first()
      .click();
    await this.typeIdentity(visit, slips);
  }

  /** Leaves Identity, and answers the question that must follow. */
  async answerMatch(answer: Message, shown: string) {
    await this.press('form.next');
    await expect(this.dialog()).toContainText(shown);
    await this.reply(answer);
  }

  measure = (visit: string, slips: Entries = {}) =>
    this.fill({ ...visitEntries(visitNamed(visit), this.language), ...slips });

  async finish(visit: string, slips: Entries = {}) {
    await this.measure(visit, slips);
    await this.submit();
  }

  /** With no slip and no question. */
  async see(...visits: string[]) {
    for (const visit of visits) {
      await this.greet(visit);
      await this.finish(visit);
    }
  }

  async seeHousehold(first: string, ...others: string[]) {
    await this.see(first);
    for (const visit of others) {
      const { 'Family name': _, Phone, Village, ...own } = identityEntries(visitNamed(visit), this.language);
      await this.press('saved.sameHousehold');
      await this.fill(own);
      await this.finish(visit);
    }
  }

  async openRecord(visit: string, name = nameOf(visit)) {
    await this.search(this.t('list.search'), name);
    await this.row(name).first().click();
  }

  async backToList() {
    await this.press('common.back');
    await this.press('common.clearSearch');
  }

  /** The record must be uploaded. */
  async reportMistake(visit: string, words: string, name?: string) {
    await this.openRecord(visit, name);
    await this.press('mistakes.report');
    await this.field(this.t('mistakes.whatIsWrong')).fill(words);
    await this.press('mistakes.send');
    await expect(this.dialog()).toBeHidden();
    await this.backToList();
  }

  /** Also learns what the office has changed. */
  async sendEverything() {
    await this.showTab('Sync');
    await this.press('syncCenter.uploadNow');
    await expect(this.button(this.t('syncCenter.uploadNow'))).toBeEnabled();
    await expect(this.text(this.t('syncCenter.allSent'))).toBeVisible();
    await this.showTab('Patients');
  }

  /** A record stays Pending meanwhile, however slow the machine. */
  async withoutSignal(work: () => Promise<unknown>) {
    await this.goOffline();
    await work();
    await this.goOnline();
  }
}
