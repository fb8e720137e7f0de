import type { CalendarDay } from './calendarDay';
import { localizeDigits } from './numberFormat';

const STYLE_OPTIONS = {
  day: { day: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  monthNarrow: { month: 'narrow' },
  monthShort: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = Exclude<keyof typeof STYLE_OPTIONS, 'time'>;

/** Constructing a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Days and times are formatted as UTC instants, so the device's time zone cannot move them. */
function getFormatter(style: keyof typeof STYLE_OPTIONS, locale: string): Intl.DateTimeFormat {
  const cacheKey = `${locale}/${style}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      ...STYLE_OPTIONS[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  formatters.set(cacheKey, formatter);
  return formatter;
}

/** These styles serve as headings, and many languages write months and weekdays in lower case. */
const CAPITALIZED_STYLES: DateStyle[] = ['monthYear', 'weekdayDayMonth', 'weekdayDayMonthYear'];

export function formatDay(day: CalendarDay, style: DateStyle, locale: string): string {
  const text = getFormatter(style, locale).format(new Date(`${day}T12:00:00Z`));
  return CAPITALIZED_STYLES.includes(style) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** `time` is `HH:mm`. */
export function formatTime(time: string, locale: string): string {
  return getFormatter('time', locale).format(new Date(`2000-01-01T${time}:00Z`));
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(totalSeconds: number, locale: string): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  const parts = hours > 0 ? [hours, minutes.padStart(2, '0'), seconds] : [minutes, seconds];
  return localizeDigits(parts.join(':'), locale);
}
