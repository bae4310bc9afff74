import { afterEach, beforeEach, expect, jest } from '@jest/globals';

import { PASSWORD, REGISTRAR } from '../../support/accounts';
import { Device } from './device';

const { sleep, startTestServer } = globalThis.outside;

const POLLS = 750;
const POLL_MS = 20;
const startsWith = (text) => new RegExp(`^${text}`);

/** Waits for `check` to stop throwing, and gives its result. */
export async function until(check) {
  for (let poll = 0; poll < POLLS; poll++) {
    try {
      return await check();
    } catch {
      await sleep(POLL_MS);
    }
  }
  return check();
}

/** The app as a user meets it, by accessible names. */
class App {
  #library;

  constructor(device) {
    this.device = device;
  }

  open(options) {
    this.device.start(options);
    // Loading this sets the fake clock back to the real one.
    const now = Date.now();
    this.#library = jest.requireActual('@testing-library/react-native/pure');
    jest.setSystemTime(now);
    this.screen = this.#library.render(jest.requireActual('react').createElement(jest.requireActual('@/app/App').App));
    this.device.screen = this.screen;
    // SQLite and the server answer in their own time, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  }

  /** A `get` query that fails prints the whole screen, which is slow, so it comes only after the wait. */
  async #last(query, ...args) {
    await until(() => expect(this.screen[`queryAllBy${query}`](...args).length).toBeGreaterThan(0)).catch(() => null);
    // A test is quicker than any finger, and would act before the effects of what it sees have run.
    await sleep(POLL_MS);
    return this.screen[`getAllBy${query}`](...args).at(-1);
  }

  find = (role, name) => this.#last('Role', role, { name });
  field = (label) => this.#last('LabelText', new RegExp(`^${label}($|,| \\()`));
  sees = (text) => this.#last('Text', text);
  seesNo = (text) => until(() => expect(this.screen.queryAllByText(text).length).toBe(0));
  seesRow = (name, status) =>
    until(() => {
      const rows = this.screen.queryAllByRole('button', { name: startsWith(name) });
      expect(
        rows.flatMap((row) =>
          this.#library
            .within(row)
            .queryAllByText(/./)
            .map(({ children }) => children.join('')),
        ),
      ).toContain(status);
    });

  tap = async (name, role = 'button') => this.#library.fireEvent.press(await this.find(role, name));
  type = async (label, text) => this.#library.fireEvent.changeText(await this.field(label), text);
  // On iOS, React Navigation calls its tabs buttons.
  goTo = (name) => this.tap(new RegExp(`^${name}($|,)`), /^(tab|button)$/);

  /** Android's Back. Says whether the app dealt with it, where the system would have closed the app. */
  pressBack() {
    const exit = jest.spyOn(this.device.native.BackHandler, 'exitApp').mockClear().mockReturnValue();
    this.#library.act(() => this.device.native.DeviceEventEmitter.emit('hardwareBackPress'));
    return exit.mock.calls.length === 0;
  }

  /** A touch as React Native hands it out: the views above a button may each take it first. */
  async touch(name, nativeEvent) {
    const button = await this.find('button', name);
    const above = [];
    for (let view = button.parent; view; view = view.parent) if (typeof view.type === 'string') above.push(view.props);
    const event = { nativeEvent, target: button };
    const taken = above.toReversed().some((props) => props.onStartShouldSetResponderCapture?.(event));
    if (!taken) this.#library.fireEvent.press(button);
    for (const props of above) props.onTouchEnd?.(event);
  }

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

  /** Leaves one record Pending, with the phone offline. */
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

/** Gives each test a new phone, and the real server. */
export function freshWorld() {
  const world = {};
  beforeEach(async () => {
    jest.useFakeTimers();
    world.logged = [];
    jest.spyOn(console, 'error').mockImplementation((error) => world.logged.push(error.code ?? error));
    // expo-background-fetch warns that it is deprecated.
    jest.spyOn(console, 'warn').mockReturnValue();
    world.server = await startTestServer();
    world.uploaded = async () => [...(await world.server.exportPatients())].map(({ givenName }) => givenName);
    world.device = new Device(world.server.url);
    world.app = new App(world.device);
  });
  afterEach(async () => {
    world.device.discard();
    jest.useRealTimers();
    jest.restoreAllMocks();
    await world.server.close();
    // A test takes out the errors that it expects.
    expect(world.logged).toEqual([]);
  });
  return world;
}
