import { PASSWORD, REGISTRAR } from '../../support/accounts';

export const startsWith = (text) => new RegExp(`^${text}`);
/** A field's name may be followed by a unit, or by "(optional)". */
export const fieldName = (label) => new RegExp(`^${label}($|,| \\()`);

/** What a user does, by accessible names. A subclass has `open`, `find`, `tap`, `type` and `seesRow`. */
export class User {
  constructor(device) {
    this.device = device;
  }

  // On iOS, React Navigation calls its tabs buttons.
  goTo = (name) => this.tap(new RegExp(`^${name}($|,)`), /^(tab|button)$/);

  async signIn() {
    await this.type('E-mail', REGISTRAR);
    await this.type('Password', PASSWORD);
    await this.tap('Sign in');
  }

  /** From a new install to the empty list. */
  async start(options) {
    this.open(options);
    await this.signIn();
    await this.tap(startsWith('Riverbend Clinic'), 'radio');
    await this.find('button', 'Register patient');
  }

  /** Leaves one record Pending, with the device offline. */
  async startWithPending(name) {
    await this.start();
    this.device.setNetwork('NONE');
    await this.register(name);
  }

  async chooseWifiOnly() {
    await this.goTo('Settings');
    await this.tap('On Wi-Fi only', 'radio');
    await this.goTo('Patients');
  }

  async begin(name) {
    await this.tap('Register patient');
    await this.type('Given name', name);
  }

  async register(name) {
    await this.begin(name);
    await this.type('Family name', 'Testperson');
    await this.tap('Female', 'radio');
    await this.type('Estimated age', '30');
    await this.goTo('Vitals');
    await this.type('Temperature', '37.2');
    await this.goTo('Administrative');
    await this.tap('New visit', 'radio');
    await this.tap('Submit');
    await this.seesRow(name, 'Pending');
  }
}
