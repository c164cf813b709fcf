import { Refusal } from '@island-ride/core/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Read } from './attention';

/** A read keeps its last answer through an error, but a deleted person must leave the screen. */
export function unlessGone<Answer>({ data, error, refetch }: UseQueryResult<Answer>): Read<Answer> {
  return {
    data: error instanceof Refusal && error.status < 500 ? undefined : data,
    error,
    refetch,
  };
}
