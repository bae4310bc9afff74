import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { colors, radius, space, stroke } from '@/constants/tokens';

import { Icon } from './Icon';

const ARROW = 20;

/** Draws a line with an arrow along its lower edge while there is more below. */
export function ScrollWithArrow(props: ScrollViewProps): ReactNode {
  const sizes = useRef({ offset: 0, frame: 0, content: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measured(change: Partial<typeof sizes.current>): void {
    const { offset, frame, content } = Object.assign(sizes.current, change);
    setHasMore(frame > 0 && content - offset - frame > space.sm);
  }

  return (
    <>
      <ScrollView
        focusable
        {...props}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => measured({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => measured({ content })}
      />
      {hasMore ? (
        <View testID="more-below" style={styles.edge}>
          <View style={styles.arrow}>
            <Icon name="arrow-downward" size={ARROW} color={colors.textOnFill} />
          </View>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // It takes no room, so that nothing moves as it comes and goes.
  edge: { height: stroke.thin, marginTop: -stroke.thin, backgroundColor: colors.text, pointerEvents: 'none' },
  arrow: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    backgroundColor: colors.text,
    borderTopLeftRadius: radius.control,
  },
});
