import accounts from './001-accounts';
import notifications from './002-notifications';
import office from './003-office';
import rides from './004-rides';
import closures from './005-closures';
import photos from './006-photos';
import tours from './007-tours';
import store from './008-store';
import operator from './009-operator';
import places from './010-places';
import tariff from './011-tariff';
import safety from './012-safety';
import journeys from './013-journeys';
import desk from './014-desk';
import duty from './015-duty';
import searchWords from './016-search-words';
import rideDays from './017-ride-days';
import ratings from './018-ratings';

/** Run in the order of their names. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-notifications': notifications,
  '003-office': office,
  '004-rides': rides,
  '005-closures': closures,
  '006-photos': photos,
  '007-tours': tours,
  '008-store': store,
  '009-operator': operator,
  '010-places': places,
  '011-tariff': tariff,
  '012-safety': safety,
  '013-journeys': journeys,
  '014-desk': desk,
  '015-duty': duty,
  '016-search-words': searchWords,
  '017-ride-days': rideDays,
  '018-ratings': ratings,
};
