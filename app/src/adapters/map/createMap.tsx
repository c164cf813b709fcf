import { type Point, toPosition } from '@island-ride/core/places';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LayerSpecification,
  LogManager,
  Map as NativeMap,
  type MapRef,
  Marker as NativeMarker,
  type StyleSpecification,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { MapKit, MapMarkerProps, MapViewProps } from '../../ports';
import { space } from '../../ui';
import { PinsContext, usePinRoom } from './pins';
import { ICONS } from './style/icons';
import { middleOf, MOVE_DURATION, useFrame, ZOOMS } from './useFrame';
import { useGlide } from './useGlide';
import { useMapStyle } from './useMapStyle';
import { DOTS, useOverlays } from './useOverlays';

const tileFailureListeners = new Set<() => void>();

/** MapLibre Native has an event for a style that fails, but tells of failed tiles only in its log. */
function reportTileFailure({ message }: { message: string }): boolean {
  const isTileFailure = /Failed to load (tile|source)/.test(message);
  if (isTileFailure) for (const listener of tileFailureListeners) listener();
  return isTileFailure;
}

/** Android also reports our own camera moves as the user's, but unlike a gesture, as animated. */
function isGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

function PhoneMap({ serverUrl, ...props }: MapViewProps & { serverUrl: string }): ReactNode {
  const { label, inset, isInteractive, isFollowing, onPress, onDotPress, onPan } = props;
  const { style, onFailure } = useMapStyle(serverUrl, props);
  const [pins, setPins] = useState<Point[]>([]);
  const overlays = useOverlays(props, pins);
  const { bounds, padding } = useFrame(props);
  const [firstView] = useState({ bounds, padding });
  const [isReady, setReady] = useState(false);
  const camera = useRef<CameraRef>(null);
  const map = useRef<MapRef>(null);
  const [x, y] = middleOf(props);

  useImperativeHandle(
    props.camera,
    () => {
      async function zoomBy(levels: number): Promise<void> {
        if (!map.current) return;
        const [zoom, center] = await Promise.all([
          map.current.getZoom(),
          map.current.unproject([x, y]),
        ]);
        camera.current?.easeTo({ center, padding, zoom: zoom + levels });
      }
      return { zoomBy: (levels) => void zoomBy(levels) };
    },
    [x, y, padding],
  );

  const mapStyle = useMemo(() => {
    const glyphs = `${serverUrl}/map/glyphs/{fontstack}/{range}`;
    // The phone's library and the browser's are typed from different releases of the specification.
    return typeof style === 'string' ? style : ({ ...style, glyphs } as StyleSpecification);
  }, [style, serverUrl]);

  useEffect(() => {
    tileFailureListeners.add(onFailure);
    return () => void tileFailureListeners.delete(onFailure);
  }, [onFailure]);

  useEffect(() => {
    if (!isReady || !isFollowing) return;
    camera.current?.fitBounds(bounds, { padding, duration: MOVE_DURATION, easing: 'ease' });
  }, [isReady, isFollowing, bounds, padding]);

  return (
    <NativeMap
      ref={map}
      aria-label={label}
      mapStyle={mapStyle}
      // Only a texture can be clipped to round corners and scrolled.
      androidView={isInteractive ? 'surface' : 'texture'}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={typeof style === 'string'}
      attributionPosition={{ top: inset.top + space.sm, right: inset.right + space.lg }}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lon: lngLat[0], lat: lngLat[1] })}
      onRegionWillChange={({ nativeEvent }) => isGesture(nativeEvent) && onPan()}
      onDidFinishLoadingStyle={() => setReady(true)}
      onDidFailLoadingMap={onFailure}
    >
      <Camera ref={camera} initialViewState={firstView} {...ZOOMS} />
      <Images images={ICONS} />
      {overlays.map(({ id, data, layers }) => (
        <GeoJSONSource
          key={id}
          id={id}
          data={data}
          onPress={
            id === DOTS && onDotPress
              ? (event) => {
                  event.stopPropagation();
                  onDotPress(String(event.nativeEvent.features[0]?.properties?.id));
                }
              : undefined
          }
        >
          {layers.map((layer) => (
            <Layer key={layer.id} {...(layer as LayerSpecification)} />
          ))}
        </GeoJSONSource>
      ))}
      <PinsContext value={setPins}>{props.children}</PinsContext>
    </NativeMap>
  );
}

function Marker(props: MapMarkerProps): ReactNode {
  usePinRoom(props);
  return (
    <NativeMarker lngLat={toPosition(useGlide(props))} anchor={props.anchor} pointerEvents="none">
      {props.children}
    </NativeMarker>
  );
}

export function createMap(serverUrl: string): MapKit {
  LogManager.onLog(reportTileFailure);
  return {
    // The first view can only be worked out once the map has a size.
    View: (props) => props.size.width > 0 && <PhoneMap serverUrl={serverUrl} {...props} />,
    Marker,
  };
}
