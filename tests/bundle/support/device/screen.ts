import { lenient } from './lenient';

export const WINDOW = { width: 360, height: 740, scale: 2, fontScale: 1 };
const INSETS = { top: 24, bottom: 24, left: 0, right: 0 };
const BETWEEN_TAPS_MS = 1000;

/** The props by which each system's screen reader skips a view and all that it holds. */
const HIDES = {
  android: (props) => props.importantForAccessibility === 'no-hide-descendants',
  ios: (props) => props.accessibilityElementsHidden,
};

class View {
  constructor({ tag, type, props, handle, children }) {
    Object.assign(this, { tag, type, props, handle, children });
  }

  get role() {
    return this.props.role ?? this.props.accessibilityRole ?? '';
  }

  get isTextBox() {
    return this.type.includes('TextInput');
  }

  get text() {
    return this.type === 'RCTRawText' ? this.props.text : this.children.map(({ text }) => text).join('');
  }

  /** What a screen reader says. */
  get name() {
    return this.props.accessibilityLabel ?? (this.props.accessible || this.type === 'RCTText' ? this.text : '');
  }
}

/** To the app's JavaScript, a view is a node: a plain object with nothing in it. */
const viewOf = new WeakMap();

function newNode(fields) {
  const node = {};
  viewOf.set(node, new View(fields));
  return node;
}

function cloneNode(node, { props, children }) {
  const view = viewOf.get(node);
  return newNode({ ...view, props: { ...view.props, ...props }, children: children ?? view.children });
}

function flatten(views, skip = (_props) => false) {
  return views.flatMap((view) => (skip(view.props) ? [] : [view, ...flatten(view.children, skip)]));
}

/** The native side of React Native's renderer. It keeps the tree of views and sends their events, with no layout. */
export class Screen {
  #root = [];
  #measured = new Set();
  #touchTime = 0;
  #onEvent;
  #isHidden;

  constructor(platform) {
    this.#isHidden = HIDES[platform];
  }

  uiManager = lenient({
    createNode: (tag, type, _root, props, handle) => newNode({ tag, type, props: { ...props }, handle, children: [] }),
    cloneNodeWithNewChildren: (node) => cloneNode(node, { children: [] }),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, { props }),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, { props, children: [] }),
    appendChild: (parent, child) => viewOf.get(parent).children.push(viewOf.get(child)),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(viewOf.get(child)),
    completeRoot: (_tag, views) => {
      this.#root = views;
      setTimeout(() => this.#measureNewViews());
    },
    registerEventHandler: (handler) => (this.#onEvent = handler),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  });

  reachable() {
    return flatten(this.#root, this.#isHidden);
  }

  /** React Native's own responder system decides who gets the touch. */
  tap(view) {
    this.#touchTime += BETWEEN_TAPS_MS;
    const touch = { identifier: 0, pageX: 0, pageY: 0, target: view.tag, timestamp: this.#touchTime };
    this.#send(view, 'topTouchStart', { ...touch, changedTouches: [touch], touches: [touch] });
    this.#send(view, 'topTouchEnd', { ...touch, changedTouches: [touch], touches: [] });
  }

  type(view, text) {
    this.#send(view, 'topChange', { text, eventCount: 1 });
  }

  #send({ handle, tag }, type, event) {
    this.#onEvent(handle, type, { ...event, target: tag });
  }

  /** Some views draw nothing until they know their size. Each is told a likely one. */
  #measureNewViews() {
    for (const view of flatten(this.#root)) {
      const { tag, type, props } = view;
      if (this.#measured.has(tag)) continue;
      this.#measured.add(tag);
      const frame = { x: 0, y: 0, ...WINDOW };
      if (type === 'RNCSafeAreaProvider') this.#send(view, 'topInsetsChange', { insets: INSETS, frame });
      if (props.onLayout)
        this.#send(view, 'topLayout', { layout: { ...frame, height: /Scroll/.test(type) ? 600 : 50 } });
    }
  }
}
