import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '../layout/Screen';
import { Loaded } from '../states/Loaded';

interface Props<Answer> {
  read: UseQueryResult<Answer>;
  title: string;
  wide?: boolean;
  children: (answer: Answer) => ReactNode;
}

/** A form takes its values once, so it waits for the server's answer and not the cache's. */
export function OnceFresh<Answer>({ read, title, wide, children }: Props<Answer>): ReactNode {
  const { data, error, refetch, isFetchedAfterMount } = read;
  if (data !== undefined && isFetchedAfterMount) return children(data);
  return (
    <Screen title={title} wide={wide}>
      <Loaded read={{ data: undefined, error, refetch }} />
    </Screen>
  );
}
