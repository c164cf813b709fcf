import {
  formatDate,
  formatDay,
  formatDayAndTime,
  type Language,
  type Translated,
} from '@island-ride/core/language';
import { islandTime, type Moment } from '@island-ride/core/time';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** Each feature keeps its catalogue beside its screens, so it loads when they do. */
export function useText<Text>(catalogue: Translated<Text>): Text {
  return catalogue[useLanguage()];
}

/** Island time in the reader's language, whatever the phone's zone. */
export function useDates(): Record<
  'time' | 'day' | 'date' | 'dayAndTime',
  (moment: Moment) => string
> {
  const language = useLanguage();
  return {
    time: islandTime,
    day: (moment) => formatDay(moment, language),
    date: (moment) => formatDate(moment, language),
    dayAndTime: (moment) => formatDayAndTime(moment, language),
  };
}
