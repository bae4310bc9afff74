import { createContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/constants/tokens';

interface KeepInView {
  /** Scrolls as little as shows the whole view, now and whenever the room or the content changes. */
  follow(view: View | null): void;
  release(view: View | null): void;
}

export const KeepInViewContext = createContext<KeepInView | null>(null);

interface Follower extends KeepInView {
  scrolledTo(offset: number): void;
  resized(height?: number): void;
}

function createFollower(scroller: RefObject<ScrollView | null>, content: RefObject<View | null>): Follower {
  let followed: View | null = null;
  let offset = 0;
  let height = 0;

  function show(): void {
    if (!content.current || height === 0) return;
    followed?.measureLayout(content.current, (_x, top, _width, viewHeight) => {
      const y = Math.min(top - space.xs, Math.max(offset, top + viewHeight + space.xs - height));
      if (y !== offset) scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  return {
    follow(view) {
      followed = view;
      show();
    },
    release: (view) => void (followed === view && (followed = null)),
    scrolledTo: (to) => void (offset = to),
    resized(to = height) {
      height = to;
      show();
    },
  };
}

/** Scrolls, and keeps the active `Field`, with its error, clear of the keyboard. */
export function ScrollArea({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // eslint-disable-next-line react-hooks/refs -- the follower reads them only in event handlers
  const [follower] = useState(() => createFollower(scroller, content));
  return (
    <ScrollView
      ref={scroller}
      // So that a keyboard can scroll a screen that holds only text.
      focusable
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => follower.scrolledTo(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => follower.resized(nativeEvent.layout.height)}
      onContentSizeChange={() => follower.resized()}
    >
      <View ref={content} collapsable={false} style={style}>
        <KeepInViewContext value={follower}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}
