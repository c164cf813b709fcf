import { islandTime, islandWallClock, islandWeekday, type Moment } from '../time';
import { type Language, translated } from './languages';

// Spelled out because `Intl` words dates differently on Hermes, in each browser and in Node, and a
// push must read the same as the screen that it opens.
export const CALENDAR = translated({
  en: {
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  },
  es: {
    weekdays: ['lun', 'mar', 'mié', 'jue', 'vie', 'sáb', 'dom'],
    months: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sep', 'oct', 'nov', 'dic'],
  },
});

/** "Fri 8 Jan", on the islands. */
export function formatDay(moment: Moment, language: Language): string {
  const { weekdays, months } = CALENDAR[language];
  const date = islandWallClock(moment);
  return [weekdays[islandWeekday(moment) - 1], date.getUTCDate(), months[date.getUTCMonth()]].join(
    ' ',
  );
}

/** "Fri 8 Jan 2027", on the islands. */
export function formatDate(moment: Moment, language: Language): string {
  return `${formatDay(moment, language)} ${islandWallClock(moment).getUTCFullYear()}`;
}

/** "Fri 8 Jan, 09:00", on the islands. */
export function formatDayAndTime(moment: Moment, language: Language): string {
  return `${formatDay(moment, language)}, ${islandTime(moment)}`;
}
