import type { Line, Point } from '@island-ride/core/places';
import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface MapViewProps {
  /** What a screen reader calls the map. */
  label: string;
  /** The camera fits these whenever they change; with none, it shows both islands. */
  focus: Point[];
  /** The edges that something covers, and that the camera and the data credit keep clear of. */
  inset: { top: number; right: number; bottom: number; left: number };
  line?: Line;
  onPress?: (point: Point) => void;
  /** Markers. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  point: Point;
  anchor?: 'center' | 'bottom';
  children: ReactElement;
}

/** A marker is its own component, so that a moving car redraws nothing else. */
export interface MapKit {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}
