import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { Fact } from '../content/Fact';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsLargeText } from '../content/useIsLargeText';
import { Card } from '../layout/Card';
import { Inline, Stack } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { height, makeStyles, radius, space } from '../theme';
import { PagedList, type PagedListProps } from './PagedList';

const CHEVRON_SIZE = 20;

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width, 1 by default. */
  share?: number;
}

interface Props<Item> extends Pick<PagedListProps<Item>, 'pages' | 'keyOf' | 'empty' | 'header'> {
  /** The first names the record. */
  columns: Column<Item>[];
  /** Makes each record a button, so its cells must hold no controls of their own. */
  open?: { label: (item: Item) => string; onPress: (item: Item) => void };
}

type RecordProps<Item> = Pick<Props<Item>, 'columns' | 'open'> & { item: Item };

function Cell({ value, isName }: { value: ReactNode; isName?: boolean }): ReactNode {
  if (typeof value === 'object') return value;
  return (
    <Text size={isName ? 'body' : 'small'} bold={isName}>
      {value}
    </Text>
  );
}

/** Lies over a record and not around it, so that screen readers still read each of its cells. */
function Opener<Item>({ item, open }: Omit<RecordProps<Item>, 'columns'>): ReactNode {
  const styles = useStyles();
  return (
    open && (
      <Touchable
        label={open.label(item)}
        onPress={() => open.onPress(item)}
        style={[StyleSheet.absoluteFill, { outlineOffset: -2 }]}
        pressedStyle={styles.pressed}
      />
    )
  );
}

function RecordRow<Item>({ item, columns, open }: RecordProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {columns.map(({ title, cell, share = 1 }, index) => (
        <View key={title} style={{ flex: share }}>
          <Cell value={cell(item)} isName={index === 0} />
        </View>
      ))}
      {open && <Icon glyph={ChevronRight} tone="muted" size={CHEVRON_SIZE} />}
      <Opener item={item} open={open} />
    </View>
  );
}

function RecordCard<Item>({ item, columns: [name, ...facts], open }: RecordProps<Item>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Inline>
        <Stack grow>
          <Cell value={name?.cell(item)} isName />
        </Stack>
        {open && !isLargeText && <Icon glyph={ChevronRight} tone="muted" size={CHEVRON_SIZE} />}
      </Inline>
      <View style={{ gap: space.xs }}>
        {facts.map(({ title, cell }) => (
          <Fact key={title} label={title}>
            {cell(item)}
          </Fact>
        ))}
      </View>
      <Opener item={item} open={open} />
    </Card>
  );
}

/** An operator's list: a table on a laptop, and cards on a phone. */
export function Table<Item>({ columns, open, header, ...list }: Props<Item>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const Record = isWide ? RecordRow : RecordCard;
  const titles = isWide && Boolean(list.pages.data?.length) && (
    <View style={[styles.row, styles.titles]}>
      {columns.map(({ title, share = 1 }) => (
        <Text key={title} size="caption" tone="muted" bold style={{ flex: share }}>
          {title}
        </Text>
      ))}
      {open && <View style={{ width: CHEVRON_SIZE }} />}
    </View>
  );
  return (
    <PagedList
      {...list}
      gap={isWide ? 0 : undefined}
      header={
        Boolean(header ?? titles) && (
          <>
            {header}
            {titles}
          </>
        )
      }
    >
      {(item) => <Record item={item} columns={columns} open={open} />}
    </PagedList>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: height.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  pressed: { borderRadius: radius.md, backgroundColor: colors.shadow },
  titles: {
    minHeight: 40,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    backgroundColor: colors.mutedSoft,
  },
}));
