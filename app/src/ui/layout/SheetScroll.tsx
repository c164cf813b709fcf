import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { Icon } from '../content/Icon';
import { makeStyles, radius, space } from '../theme';

/** A sheet can end between two rows and look complete, so an arrow shows while there is more below. */
export function SheetScroll(props: ScrollViewProps): ReactNode {
  const styles = useStyles();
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
      />
      <View style={styles.edge}>
        {hasMore && (
          <View style={styles.arrow}>
            <Icon glyph={ChevronDown} tone="primary" size={20} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  edge: { alignItems: 'center', zIndex: 1, pointerEvents: 'none' },
  arrow: {
    position: 'absolute',
    bottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
