import { wordsIn } from '@/constants/languages';

import { PASSWORD, REGISTRAR } from '../../support/accounts';
import { labelIn } from '../../support/demoLabels';

export const startsWith = (text) => new RegExp(`^${text}`);
/** A field's name may be followed by a unit, or by "(optional)". */
export const fieldName = (label) => new RegExp(`^${label}($|,| \\()`);

/** What a user does, by accessible names. A subclass has `open`, `find`, `tap`, `type` and `seesRow`. */
export class User {
  /** The language that the user expects. */
  language = 'en';

  constructor(device) {
    this.device = device;
  }

  get t() {
    return wordsIn(this.language);
  }

  // On iOS, React Navigation calls its tabs buttons.
  goTo = (name) => this.tap(new RegExp(`^${name}($|,)`), /^(tab|button)$/);

  async signIn() {
    await this.type(this.t('signIn.email'), REGISTRAR);
    await this.type(this.t('signIn.password'), PASSWORD);
    await this.tap(this.t('signIn.title'));
  }

  /** From a new install to the empty list. */
  async start(options) {
    this.open(options);
    await this.signIn();
    await this.tap(startsWith(labelIn(this.language, 'Riverbend Clinic')), 'radio');
    await this.find('button', this.t('list.register'));
  }

  /** Leaves one record Pending, with the device offline. */
  async startWithPending(name) {
    await this.start();
    this.device.setNetwork('NONE');
    await this.register(name);
  }

  async chooseWifiOnly() {
    await this.goTo(this.t('tabs.Settings'));
    await this.tap(this.t('settings.wifiOnly'), 'radio');
    await this.goTo(this.t('tabs.Patients'));
  }

  async begin(name) {
    await this.tap(this.t('list.register'));
    await this.type(this.t('fields.givenName'), name);
  }

  async register(name) {
    await this.begin(name);
    await this.type(this.t('fields.familyName'), 'Testperson');
    await this.tap(labelIn(this.language, 'Female'), 'radio');
    await this.type(this.t('fields.estimatedAgeYears'), '30');
    await this.goTo(this.t('steps.vitals'));
    await this.type(this.t('fields.temperatureC'), '37.2');
    await this.goTo(this.t('steps.administrative'));
    await this.tap(labelIn(this.language, 'New visit'), 'radio');
    await this.tap(this.t('form.submit'));
    await this.seesRow(name, this.t('statuses.pending'));
  }
}
