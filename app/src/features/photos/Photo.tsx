import type { PhotoSize } from '@island-ride/core/photos';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useClient } from '../../api';
import { type Glyph, Icon, makeStyles, radius, useColors } from '../../ui';
import { Picture } from './Picture';

export interface PhotoProps {
  /** Empty where there is none. */
  url: string;
  /** Stands in for a photo that is missing or cannot be loaded. */
  icon: Glyph;
  /** Width over height. */
  ratio: number;
  size?: PhotoSize;
  rounded?: boolean;
}

function Waves(): ReactNode {
  const { primary } = useColors();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 120 80" preserveAspectRatio="none">
        <Path d="M0 60q15-8 30 0t30 0 30 0 30 0v20H0z" fill={primary} opacity={0.1} />
        <Path d="M0 68q15 7 30 0t30 0 30 0 30 0v12H0z" fill={primary} opacity={0.14} />
      </Svg>
    </View>
  );
}

/** As wide as its parent. Screen readers skip it: the name beside it says what it shows. */
export const Photo = observer(function Photo({
  url,
  icon,
  ratio,
  size = 'small',
  rounded,
}: PhotoProps): ReactNode {
  const styles = useStyles();
  const { ports, connectivity } = useClient();
  // One that failed offline is tried again when the connection is back.
  const attempt = [url, connectivity.isOnline].join();
  const [failedAttempt, setFailedAttempt] = useState('');
  return (
    <View aria-hidden style={[styles.frame, rounded && styles.rounded, { aspectRatio: ratio }]}>
      {url && failedAttempt !== attempt ? (
        <Picture
          uri={`${ports.serverUrl}${url}?size=${size}`}
          onError={() => setFailedAttempt(attempt)}
        />
      ) : (
        <>
          <Waves />
          <Icon glyph={icon} tone="primary" size={size === 'large' ? 56 : 32} />
        </>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primarySoft,
  },
  rounded: { borderRadius: radius.sm },
}));
