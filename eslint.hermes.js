// What TypeScript, Node and Chromium accept, and the phones' engine lacks even with React Native's and Expo's polyfills.
// From include/hermes/VM/NativeFunctions.def, in the Hermes release that react-native/sdks names.

const message = 'Hermes lacks this, so it would fail only on a phone.';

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
const INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const ITERATOR = [
  'CallExpression[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]',
  'CallExpression[callee.property.name="matchAll"]',
].join(', ');
const SYNTAX = [
  `MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|forEach|some|every|find)$/] > :matches(${ITERATOR})`,
  // React Native's AbortSignal has no reason.
  'MemberExpression[property.name="reason"]:matches([object.name=/signal$/i], [object.property.name="signal"])',
  // The flag for sets, and flags inside a pattern.
  'Literal[regex.flags=/v/]',
  'Literal[regex.pattern=/\\(\\?[ims-]+:/]',
];

module.exports = {
  'no-restricted-globals': ['error', ...GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...STATICS.map((name) => name.split('.')).map(([object, property]) => ({ object, property, message })),
    ...METHODS.map((property) => ({ property, message })),
    { object: 'Intl', allowProperties: INTL, message },
  ],
  'no-restricted-syntax': [
    'error',
    ...SYNTAX.map((selector) => ({ selector, message })),
    // Hermes hands these to the system, and search text is stored, so it must not depend on what was never tried there.
    { selector: 'Literal[value=/^NFK[CD]$/]', message: 'Use only NFC and NFD on a phone.' },
  ],
};
