import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { IsPartContext } from '../states/IsPartContext';
import { Inline, Stack } from './Stack';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="sm">
      <Inline spread wrap>
        <Text heading={2} bold>
          {title}
        </Text>
        {action}
      </Inline>
      <IsPartContext value>{children}</IsPartContext>
    </Stack>
  );
}
