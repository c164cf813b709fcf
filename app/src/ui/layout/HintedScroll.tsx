import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { space, useColors } from '../theme';

interface Props extends ScrollViewProps {
  ground?: 'surface' | 'background';
}

/** Whatever the keyboard moves to is scrolled out from under the arrow. */
const CLEAR_OF_FADE = Platform.select<object>({ web: { scrollPaddingBottom: space.huge } });

/** A page can end between two rows and look complete, so an arrow shows while there is more below. */
export function HintedScroll({ ground = 'surface', ...props }: Props): ReactNode {
  const color = useColors()[ground];
  const [hasMore, setHasMore] = useState(false);
  const extent = useRef({ whole: 0, shown: 0, passed: 0 });

  function measure(change: Partial<typeof extent.current>): void {
    const { whole, shown, passed } = Object.assign(extent.current, change);
    setHasMore(shown > 0 && whole - shown - passed > space.xl);
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => measure({ shown: nativeEvent.layout.height })}
        onContentSizeChange={(_width, whole) => measure({ whole })}
        onScroll={({ nativeEvent }) => measure({ passed: nativeEvent.contentOffset.y })}
        {...props}
        style={[CLEAR_OF_FADE, props.style]}
      />
      <View style={styles.edge}>
        {hasMore && (
          <View style={[styles.fade, { boxShadow: `inset 0 -42px 14px -18px ${color}` }]}>
            <Icon glyph={ChevronDown} tone="primary" />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  edge: { zIndex: 1, pointerEvents: 'none' },
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: space.huge,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
