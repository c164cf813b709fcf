import type { Point } from '@island-ride/core/places';
import type { Map as GlMap, MapMouseEvent, PointLike } from 'maplibre-gl';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { MapViewProps } from '../../../ports';
import { PinsContext } from '../pins';
import { middleOf, MOVE_DURATION, useFrame } from '../useFrame';
import { useMapStyle } from '../useMapStyle';
import { DOTS, useOverlays } from '../useOverlays';
import { KeyboardSight } from './KeyboardSight';
import { MarkerContext } from './MarkerContext';
import { creditOf, openMap } from './openMap';
import { MapContext, WebMarker, WebOverlay } from './parts';
import { WaitingSketch } from './SketchMap';

/** How many pixels a tap may miss a dot by. */
const REACH = 10;

function dotAt({ target: map, point: { x, y } }: MapMouseEvent): string | undefined {
  if (!map.getLayer(DOTS)) return undefined;
  const around: [PointLike, PointLike] = [
    [x - REACH, y - REACH],
    [x + REACH, y + REACH],
  ];
  const [dot] = map.queryRenderedFeatures(around, { layers: [DOTS] });
  return dot && String(dot.properties.id);
}

export default function WebMap(props: MapViewProps & { serverUrl: string }): ReactNode {
  const { serverUrl, label, size, isInteractive, isFollowing, onPress, onDotPress } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const { style, onFailure } = useMapStyle(serverUrl, props);
  const [loadedStyle, setLoadedStyle] = useState<typeof style>();
  const [drawnStyle, setDrawnStyle] = useState<typeof style>();
  const isDrawn = drawnStyle === style;
  const [hasKeyboard, setHasKeyboard] = useState(false);
  const [pins, setPins] = useState<Point[]>([]);
  const overlays = useOverlays(props, pins);
  const frame = useFrame(props);
  const [x, y] = middleOf(props);

  useImperativeHandle(
    props.camera,
    () => ({
      zoomBy: (levels) => map?.zoomTo(map.getZoom() + levels, { around: map.unproject([x, y]) }),
    }),
    [map, x, y],
  );

  function press(pixel: PointLike): void {
    const position = map?.unproject(pixel).wrap();
    if (position) onPress?.({ lat: position.lat, lon: position.lng });
  }

  const onClick = useEffectEvent((event: MapMouseEvent) => {
    const dot = onDotPress && dotAt(event);
    if (dot) onDotPress(dot);
    else press(event.point);
  });
  const onIdle = useEffectEvent((drawn: GlMap) => {
    setDrawnStyle(loadedStyle);
    props.onCredit(typeof style === 'string' ? creditOf(drawn) : '');
  });
  const onStyleLoad = useEffectEvent(() => setLoadedStyle(style));
  const onError = useEffectEvent(onFailure);
  const onPan = useEffectEvent(props.onPan);
  const moveDuration = useEffectEvent(() => (isDrawn ? MOVE_DURATION : 0));

  // The map's code can arrive while another screen covers this one, where it would have no size.
  const [wasShown, setShown] = useState(false);
  useEffect(() => {
    const watcher = new ResizeObserver(([box]) => box?.contentRect.width && setShown(true));
    if (container.current) watcher.observe(container.current);
    return () => watcher.disconnect();
  }, []);

  useEffect(() => {
    if (!container.current || !wasShown) return;
    const opened = openMap(container.current, serverUrl, isInteractive);
    opened.on('click', (event) => onClick(event));
    opened.on('idle', () => onIdle(opened));
    opened.on('style.load', () => onStyleLoad());
    opened.on('error', () => onError());
    opened.on('move', ({ originalEvent }) => originalEvent && onPan());
    setMap(opened);
    // Giving up a WebGL context is slow, so the screen that comes next is painted first.
    return () => void requestAnimationFrame(() => setTimeout(() => opened.remove()));
  }, [serverUrl, isInteractive, wasShown]);

  useEffect(() => {
    map?.setStyle(style, { diff: false });
    return () => setLoadedStyle(undefined);
  }, [map, style]);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(
    () => map?.getCanvas().style.setProperty('opacity', isDrawn ? '1' : '0'),
    [map, isDrawn],
  );
  useEffect(() => void map?.resize(), [map, size.width, size.height]);

  useEffect(() => {
    if (!isFollowing) return;
    const { bounds, padding } = frame;
    map?.fitBounds(bounds, { padding, linear: true, duration: moveDuration() });
  }, [map, frame, isFollowing]);

  return (
    <MapContext value={map}>
      {!isDrawn && isFollowing && <WaitingSketch {...props} />}
      <div
        ref={container}
        aria-busy={!isDrawn}
        style={{ width: size.width, height: size.height }}
        onFocus={({ target }) => setHasKeyboard(target.matches(':focus-visible'))}
        onBlur={() => setHasKeyboard(false)}
        onKeyDown={({ key }) => key === 'Enter' && press([x, y])}
      />
      {loadedStyle === style &&
        overlays.map((overlay) => <WebOverlay key={overlay.id} {...overlay} />)}
      <MarkerContext value={WebMarker}>
        <PinsContext value={setPins}>{props.children}</PinsContext>
      </MarkerContext>
      {hasKeyboard && onPress && <KeyboardSight at={[x, y]} />}
    </MapContext>
  );
}
