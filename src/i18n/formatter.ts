import type { LocalDate } from '../utils/localDate';

/** A null ratio or score is shown as a dash. */
export interface Formatter {
  formatPercent(ratio: number | null): string;
  formatScore(score: number | null): string;
  formatDay(date: LocalDate): string;
  formatFullDate(date: LocalDate): string;
  formatTime(date: Date): string;
}

const NO_VALUE = '–';

function createFormatter(locale: string): Formatter {
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const score = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 });
  // A `LocalDate` parses as midnight UTC, so formatting in UTC gives the same day in any time zone.
  const dayOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const day = new Intl.DateTimeFormat(locale, dayOptions);
  const fullDate = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  return {
    formatPercent: (value) => (value === null ? NO_VALUE : percent.format(value)),
    formatScore: (value) => (value === null ? NO_VALUE : score.format(value)),
    formatDay: (date) => day.format(new Date(date)),
    formatFullDate: (date) => fullDate.format(new Date(date)),
    formatTime: (date) => date.toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' }),
  };
}

const GERMAN_FORMATTER = createFormatter('de-DE');
const ENGLISH_FORMATTER = createFormatter('en-GB');

export function getFormatter(language: string): Formatter {
  return language === 'de' ? GERMAN_FORMATTER : ENGLISH_FORMATTER;
}
