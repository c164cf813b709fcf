import type { KnownPlace, Line, MapSource, Point } from '@island-ride/core/places';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

export interface MapArea {
  id: string;
  name: string;
  /** Its corners, open or closed. One that is still being drawn may have fewer than three. */
  ring: Line;
  isSelected?: boolean;
}

export interface MapDot extends Point {
  id: string;
  tone: 'primary' | 'muted' | 'warning' | 'danger';
}

/** What a screen wants its map to show. */
export interface MapContent {
  /** What a screen reader calls the map. */
  label: string;
  /** The camera fits these whenever they change; with none, it shows both islands. */
  focus: Point[];
  line?: Line;
  areas?: MapArea[];
  /** Drawn as one layer, so there can be hundreds. */
  dots?: MapDot[];
  onPress?: (point: Point) => void;
  onDotPress?: (id: string) => void;
}

export interface MapCamera {
  zoomBy: (levels: number) => void;
}

export interface MapViewProps extends MapContent {
  source: MapSource;
  /** What the built-in map names. */
  places: readonly KnownPlace[];
  /** Left unset by a map that cannot zoom. */
  camera: Ref<MapCamera>;
  size: { width: number; height: number };
  /** The edges that something covers, and that the camera and the data credit keep clear of. */
  inset: { top: number; right: number; bottom: number; left: number };
  /** Off, the map is a picture that a screen can scroll past. */
  isInteractive: boolean;
  /** Off, the camera stays where its user left it. */
  isFollowing: boolean;
  onPan: () => void;
  /** Reports whom an outside tile source credits for its data. */
  onCredit: (credit: string) => void;
  /** Markers. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  point: Point;
  anchor?: 'center' | 'bottom';
  /** Slides to each new point in place of jumping. */
  glides?: boolean;
  children: ReactElement;
}

/** A marker is its own component, so that a moving car redraws nothing else. */
export interface MapKit {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}
