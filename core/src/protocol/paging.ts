import { type Type, type } from 'arktype';
import { text } from './fields';

export const PAGE_SIZE = 20;

export const PageRequest = type({ 'cursor?': text(200), 'limit?': '1 <= number.integer <= 100' });
export type PageRequest = typeof PageRequest.infer;

export const SearchRequest = PageRequest.merge({ 'search?': text(100) });
export type SearchRequest = typeof SearchRequest.infer;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends Type<object>>(item: Item): Type<Page<Item['infer']>> {
  const items: Type<object[]> = (item as Type<object>).array();
  return type({ items, nextCursor: 'string | null' });
}
