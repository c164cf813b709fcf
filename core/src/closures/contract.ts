import { pageOf, route } from '../protocol';
import { Closure } from './closures';

export const closuresContract = {
  list: route('anyone', 'GET /closures', {
    summary: 'When an island is closed, now or later, soonest first',
    output: pageOf(Closure),
  }),
};
