import type { TFunction } from 'i18next';

/** Every parameter is Unix time in milliseconds, shown in the phone's time zone. */
export interface DateFormatters {
  /** "11:31". */
  formatTime(dateMs: number): string;
  /** "7 July 2025". */
  formatDate(dateMs: number): string;
  /** "7 Jul". */
  formatShortDate(dateMs: number): string;
  /** "Today", "Yesterday" or "Sat 14 June", with the year when it is not the current one. */
  formatDay(dateMs: number): string;
  /** "Today 11:31" or "14 Jun 11:31", with the year when it is not the current one. */
  formatDateTime(dateMs: number): string;
  /** "just now", "5 min ago" or "3 days ago". */
  formatAge(dateMs: number): string;
}

export function createDateFormatters(locale: string, t: TFunction): DateFormatters {
  function createFormat(options: Intl.DateTimeFormatOptions): (dateMs: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (dateMs) => (format ??= new Intl.DateTimeFormat(locale, options)).format(dateMs);
  }

  function createDayFormat(options: Intl.DateTimeFormatOptions): (dateMs: number) => string {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (dateMs) => {
      const date = new Date(dateMs);
      const today = new Date();
      const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
      if (date.toDateString() === today.toDateString()) return t('common.time.today');
      if (date.toDateString() === yesterday.toDateString()) return t('common.time.yesterday');
      const isCurrentYear = date.getFullYear() === today.getFullYear();
      return isCurrentYear ? formatWithoutYear(dateMs) : formatWithYear(dateMs);
    };
  }

  function formatAge(dateMs: number): string {
    const minutes = Math.floor((Date.now() - dateMs) / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('common.time.justNow');
    if (hours < 1) return t('common.time.minutesAgo', { minutes });
    if (hours < 24) return t('common.time.hoursAgo', { hours });
    return t('common.time.daysAgo', { count: Math.floor(hours / 24) });
  }

  const formatTime = createFormat({ hour: 'numeric', minute: '2-digit' });
  const formatShortDay = createDayFormat({ day: 'numeric', month: 'short' });
  return {
    formatTime,
    formatAge,
    formatDate: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatShortDate: createFormat({ day: 'numeric', month: 'short' }),
    formatDay: createDayFormat({ weekday: 'short', day: 'numeric', month: 'long' }),
    formatDateTime: (dateMs) => `${formatShortDay(dateMs)} ${formatTime(dateMs)}`,
  };
}
