import 'maplibre-gl/dist/maplibre-gl.css';
import { Asset } from 'expo-asset';
import { getVersion, Map as GlMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import { ICONS } from '../style/icons';
import { ZOOMS } from '../useFrame';

const icons = new Map<number, Promise<HTMLImageElement>>();

/** Each icon is fetched once, for every map of the page. */
function loadIcon(asset: number): Promise<HTMLImageElement> {
  let loading = icons.get(asset);
  if (!loading) {
    const image = Object.assign(new Image(), { src: Asset.fromModule(asset).uri });
    loading = image.decode().then(() => image);
    loading.catch(() => icons.delete(asset));
    icons.set(asset, loading);
  }
  return loading;
}

/** A map that keeps north up. */
export function openMap(container: HTMLElement, serverUrl: string, interactive: boolean): GlMap {
  setWorkerUrl(`${serverUrl}/map/worker.mjs?v=${getVersion()}`);
  // Keeps the worker between maps, so that one opened without a connection still draws.
  prewarm();
  for (const asset of Object.values(ICONS)) void loadIcon(asset);

  const map = new GlMap({
    container,
    interactive,
    ...ZOOMS,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    trackResize: false,
    // Fading labels in would repaint for a third of a second after every change.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(async (id) => {
    const asset = ICONS[id];
    const image = asset && (await loadIcon(asset).catch(() => null));
    if (image && !map.hasImage(id)) map.addImage(id, image);
  });
  return map;
}

/** Whom the style's sources credit, as plain text. */
export function creditOf(map: GlMap): string {
  const sourceIds = map.getLayersOrder().flatMap((id) => map.getLayer(id)?.source ?? []);
  const credits = new Set(sourceIds.flatMap((id) => map.getSource(id)?.attribution ?? []));
  return new DOMParser().parseFromString([...credits].join(' '), 'text/html').body.textContent;
}
