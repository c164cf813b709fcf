import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS presents no modal over another, or over a picker. Android and browsers stack them. */
export const AboveAll = Platform.OS === 'ios' ? FullWindowOverlay : null;
