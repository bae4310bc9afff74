import { afterEach, beforeEach, expect, jest } from '@jest/globals';

import { Device } from './device';
import { runClock, tick, until } from './time';
import { fieldName, startsWith, User } from './user';

const { now, startTestServer } = globalThis.outside;

/** The app's screens, through Testing Library. */
class App extends User {
  #library;

  open(options) {
    this.device.start(options);
    // Loading this sets the fake clock back to the real one.
    const appTime = Date.now();
    this.#library = jest.requireActual('@testing-library/react-native/pure');
    jest.setSystemTime(appTime);
    this.screen = this.#library.render(jest.requireActual('react').createElement(jest.requireActual('@/app/App').App));
    this.device.screen = this.screen;
    // SQLite and the server answer in their own time, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  }

  /** A `get` query that fails prints the whole screen, which is slow, so it comes only after the wait. */
  async #last(query, ...args) {
    await until(() => expect(this.screen[`queryAllBy${query}`](...args).length).toBeGreaterThan(0)).catch(() => null);
    // A test is quicker than any finger, and would act before the effects of what it sees have run.
    await tick();
    return this.screen[`getAllBy${query}`](...args).at(-1);
  }

  find = (role, name) => this.#last('Role', role, { name });
  field = (label) => this.#last('LabelText', fieldName(label));
  sees = (text) => this.#last('Text', text);
  seesNo = (text) => until(() => expect(this.screen.queryAllByText(text).length).toBe(0));
  canReach = (name) => this.screen.queryAllByLabelText(name).length > 0;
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
}

/** Gives each test a new device, and the real server. */
export function freshWorld() {
  const world = {};
  let stopClock;
  beforeEach(async () => {
    jest.useFakeTimers();
    // By the server's clock, whatever year that says.
    jest.setSystemTime(now());
    world.logged = [];
    jest.spyOn(console, 'error').mockImplementation((error) => world.logged.push(error.code ?? error));
    // expo-background-fetch warns that it is deprecated.
    jest.spyOn(console, 'warn').mockReturnValue();
    world.server = await startTestServer();
    world.uploaded = async () => [...(await world.server.exportPatients())].map(({ givenName }) => givenName);
    world.device = new Device(world.server.url);
    world.app = new App(world.device);
    stopClock = runClock(world.device, jest.advanceTimersByTime);
  });
  afterEach(async () => {
    stopClock();
    world.device.discard();
    jest.useRealTimers();
    jest.restoreAllMocks();
    await world.server.close();
    // A test takes out the errors that it expects.
    expect(world.logged).toEqual([]);
  });
  return world;
}
