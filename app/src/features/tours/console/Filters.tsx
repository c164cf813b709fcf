import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, SearchInput, Stack } from '../../../ui';

interface Props {
  above: ReactNode;
  search?: ComponentProps<typeof SearchInput>;
  /** Beside the search where there is room, and else below it. */
  children: ReactNode;
}

export function Filters({ above, search, children }: Props): ReactNode {
  return (
    <Stack gap="md">
      {above}
      <Inline wrap gap="md" align="flex-end">
        {search && (
          <View style={{ flexGrow: 1, flexBasis: 260 }}>
            <SearchInput {...search} />
          </View>
        )}
        {children}
      </Inline>
    </Stack>
  );
}
