import { toPosition } from '@island-ride/core/places';
import { type GeoJSONSource, type Map as GlMap, Marker } from 'maplibre-gl';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../../ports';
import { usePinRoom } from '../pins';
import { useGlide } from '../useGlide';
import type { Overlay } from '../useOverlays';

export const MapContext = createContext<GlMap | null>(null);

export function WebMarker(props: MapMarkerProps): ReactNode {
  const map = use(MapContext);
  const { lat, lon } = useGlide(props);
  usePinRoom(props);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.pointerEvents = 'none';
    return new Marker({ element, anchor: props.anchor });
  });

  useEffect(
    () => void marker.setSubpixelPositioning(Boolean(props.glides)),
    [marker, props.glides],
  );
  useEffect(() => void marker.setLngLat(toPosition({ lat, lon })), [marker, lat, lon]);
  useEffect(() => {
    if (map) marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(props.children, marker.getElement());
}

/** Mount it once the style has loaded. A new style starts without it, so it needs no removing. */
export function WebOverlay({ id, data, layers }: Overlay): null {
  const map = use(MapContext);
  useEffect(() => {
    if (!map) return;
    const source = map.getSource<GeoJSONSource>(id);
    if (source) return void source.setData(data);
    map.addSource(id, { type: 'geojson', data });
    for (const layer of layers) map.addLayer(layer);
  }, [map, id, data, layers]);
  return null;
}
