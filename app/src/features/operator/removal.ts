import { Refusal } from '@island-ride/core/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '../../api';
import { useNavigator } from '../../navigation';
import type { Read } from './attention';

export type Remove = (write: () => Promise<void>) => Promise<void>;

/** For a screen that removes the person whom it shows, and must stop reading them as it does. */
export function useRemoval(): { isRemoving: boolean; remove: Remove } {
  const { cache } = useClient();
  const navigator = useNavigator();
  const [isRemoving, setRemoving] = useState(false);
  return {
    isRemoving,
    remove: async (write) => {
      setRemoving(true);
      try {
        await write();
      } catch (error) {
        setRemoving(false);
        throw error;
      }
      navigator.goBack();
      void cache.refresh('accounts');
    },
  };
}

/** A read keeps its last answer through an error, but a deleted person must leave the screen. */
export function unlessGone<Answer>({ data, error, refetch }: UseQueryResult<Answer>): Read<Answer> {
  return {
    data: error instanceof Refusal && error.status < 500 ? undefined : data,
    error,
    refetch,
  };
}
