// What TypeScript, Node and Chromium accept, and the phones' engine lacks even with React Native's and Expo's polyfills.
// From include/hermes/VM/NativeFunctions.def, in the Hermes release that react-native/sdks names.

// prettier-ignore
const GLOBALS = [
  'crypto', 'Buffer', 'Iterator', 'Temporal', 'FinalizationRegistry', 'SharedArrayBuffer', 'Atomics', 'WebAssembly',
  'Float16Array', 'DisposableStack', 'AsyncDisposableStack', 'CompressionStream', 'DecompressionStream',
];
// prettier-ignore
const STATICS = [
  'Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'RegExp.escape', 'Math.sumPrecise', 'Math.f16round',
  'Uint8Array.fromBase64', 'Uint8Array.fromHex', 'JSON.rawJSON', 'AbortSignal.abort',
  ...GLOBALS.map((name) => `globalThis.${name}`),
];
const METHODS = ['toSorted', 'toArray', 'toBase64', 'toHex', 'getOrInsert', 'getOrInsertComputed', 'throwIfAborted'];
/** All of `Intl` that it has. */
const INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

module.exports = { GLOBALS, STATICS, METHODS, INTL };
