// These run in the page, so each holds all that it needs.

/** Lists what is too small, cut off or overlapping, on the dialog if one is open. */
export function layoutFaults() {
  const CONTROLS = '[role=button], [role=radio], [role=checkbox], [role=tab]';
  /** No message has a longer word. A longer name may break anywhere. */
  const LONGEST_WORD = 24;
  const BENGALI = /\p{Script=Bengali}/u;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  // An input's label is hidden from screen readers and still drawn. A screen under another is not drawn.
  const shown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.parentElement.closest('[aria-hidden=true]');
  const all = (selector) => [...root.querySelectorAll(selector)].filter(shown);
  const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 30);
  const fault = (kind, ...elements) => faults.add(`${kind}: ${elements.map(name).join(' / ')}`);
  const scrolls = (overflow) => /auto|scroll/.test(overflow);
  const scrollerOf = (element) =>
    !element || scrolls(getComputedStyle(element).overflowY) ? element : scrollerOf(element.parentElement);

  function wordsOf(node) {
    return [...node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, boxes: [...range.getClientRects()].filter(({ width }) => width > 0) };
    });
  }

  /** Along one axis, by its own box, its control, or anything that hides what overflows and can't be scrolled. */
  function isCut(element, boxes, [start, end, overflow]) {
    for (let frame = element; frame; frame = frame.parentElement) {
      const style = getComputedStyle(frame);
      if (scrolls(style[overflow])) return false;
      if (frame !== element && style[overflow] === 'visible' && !frame.matches(`${CONTROLS}, [role=dialog]`)) continue;
      const edges = frame.getBoundingClientRect();
      if (boxes.some((box) => box[start] < edges[start] - 1 || box[end] > edges[end] + 1)) return true;
    }
    return false;
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2;

  for (const target of all(`input, textarea, ${CONTROLS}`)) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) fault('small target', target);
  }

  const ruler = document.createElement('canvas').getContext('2d')!;
  for (const input of all('input:placeholder-shown')) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    ruler.font = font;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (ruler.measureText(input.placeholder).width > room + 1) fault('cut placeholder', input);
  }

  for (const input of all('[inputmode=numeric], [inputmode=decimal]')) {
    if (Number(input.value) && input.scrollWidth > input.clientWidth + 1) fault('cut number', input);
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    if (!shown(element) || element.closest('textarea')) continue;
    const words = wordsOf(walker.currentNode);
    const boxes = words.flatMap((word) => word.boxes);
    if (boxes.length === 0) continue;

    const style = getComputedStyle(element);
    const size = parseFloat(style.fontSize);
    if (size < 14) fault('small type', element);
    if (BENGALI.test(element.textContent)) {
      if (parseFloat(style.letterSpacing) > 0) fault('letters pulled apart', element);
      if (parseFloat(style.lineHeight) < 1.25 * size) fault('lines too close', element);
    }

    // A row, and the name over the form, may end in an ellipsis. All of it is one tap away.
    const shortens = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (shortens && element.closest('[data-testid^=row-], [data-testid=may-be-shortened]')) continue;

    if (isCut(element, boxes, ['left', 'right', 'overflowX']) || isCut(element, boxes, ['top', 'bottom', 'overflowY']))
      fault('cut off', element);
    if (
      words.some((each) => each.word.length <= LONGEST_WORD && each.boxes.at(-1)?.top - each.boxes[0]?.top > size / 2)
    )
      fault('broken word', element);

    const scroller = scrollerOf(element);
    for (const other of texts) {
      if (other.scroller === scroller && boxes.some((box) => other.boxes.some((its) => overlap(box, its))))
        fault('overlap', other.element, element);
    }
    texts.push({ element, boxes, scroller });
  }
  if (texts.length === 0) faults.add('nothing is drawn');
  return [...faults];
}

/** How many lines of the form's inputs lie wholly within the part that scrolls. The site's line has only a button. */
export function wholeLines(siteButton: string) {
  const scrollerOf = (element) =>
    getComputedStyle(element).overflowY === 'auto' ? element : scrollerOf(element.parentElement);
  const lines = [...document.querySelectorAll(`input, textarea, [role=radio], [aria-label="${siteButton}"]`)]
    .filter((input) => input.checkVisibility())
    .map((input) => [input.getBoundingClientRect(), scrollerOf(input.parentElement).getBoundingClientRect()])
    .filter(([input, frame]) => input.top >= frame.top - 0.5 && input.bottom <= frame.bottom + 0.5)
    .map(([input]) => input);
  return lines.filter(({ top }, at) => at === 0 || top >= lines[at - 1].bottom - 0.5).length;
}
