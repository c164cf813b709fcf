import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapContent } from '../../ports';
import { MapView, radius } from '../../ui';

interface Props extends Pick<MapContent, 'label' | 'focus' | 'line' | 'areas'> {
  height?: number;
  /** Markers. */
  children?: ReactNode;
}

/** A small map inside a scrolling screen. It takes no gestures, so it never traps a scroll. */
export function InlineMap({ height = 200, ...content }: Props): ReactNode {
  return (
    <View style={{ height, borderRadius: radius.md, overflow: 'hidden', pointerEvents: 'none' }}>
      <MapView {...content} isInteractive={false} />
    </View>
  );
}
