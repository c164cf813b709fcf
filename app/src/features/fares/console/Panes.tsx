import type { ReactNode } from 'react';
import { Inline, Stack, useIsWide } from '../../../ui';

/** Side by side on a laptop, and one below the other on a phone. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const Layout = isWide ? Inline : Stack;
  return (
    <Layout gap="xl" align={isWide ? 'flex-start' : undefined}>
      <Stack gap="xl" grow={isWide}>
        {first}
      </Stack>
      <Stack gap="xl" grow={isWide}>
        {second}
      </Stack>
    </Layout>
  );
}
