// The release bundles' test takes the same built-ins out of its engine.
const { GLOBALS, INTL, METHODS, STATICS } = require('./tests/bundle/support/hermesLacks');

const message = 'Hermes lacks this, so it would fail only on a phone.';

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
