import type { Topic } from '@island-ride/core/api';
import { useState } from 'react';
import { useClient } from '../api';
import { useNavigator } from './useNavigator';

export type Remove = (write: () => Promise<void>) => Promise<void>;

/** Deletes the record that a screen shows, and leaves. The screen must stop reading it meanwhile. */
export function useRemoval(topic: Topic): { isRemoving: boolean; remove: Remove } {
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
      void cache.refresh(topic);
    },
  };
}
