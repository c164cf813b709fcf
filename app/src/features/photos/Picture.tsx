import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  onError: () => void;
}

/** Fills its parent, and is kept on the phone's disk. */
export function Picture({ uri, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={uri}
      alt=""
      recyclingKey={uri}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
