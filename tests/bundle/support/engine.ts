import { Session } from 'node:inspector';
import vm from 'node:vm';

import { GLOBALS, INTL, METHODS, STATICS } from './hermesLacks';

const SCRIPT = 'bundle.js';

// Lint can't forbid these by name, since arrays and other objects have the same names.
const ALSO_LACKING = {
  'ArrayBuffer.prototype': ['resize', 'transfer', 'transferToFixedLength'],
  'Object.getPrototypeOf(Uint8Array.prototype)': ['toReversed', 'with'],
};
const ITERATOR = 'Object.getPrototypeOf(Object.getPrototypeOf([].keys()))';
const WITH_METHODS = ['Array', 'Map', 'WeakMap', 'Uint8Array', 'Object.getPrototypeOf(Uint8Array)'];

function removeWhatHermesLacks(evaluate) {
  function remove(owner: string, names: string[]) {
    const object = evaluate(`typeof ${owner} === 'undefined' ? {} : ${owner}`);
    for (const name of names) delete object[name];
  }
  const namesIn = (owner: string) => Object.getOwnPropertyNames(evaluate(owner));

  // React Native brings its own console.
  remove('globalThis', [...GLOBALS, 'console']);
  for (const [owner, name] of STATICS.map((path) => path.split('.'))) remove(owner, [name]);
  for (const type of WITH_METHODS) remove(`${type}.prototype`, METHODS);
  for (const [owner, names] of Object.entries(ALSO_LACKING)) remove(owner, names);
  remove(ITERATOR, namesIn(ITERATOR));
  remove(
    'Intl',
    namesIn('Intl').filter((name) => !INTL.includes(name)),
  );
}

/**
 * A bare V8 context, without the built-ins that Hermes lacks. Using one throws a TypeError or a ReferenceError, and
 * the debugger notes each of those in `faults` as it is thrown, so no `catch` can hide it. Merely looking for a
 * built-in, as libraries do, throws nothing.
 */
export class Engine {
  faults: string[] = [];
  #context = vm.createContext();
  #debugger = new Session();
  #watched = new Set<string>();
  global = this.#evaluate('globalThis');

  constructor() {
    removeWhatHermesLacks((code) => this.#evaluate(code));
    this.#debugger.connect();
    this.#debugger.on('Debugger.scriptParsed', ({ params }) => this.#noteScript(params));
    this.#debugger.on('Debugger.paused', ({ params }) => this.#noteThrow(params));
    this.#debugger.post('Debugger.enable');
    this.#debugger.post('Debugger.setPauseOnExceptions', { state: 'all' });
  }

  /** Runs a script, whose faults count. */
  run(source: string) {
    return vm.runInContext(source, this.#context, { filename: SCRIPT });
  }

  /** Loads a CommonJS module, so that its objects are the context's own. It may require Node's modules. */
  load(source: string, require: NodeJS.Require) {
    const module = { exports: {} };
    vm.compileFunction(source, ['require', 'module'], { parsingContext: this.#context })(require, module);
    return module.exports;
  }

  stop() {
    this.#debugger.disconnect();
  }

  #evaluate(code: string) {
    return vm.runInContext(code, this.#context);
  }

  #noteScript({ url, scriptId }) {
    if (url === SCRIPT) this.#watched.add(scriptId);
  }

  #noteThrow({ data: error, callFrames: [thrower] }) {
    const isFault = /^(Type|Reference)Error$/.test(error?.className);
    if (isFault && this.#watched.has(thrower.location.scriptId)) this.faults.push(error.description);
    this.#debugger.post('Debugger.resume');
  }
}
