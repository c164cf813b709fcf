import { type ComponentType, createContext } from 'react';
import type { MapMarkerProps } from '../../../ports';

/** Each kind of map supplies its own markers, which keeps MapLibre out of the first download. */
export const MarkerContext = createContext<ComponentType<MapMarkerProps>>(() => null);
