import { memo, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Pages } from '../../api';
import { commonText, useText } from '../../i18n';
import { Button } from '../actions/Button';
import { space } from '../theme';
import { Loaded } from './Loaded';

export interface PagedListProps<Item> {
  pages: Pages<Item>;
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  gap?: number;
}

type CellProps<Item> = Required<Pick<PagedListProps<Item>, 'children' | 'columns' | 'gap'>> & {
  item: Item;
};

function Cell<Item>({ item, children, columns, gap }: CellProps<Item>): ReactNode {
  return <View style={{ padding: gap / 2, width: `${100 / columns}%` }}>{children(item)}</View>;
}

/** Scrolling draws the rows that come into view, and leaves the others as they are. */
const KeptCell = memo(Cell) as typeof Cell;

/** A list that loads more as it is scrolled. Its `Screen` takes `scroll={false}`. */
export function PagedList<Item>({
  pages,
  keyOf,
  children,
  empty,
  header,
  skeleton,
  columns = 1,
  gap = space.md,
}: PagedListProps<Item>): ReactNode {
  const text = useText(commonText);
  const cell = { padding: gap / 2 };

  // A list tells of its end only once, which may be while a refresh is under way or about to begin.
  const [reached, setReached] = useState<number>();
  const { hasNextPage, isFetching, isError, fetchNextPage } = pages;
  const isOwedPage = hasNextPage && !isFetching && !isError && reached === pages.data?.length;
  useEffect(() => {
    if (isOwedPage) void fetchNextPage();
  }, [isOwedPage, reached, fetchNextPage]);

  function loadMore(): void {
    if (!isFetching) void fetchNextPage();
  }

  return (
    <FlatList
      key={columns}
      tabIndex={0}
      data={pages.data}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <KeptCell item={item} columns={columns} gap={gap}>
          {children}
        </KeptCell>
      )}
      onEndReached={() => setReached(pages.data?.length)}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gap / 2 }}
      contentContainerStyle={{ paddingBottom: space.xl }}
      ListHeaderComponent={
        header ? (
          <View style={[cell, { gap: space.md, paddingTop: space.xs }]}>{header}</View>
        ) : undefined
      }
      ListEmptyComponent={
        <View style={[cell, gap === 0 && { paddingTop: space.md }]}>
          <Loaded read={pages} skeleton={skeleton}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        pages.hasNextPage ? (
          <Button
            kind="plain"
            label={text.showMore}
            busy={pages.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : undefined
      }
    />
  );
}
