import { render } from '@testing-library/react-native';
import { expect, test } from '@jest/globals';
import { createElement as h } from 'react';
import { Text } from 'react-native';

import { Overlay, OverlayHost } from '@/components/ui/OverlayHost';

const overlay = (name) => h(Overlay, { key: name, children: h(Text, null, name) });

/** As in the app: one host around the screens, inside another around everything. */
const hosts = (inner, outer = []) =>
  h(OverlayHost, null, h(OverlayHost, null, h(Text, null, 'screen'), inner.map(overlay)), outer.map(overlay));

test('a screen reader reaches only the topmost overlay, and what was under it once it closes', () => {
  const screen = render(hosts([]));
  function reachableWith(inner, outer?) {
    screen.rerender(hosts(inner, outer));
    return screen.getAllByText(/./).map(({ props }) => props.children);
  }
  expect(reachableWith(['sheet'])).toEqual(['sheet']);
  expect(reachableWith(['sheet', 'question'])).toEqual(['question']);
  expect(reachableWith(['sheet'])).toEqual(['sheet']);
  expect(reachableWith(['sheet'], ['repair'])).toEqual(['repair']);
  expect(reachableWith([])).toEqual(['screen']);
});
