import type { Ports } from '../../ports';
import { SetupError } from '../../settings';
import { straightLineRouter } from '../straightLineRouter';
import { namedPlaces } from './namedPlaces';
import { readOsmFile } from './osmFile';
import { createRoadRouter } from './roadRouter';
import { createTiles } from './tiles';

function whyUnread(error: unknown): string {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT') return 'does not exist';
  if (syscall) return `cannot be read (${message})`;
  return 'is not an OpenStreetMap .osm.pbf file, or is damaged or cut short';
}

/** The ports that `MAP_EXTRACT` decides. Without one, distances are estimated and no street is drawn. */
export async function loadExtract(path?: string): Promise<Pick<Ports, 'router' | 'streetMap'>> {
  if (!path) return { router: straightLineRouter };

  const data = await readOsmFile(path).catch((cause: unknown) => {
    throw new SetupError(`MAP_EXTRACT: ${path} ${whyUnread(cause)}`, { cause });
  });
  const router = createRoadRouter(data.ways);
  if (!router) {
    throw new SetupError(
      `MAP_EXTRACT: ${path} has no drivable road on St Kitts or Nevis. Is it of another country?`,
    );
  }
  return { router, streetMap: { ...createTiles(data), places: namedPlaces(data) } };
}
