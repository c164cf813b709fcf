import { Children, type ReactNode } from 'react';
import { Inline, Stack } from '../../../ui';

/** Equal columns where each has room for `width`, and otherwise one below another. */
export function Columns({
  width = 260,
  children,
}: {
  width?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Inline wrap gap="lg" align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: width }}>{child}</Stack>,
      )}
    </Inline>
  );
}
