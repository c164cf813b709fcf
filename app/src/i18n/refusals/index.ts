import type { RefusalCode } from '@island-ride/core/api';
import type { Language } from '@island-ride/core/language';
import { fillIn, type Refusal } from '@island-ride/core/protocol';
import { accounts } from './accounts';
import { closures } from './closures';
import { drivers } from './drivers';
import { fares } from './fares';
import { journeys } from './journeys';
import { operator } from './operator';
import { photos } from './photos';
import { places } from './places';
import { privacy } from './privacy';
import { protocol } from './protocol';
import { rides } from './rides';
import { safety } from './safety';
import { store } from './store';
import { tours } from './tours';

function sentences(language: Language): Record<RefusalCode, string> {
  return {
    ...accounts[language],
    ...closures[language],
    ...drivers[language],
    ...fares[language],
    ...journeys[language],
    ...operator[language],
    ...photos[language],
    ...places[language],
    ...privacy[language],
    ...protocol[language],
    ...rides[language],
    ...safety[language],
    ...store[language],
    ...tours[language],
  };
}

/** A code from a server that is newer than this app is shown in the server's own words. */
export function wordRefusal({ code, data, message }: Refusal, language: Language): string {
  const known: Partial<Record<string, string>> = sentences(language);
  return fillIn(known[code] ?? message, data);
}
