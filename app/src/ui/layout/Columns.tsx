import { Children, type ReactNode } from 'react';
import { useFontScale } from '../display';
import { Inline, Stack } from './Stack';

/** Equal columns where each has room for `width` at the usual text size, and otherwise one below another. */
export function Columns({
  width = 260,
  children,
}: {
  width?: number;
  children: ReactNode;
}): ReactNode {
  const flexBasis = width * useFontScale();
  return (
    <Inline wrap gap="lg" align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</Stack>,
      )}
    </Inline>
  );
}
