import type { ReactNode } from 'react';
import { Stack, useIsWide } from '../../../ui';

/** Side by side on a laptop, and one below the other on a phone. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWide();
  // Only the style changes with the width, so that an open dialog keeps what was typed in it.
  return (
    <Stack gap="xl" style={isWide && { flexDirection: 'row', alignItems: 'flex-start' }}>
      <Stack gap="xl" grow={isWide}>
        {first}
      </Stack>
      <Stack gap="xl" grow={isWide}>
        {second}
      </Stack>
    </Stack>
  );
}
