import { useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface ResumedScrollProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  startAt: number;
  onMoved(offset: number): void;
}

/** Opens where it was left, though its content and its own height may take a few frames to settle. */
export function ResumedScroll({ startAt, onMoved, ...props }: ResumedScrollProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const arrived = useRef(startAt === 0);

  function goToStart(): void {
    if (!arrived.current) scroller.current?.scrollTo({ y: startAt, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      // So that a keyboard can scroll what holds only text.
      focusable
      scrollEventThrottle={16}
      onLayout={goToStart}
      onContentSizeChange={goToStart}
      onScrollBeginDrag={() => void (arrived.current = true)}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        arrived.current ||= Math.abs(contentOffset.y - startAt) < 1;
        onMoved(contentOffset.y);
      }}
      {...props}
    />
  );
}
