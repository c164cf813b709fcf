import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The two islands' peaks, with the sun over the Narrows. Its colours are the same in the dark. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill="#00695F" />
        <Circle cx={66} cy={30} r={9} fill="#F6C667" />
        <Path d="M48 62 63 45q3-3 6 0l14 17z" fill="#5AD1C2" />
        <Path d="M13 62 34 31q4-5 8 0l21 31z" fill="#FAF7F2" />
        <Path
          d="M18 74q7.5-6 15 0t15 0 15 0 15 0"
          fill="none"
          stroke="#5AD1C2"
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
