import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../../ui';

interface Props<Answer> {
  read: UseQueryResult<Answer>;
  title: string;
  children: (answer: Answer) => ReactNode;
}

/** A form takes its values once, so it waits for the server's answer and not the cache's. */
export function OnceFresh<Answer>({ read, title, children }: Props<Answer>): ReactNode {
  const { data, error, refetch, isFetchedAfterMount } = read;
  if (data !== undefined && isFetchedAfterMount) return children(data);
  return (
    <Screen title={title}>
      <Loaded read={{ data: undefined, error, refetch }} />
    </Screen>
  );
}
