import type { Page } from '@island-ride/core/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '../../../../i18n';
import { Loaded, Text } from '../../../../ui';

export const MAX_MATCHES = 20;

interface Props<Item> {
  read: UseQueryResult<Page<Item>>;
  children: (item: Item) => ReactNode;
}

/** The results of a search inside a dialog. */
export function Matches<Item>({ read, children }: Props<Item>): ReactNode {
  const text = useText(commonText);
  return (
    <Loaded read={read}>
      {({ items }) =>
        items.length > 0 ? (
          <View>{items.map(children)}</View>
        ) : (
          <Text tone="muted" center>
            {text.nothingFound}
          </Text>
        )
      }
    </Loaded>
  );
}
