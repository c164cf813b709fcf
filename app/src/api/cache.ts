import type { Topic } from '@island-ride/core/api';
import { coalesce } from '@island-ride/core/tasks';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import {
  type InfiniteData,
  type Query,
  QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { Stop, Storage } from '../ports';
import { rereadAll } from './rereading';

/** Nothing expires, but Android reads no stored value over 2 MB, and a ride is about 1.3 KB. */
const MAX_KEPT_FOR_A_ROUTE = 200;
/** Every page that a list holds is read again, in turn, whenever its topic changes. */
export const MAX_KEPT_PAGES = 2;

export interface ReadMeta extends Record<string, unknown> {
  /** Saved on the phone, to be shown offline. */
  kept?: boolean;
  keptIf?: (answer: never) => boolean;
  alsoOn?: Topic[];
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ReadMeta;
  }
}

/** Answers can overtake each other, so one with a version never replaces a newer one. */
function keepNewest(held: unknown, arrived: unknown): unknown {
  const [had = 0, got = 0] = [held, arrived].map(
    (answer) => (answer as { version?: number } | undefined)?.version,
  );
  return got < had ? held : replaceEqualDeep(held, arrived);
}

function isKept({ meta, state }: Query): boolean {
  return (
    meta?.kept === true && state.data !== undefined && (meta.keptIf?.(state.data as never) ?? true)
  );
}

type KeptQuery = PersistedClient['clientState']['queries'][number];

function newestOfEachRoute(queries: KeptQuery[]): KeptQuery[] {
  const counts = new Map<string, number>();
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey }) => {
      const route = queryKey.filter((part) => typeof part === 'string').join();
      const count = (counts.get(route) ?? 0) + 1;
      counts.set(route, count);
      return count <= MAX_KEPT_FOR_A_ROUTE;
    });
}

function firstPagesOf(query: KeptQuery): KeptQuery {
  if (query.queryKey.at(-1) !== 'pages') return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = {
    pages: pages.slice(0, MAX_KEPT_PAGES),
    pageParams: pageParams.slice(0, MAX_KEPT_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
}

function serialize({ clientState, ...kept }: PersistedClient): string {
  const queries = newestOfEachRoute(clientState.queries).map(firstPagesOf);
  return JSON.stringify({ ...kept, clientState: { ...clientState, queries } });
}

/** The server's answers, for one account. */
export class Cache {
  readonly queries = new QueryClient({
    // `Connectivity` knows when the server is back, and reads everything again then.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: keepNewest,
      },
    },
  });

  private readonly refreshers = new Map<Topic | undefined, () => Promise<void>>();

  /** Reads a topic again, or with none, everything. A burst of calls costs two reads at most. */
  refresh(topic?: Topic): Promise<void> {
    const predicate = ({ queryKey, meta }: Query): boolean =>
      !topic || queryKey[0] === topic || meta?.alsoOn?.includes(topic) === true;
    const refresher =
      this.refreshers.get(topic) ??
      coalesce(async () => {
        // A read that is already under way may have been answered before the change.
        await this.queries.cancelQueries({ predicate, type: 'active' });
        await (topic ? this.queries.invalidateQueries({ predicate }) : rereadAll(this.queries));
      });
    this.refreshers.set(topic, refresher);
    return refresher();
  }

  /** Loads what was kept, and keeps it up to date until stopped. */
  async keepIn(storage: Storage): Promise<Stop> {
    const options = {
      queryClient: this.queries,
      persister: createAsyncStoragePersister({
        storage,
        key: 'cache',
        throttleTime: 250,
        serialize,
      }),
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: { shouldDehydrateQuery: isKept },
    };
    // A cache that cannot be read is dropped by the persister, and the server fills a new one.
    await persistQueryClientRestore(options).catch(() => undefined);
    // A page of a list changes twenty answers at once, and they share one save.
    const save = coalesce(() => persistQueryClientSave(options));
    return this.queries.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') void save();
    });
  }
}
