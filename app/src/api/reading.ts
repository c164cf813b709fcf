import type { ApiClient, Contract, Topic } from '@island-ride/core/api';
import type { Page, Route } from '@island-ride/core/protocol';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MAX_KEPT_PAGES, type ReadMeta } from './cache';
import type { Client } from './client';
import { useClient } from './context';

type Flattened<Group, Prefix extends string = ''> = {
  [Key in keyof Group & string]: Group[Key] extends Route<
    infer _Who,
    infer Sent,
    infer _Received,
    infer Answer
  >
    ? { name: `${Prefix}${Key}`; input: Sent; answer: Answer }
    : Flattened<Group[Key], `${Prefix}${Key}.`>;
}[keyof Group & string];

type Routes = { [Each in Flattened<Contract> as Each['name']]: Each };
type RouteName = keyof Routes;
type InputOf<Name extends RouteName> = Routes[Name]['input'];
type AnswerOf<Name extends RouteName> = Routes[Name]['answer'];
type ListName = Extract<Routes[RouteName], { answer: Page<unknown> }>['name'];
type ItemOf<Name extends ListName> = AnswerOf<Name>['items'][number];

interface ReadOptions<Answer> {
  enabled?: boolean;
  /** Saves the answer for offline use. Only for what is the account's own, or is public. */
  keep?: boolean | ((answer: Answer) => boolean);
  /** Topics besides the route's own whose changes make it stale. */
  alsoOn?: Topic[];
  /** Shows the last answer while the one for a new input loads, as a search should. */
  smooth?: boolean;
  /** For what many screens show: it is read again when its topic changes, not as each opens. */
  steady?: boolean;
  refetchInterval?: number;
}

function call(api: ApiClient, name: RouteName, input: unknown): Promise<never> {
  const route = name
    .split('.')
    .reduce<object>((group, key) => Reflect.get(group, key) as object, api);
  return (route as (input: unknown) => Promise<never>)(input);
}

interface QuerySettings {
  queryKey: QueryKey;
  meta: ReadMeta;
  enabled: boolean;
  refetchInterval?: number;
  staleTime: number;
  gcTime?: number;
}

/** The key starts with the route's topic, which is how a `changed` event finds it. */
function settingsFor(
  name: RouteName,
  input: unknown,
  { keep, alsoOn, steady, enabled = true, refetchInterval }: ReadOptions<never>,
): QuerySettings {
  const meta = {
    kept: Boolean(keep),
    keptIf: typeof keep === 'function' ? keep : undefined,
    alsoOn,
  };
  return {
    queryKey: [...name.split('.'), input ?? null],
    meta,
    enabled,
    refetchInterval,
    staleTime: steady ? Infinity : 0,
    ...(keep && { gcTime: Infinity }),
  };
}

/** Reads a route by its name in the contract, and keeps the answer fresh. */
export function useRead<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  options: ReadOptions<AnswerOf<Name>> = {},
): UseQueryResult<AnswerOf<Name>> {
  const { api } = useClient();
  return useQuery<unknown, Error, AnswerOf<Name>>({
    ...settingsFor(name, input, options),
    queryFn: () => call(api, name, input),
    placeholderData: options.smooth ? keepPreviousData : undefined,
  });
}

/** Hands the cache an answer that came some other way, so that its screen opens at once. */
export function putAnswer<Name extends RouteName>(
  { cache: { queries } }: Client,
  [name, input]: [Name, InputOf<Name>],
  answer: AnswerOf<Name>,
  options: Pick<ReadOptions<AnswerOf<Name>>, 'keep'> = {},
): void {
  const settings = settingsFor(name, input, options);
  const { queryKey, state } = queries.getQueryCache().build(queries, settings);
  queries.setQueryData(queryKey, answer);
  // A read under way may have been answered before this was, and would undo it. So it starts again.
  if (state.fetchStatus === 'fetching') void queries.refetchQueries({ queryKey, exact: true });
}

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

interface PagesOptions<Item> extends Omit<ReadOptions<never>, 'keep'> {
  keep?: boolean;
  /** Called for the items of the first pages, which are the ones kept offline. */
  onItem?: (item: Item) => void;
}

function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a list page by page. `data` holds the items of every page so far. */
export function usePages<Name extends ListName>(
  name: Name,
  input: InputOf<Name>,
  options: PagesOptions<ItemOf<Name>> = {},
): Pages<ItemOf<Name>> {
  const { api } = useClient();
  const { queryKey, ...settings } = settingsFor(name, input, options);
  return useInfiniteQuery({
    ...settings,
    queryKey: [...queryKey, 'pages'],
    initialPageParam: '',
    async queryFn({ pageParam: cursor, client, queryKey: key }): Promise<Page<ItemOf<Name>>> {
      const page: Page<ItemOf<Name>> = await call(api, name, {
        ...(input as object),
        cursor: cursor || undefined,
      });
      // Items from further down would crowd the newest out of what is kept.
      const before = client
        .getQueryData<InfiniteData<Page<unknown>>>(key)
        ?.pages.slice(0, MAX_KEPT_PAGES - 1);
      const isKeptPage = !cursor || before?.some(({ nextCursor }) => nextCursor === cursor);
      if (isKeptPage) for (const item of page.items) options.onItem?.(item);
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    placeholderData: options.smooth ? keepPreviousData : undefined,
  });
}
