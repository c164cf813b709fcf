import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius, useIsDark } from '../../ui';

const DAY = {
  sky: '#FDE9C8',
  sun: '#F6B73C',
  cloud: '#FFFFFF',
  far: '#7FC4B4',
  near: '#2E9078',
  shade: '#00695F',
  sea: '#62C3CF',
  road: '#14403A',
};
const NIGHT = {
  sky: '#16323B',
  sun: '#F3EBD0',
  cloud: '#2C4B54',
  far: '#27605C',
  near: '#1F7565',
  shade: '#125247',
  sea: '#1B5566',
  road: '#0A211E',
};

/** A minibus on the coast road, with Nevis across the water. */
export function IslandScene(): ReactNode {
  const paint = useIsDark() ? NIGHT : DAY;
  return (
    <View aria-hidden style={{ aspectRatio: 2, borderRadius: radius.lg, overflow: 'hidden' }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 180">
        <Rect width={360} height={180} fill={paint.sky} />
        <Circle cx={222} cy={56} r={24} fill={paint.sun} />
        <Path d="M214 116q44-14 70-52 8-10 16 0 24 36 60 44v8z" fill={paint.far} />
        <Path
          d="M266 68a8 8 0 0 1 8-10 12 12 0 0 1 22-4 9 9 0 0 1 15 5 5 5 0 0 1 3 9z"
          fill={paint.cloud}
        />
        <Path d="M0 114h360v66H0z" fill={paint.sea} />
        <Path
          d="M236 126h26m20 8h34m-6-12h22"
          stroke={paint.cloud}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.7}
        />
        <Path
          d="M0 84q30-14 58-52 8-8 16 0l8-2q8-2 14 8 22 32 52 44 40 18 78 68H0z"
          fill={paint.near}
        />
        <Path
          d="M74 32q-4 34 18 56 20 22 16 62H0v-22q46-16 56-52 6-26 18-44z"
          fill={paint.shade}
          opacity={0.55}
        />
        <Path d="M0 142q180-10 360 10v28H0z" fill={paint.road} />
        <Path
          d="M8 166q170-8 344 4"
          stroke="#FAF7F2"
          strokeWidth={2}
          strokeDasharray="14 12"
          fill="none"
          opacity={0.6}
        />
        <G fill="none" stroke={paint.road} strokeLinecap="round">
          <Path d="M34 144q-4-26 6-48" strokeWidth={4} />
          <Path
            d="M40 96q-12-10-24 0m24 0q-4-14-16-14m16 14q6-14 18-12m-18 12q16-4 22 8m-22-8q-12 2-16 14"
            strokeWidth={4.5}
          />
        </G>
        <G transform="translate(138 112)">
          <Path d="M30 1l2-7h12l2 7z" fill="#F6B73C" />
          <Path d="M0 7q0-7 7-7h54q6 0 9 6l8 14v12q0 4-4 4H4q-4 0-4-4z" fill="#FAF7F2" />
          <Path d="M6 6h15v11H6zm19 0h15v11H25zm19 0h11v11H44zm15 0h5l6 11H59z" fill="#14403A" />
          <Path d="M0 22h78v4H0z" fill="#F6B73C" />
          {[17, 60].map((x) => (
            <Circle
              key={x}
              cx={x}
              cy={36}
              r={5.5}
              fill="#C9D4D1"
              stroke="#06201C"
              strokeWidth={4}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
