import type { ReactNode } from 'react';
import { Stack, Text } from '../../../ui';

/** The cell that names a record in a table. */
export function TwoLines({ first, second }: { first: string; second: string | null }): ReactNode {
  return (
    <Stack gap="none">
      <Text bold>{first}</Text>
      {Boolean(second) && (
        <Text size="small" tone="muted">
          {second}
        </Text>
      )}
    </Stack>
  );
}
