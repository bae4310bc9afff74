import { inspect } from 'node:util';

import { expect, test } from 'vitest';

import { allowListedEvent, stripText } from '@/lib/platform/crashEvent';
import { CodedError } from '@/utils/codedError';

test.each([
  new TypeError('Nalwoga\n    at Nalwoga (notes.js:1:2)'),
  Object.assign(new Error('Failed', { cause: 'Nalwoga' }), { name: 'Nalwoga', config: { data: 'Nalwoga' } }),
  { givenName: 'Nalwoga' },
  'Nalwoga',
])('an error is stripped to its type and stack (%#)', (thrown) => {
  const printed = inspect(stripText(thrown), { depth: 9, showHidden: true });
  expect(printed).not.toContain('Nalwoga');
  expect(printed).toMatch(/Error\n\s+at .*crashReports\.test\.ts|Error\n\s+at .*crashEvent\.ts/);
});

test('an event keeps only the error’s type, our own code, frames in our bundle, and versions', () => {
  const frames = [
    { filename: 'Nalwoga', function: 'Nalwoga', lineno: 1 },
    {
      filename: '/var/containers/App.app/main.jsbundle',
      function: 'save',
      lineno: 1,
      colno: 9,
      vars: { name: 'Nalwoga' },
    },
  ];
  const event = {
    event_id: '1',
    message: 'Nalwoga',
    extra: { name: 'Nalwoga' },
    breadcrumbs: [{ message: 'Nalwoga' }],
    exception: { values: [{ type: 'StoreError', value: 'Nalwoga', stacktrace: { frames } }] },
  };
  expect(allowListedEvent(event, new CodedError('StoreError', 'disk_full'), { os: 'ios' })).toEqual({
    event_id: '1',
    platform: 'javascript',
    tags: { os: 'ios' },
    exception: {
      values: [
        {
          type: 'StoreError',
          value: 'disk_full',
          stacktrace: { frames: [{ filename: 'app:///main.jsbundle', function: 'save', lineno: 1, colno: 10 }] },
        },
      ],
    },
  });
});
