import type { CSSProperties, ReactNode } from 'react';
import type { PictureProps } from './Picture';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A browser caches and crops by itself, so it is spared expo-image's download. */
export function Picture({ uri, onError }: PictureProps): ReactNode {
  return <img src={uri} alt="" loading="lazy" onError={onError} style={FILL} />;
}
