import { createElement, lazy, type ReactNode, Suspense, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { MapKit, MapMarkerProps, MapViewProps } from '../../ports';
import { usePalette } from './style/palettes';
import { MarkerContext } from './web/MarkerContext';
import { SketchMap, WaitingSketch } from './web/SketchMap';

const WebMap = lazy(async () =>
  document.createElement('canvas').getContext('webgl2')
    ? import('./web/WebMap')
    : { default: SketchMap },
);

function BrowserMap(props: MapViewProps & { serverUrl: string }): ReactNode {
  const { sea } = usePalette();
  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'hidden', background: sea }}>
      {props.size.width > 0 && (
        <ErrorBoundary fallback={<SketchMap {...props} />}>
          <Suspense fallback={<WaitingSketch {...props} />}>
            <WebMap {...props} />
          </Suspense>
        </ErrorBoundary>
      )}
    </div>
  );
}

function Marker(props: MapMarkerProps): ReactNode {
  return createElement(use(MarkerContext), props);
}

export function createMap(serverUrl: string): MapKit {
  return { View: (props) => <BrowserMap serverUrl={serverUrl} {...props} />, Marker };
}
