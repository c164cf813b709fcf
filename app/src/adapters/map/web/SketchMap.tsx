import { BUNDLED_PLACES, LAND, toPosition } from '@island-ride/core/places';
import type { Position } from 'geojson';
import { createContext, type MouseEvent, type ReactNode, use } from 'react';
import type { MapMarkerProps, MapViewProps } from '../../../ports';
import { useColors } from '../../../ui';
import { usePalette } from '../style/palettes';
import { type Frame, useFrame } from '../useFrame';
import { useGlide } from '../useGlide';
import { MarkerContext } from './MarkerContext';

const TOWNS = BUNDLED_PLACES.filter(({ kind }) => kind === 'town');

/** A degree of longitude, in degrees of latitude, at 17° north. */
const NARROWING = 0.955;

const ProjectionContext = createContext(new DOMMatrix());

/** From longitude and latitude to pixels. */
function projectionOf({ bounds: [west, south, east, north], padding, size }: Frame): DOMMatrix {
  const width = size.width - padding.left - padding.right;
  const height = size.height - padding.top - padding.bottom;
  const scale = Math.min(width / ((east - west) * NARROWING), height / (north - south));
  return new DOMMatrix()
    .translate(padding.left + width / 2, padding.top + height / 2)
    .scale(scale * NARROWING, -scale)
    .translate(-(west + east) / 2, -(south + north) / 2);
}

function pixelOf(projection: DOMMatrix, [lon, lat]: Position): { x: number; y: number } {
  const { x, y } = projection.transformPoint({ x: lon, y: lat });
  return { x, y };
}

function SketchMarker(props: MapMarkerProps): ReactNode {
  const { x, y } = pixelOf(use(ProjectionContext), toPosition(useGlide(props)));
  const translate = props.anchor === 'bottom' ? '-50% -100%' : '-50% -50%';
  return (
    <div style={{ position: 'absolute', left: x, top: y, translate, pointerEvents: 'none' }}>
      {props.children}
    </div>
  );
}

/** The coast alone, while MapLibre is fetched and draws, which takes seconds on a cheap phone. */
export function WaitingSketch(props: MapViewProps): ReactNode {
  return (
    <div aria-hidden aria-busy style={{ position: 'absolute', pointerEvents: 'none' }}>
      <SketchMap {...props}>{null}</SketchMap>
    </div>
  );
}

/** For a browser without WebGL, or one that could not fetch MapLibre: the coast, the route and the markers. */
export function SketchMap(props: MapViewProps): ReactNode {
  const { label, size, line = [], areas, dots, onPress, children } = props;
  const palette = usePalette();
  const colors = useColors();
  const projection = projectionOf(useFrame(props));
  const pathOf = (positions: Position[]): string =>
    positions.flatMap((position) => Object.values(pixelOf(projection, position))).join(' ');

  function press({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const { x, y } = projection.inverse().transformPoint({ x: clientX - left, y: clientY - top });
    onPress?.({ lon: x, lat: y });
  }

  return (
    <ProjectionContext value={projection}>
      <svg role="img" aria-label={label} width={size.width} height={size.height} onClick={press}>
        <g fill={palette.land} stroke={palette.shore} strokeWidth={3} strokeLinejoin="round">
          {LAND.features.map(({ properties, geometry }) => (
            <polygon key={properties.island} points={pathOf(geometry.coordinates.flat())} />
          ))}
        </g>
        <g fill={colors.primary} fillOpacity={0.15} stroke={colors.primary} strokeLinejoin="round">
          {areas?.map(({ id, ring }) => (
            <polygon key={id} points={pathOf(ring)} />
          ))}
          <polyline points={pathOf(line)} fill="none" strokeWidth={5} />
        </g>
        <g fill={palette.label} fontFamily="system-ui" fontSize={13} textAnchor="middle">
          {TOWNS.map((town) => (
            <text key={town.id} {...pixelOf(projection, toPosition(town))}>
              {town.name}
            </text>
          ))}
        </g>
        {dots?.map((dot) => {
          const { x, y } = pixelOf(projection, toPosition(dot));
          return <circle key={dot.id} cx={x} cy={y} r={5} fill={colors[dot.tone]} />;
        })}
      </svg>
      <MarkerContext value={SketchMarker}>{children}</MarkerContext>
    </ProjectionContext>
  );
}
