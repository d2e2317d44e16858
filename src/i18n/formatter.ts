import type { Weekday } from '../schemas/studyGoal';
import type { LocalDate } from '../utils/localDate';
import { toWholePercentage } from '../utils/percentage';

/** A null ratio or score is shown as a dash. */
export interface Formatter {
  /** Rounds down to a whole percent, so that a ratio below a goal or grade never displays as it. */
  formatPercent(ratio: number | null): string;
  /** Rounds half up to one decimal. */
  formatScore(score: number | null): string;
  formatDay(date: LocalDate): string;
  formatShortDay(date: LocalDate): string;
  formatFullDate(date: LocalDate): string;
  formatWeekday(weekday: Weekday, width: 'short' | 'long'): string;
  formatTime(date: Date): string;
}

const NO_VALUE = '–';

// `Intl` gets rounded values only, because its rounding mode differs between platforms on Hermes.
function roundRatio(ratio: number): number {
  return toWholePercentage(ratio) / 100;
}

function roundScore(score: number): number {
  return Math.round(score * 10) / 10;
}

function createFormatter(locale: string): Formatter {
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const score = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 });
  // A `LocalDate` parses as midnight UTC, so formatting in UTC gives the same day in any time zone.
  const dayOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const day = new Intl.DateTimeFormat(locale, dayOptions);
  const shortDay = new Intl.DateTimeFormat(locale, { ...dayOptions, month: 'numeric' });
  const fullDate = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const weekdays = {
    short: new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' }),
    long: new Intl.DateTimeFormat(locale, { weekday: 'long', timeZone: 'UTC' }),
  };
  return {
    formatPercent: (value) => (value === null ? NO_VALUE : percent.format(roundRatio(value))),
    formatScore: (value) => (value === null ? NO_VALUE : score.format(roundScore(value))),
    formatDay: (date) => day.format(new Date(date)),
    formatShortDay: (date) => shortDay.format(new Date(date)),
    formatFullDate: (date) => fullDate.format(new Date(date)),
    // 4 January 1970 was a Sunday.
    formatWeekday: (weekday, width) => weekdays[width].format(Date.UTC(1970, 0, 4 + weekday)),
    formatTime: (date) => date.toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' }),
  };
}

const GERMAN_FORMATTER = createFormatter('de-DE');
const ENGLISH_FORMATTER = createFormatter('en-GB');

export function getFormatter(language: string): Formatter {
  return language === 'de' ? GERMAN_FORMATTER : ENGLISH_FORMATTER;
}
