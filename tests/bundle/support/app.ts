import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { withGlobal } from '@sinonjs/fake-timers';
import { buildSync } from 'esbuild';
import { expect, onTestFinished } from 'vitest';

import * as outside from '../../native/support/outside';
import { runClock, tick, until } from '../../native/support/time';
import { fieldName, startsWith, User } from '../../native/support/user';
import { Engine } from './engine';

const matches = (pattern, text) => (typeof pattern === 'string' ? pattern === text : pattern.test(text));

/** The app's screens, through the views that it has asked the system to draw. */
class App extends User {
  constructor(device, launch) {
    super(device);
    this.open = launch;
  }

  /** What a screen reader can reach. */
  get views() {
    return this.device.screen.reachable();
  }

  async #last(wanted, test) {
    const last = () => this.views.findLast(test);
    const shown = () => this.views.flatMap(({ name }) => name || []).join(' | ');
    await until(() => expect(last(), `${wanted} among: ${shown()}`).toBeDefined());
    // A test is quicker than any finger, and would act before the effects of what it sees have run.
    await tick();
    return last();
  }

  find = (role, name) => this.#last(name, (view) => matches(role, view.role) && matches(name, view.name));
  field = (label) => this.#last(label, (view) => view.isTextBox && matches(fieldName(label), view.name));
  sees = (text) => this.#last(text, (view) => matches(text, view.name));
  seesRow = (name, status) => this.find('button', startsWith(`${name}.*${status}`));

  tap = async (name, role = 'button') => this.device.screen.tap(await this.find(role, name));
  type = async (label, text) => this.device.screen.type(await this.field(label), text);
}

/** Gives the engine a clock that only the test moves. */
function installClock(global) {
  const numberedTimers = { setTimeout: () => 0, clearTimeout() {} };
  const clock = withGlobal({ ...numberedTimers, Date: global.Date }).createClock(outside.now());
  const names = 'Date setTimeout clearTimeout setInterval clearInterval requestAnimationFrame cancelAnimationFrame';
  for (const name of names.split(' ')) global[name] = clock[name];
  return clock;
}

/** The stand-ins run inside the engine, so that what they hand the app has only the engine's built-ins. */
function loadStandIns(engine: Engine) {
  const entryPoints = [path.join(__dirname, 'device/device.ts')];
  const [{ text }] = buildSync({ entryPoints, bundle: true, platform: 'node', write: false }).outputFiles;
  engine.global.outside = outside;
  return engine.load(text, createRequire(__filename));
}

/** A new device with `bundle` installed, and the real server. The test fails if the app logs an error or has a fault. */
export async function install(platform: string, bundle: string) {
  const server = await outside.startTestServer();
  const engine = new Engine();
  const clock = installClock(engine.global);
  const device = new (loadStandIns(engine).Device)(platform, server.url);
  const stopClock = runClock(device, clock.tick);

  onTestFinished(async () => {
    stopClock();
    engine.stop();
    device.disk.discard();
    await server.close();
    expect([...engine.faults, ...device.errors]).toEqual([]);
  });

  function launch() {
    engine.run(readFileSync(bundle, 'utf8'));
    device.showApp();
  }
  return { app: new App(device, launch), device, server, clock, engine };
}
