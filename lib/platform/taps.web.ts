import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

import { DOUBLE_TAP } from '@/constants/taps';

function coverSpot({ clientX, clientY, detail, target }: MouseEvent): void {
  // A click from a key has no spot, and in a text box a double tap selects a word.
  if (detail === 0 || (target instanceof Element && target.matches('input, textarea, [data-tapped]'))) return;
  const { withinDp, withinMs } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.dataset.tapped = '';
  cover.style.cssText = `position: fixed; left: ${clientX - withinDp}px; top: ${clientY - withinDp}px;
    width: ${2 * withinDp}px; height: ${2 * withinDp}px; border-radius: 50%; z-index: 1; touch-action: none`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  // Counted from the next frame, since a slow page may hand over the second tap late.
  requestAnimationFrame(() => setTimeout(() => cover.remove(), withinMs));
}

/** A browser clicks whoever holds the touch, so the preview covers the tapped spot for a moment instead. */
export function useDoubleTapGuard(): ViewProps {
  useEffect(() => {
    document.addEventListener('click', coverSpot, { capture: true });
    return () => document.removeEventListener('click', coverSpot, { capture: true });
  }, []);
  return {};
}
