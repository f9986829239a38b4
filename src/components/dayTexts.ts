import type {Formatter} from '../i18n/formatter';
import {getDayCategory} from '../timeline/dayCategory';
import type {PeriodSummary} from '../timeline/totals';

/** The day's driving time, or that it is a day of rest, of unknown time or without data. */
export function describeDay({t, formatDuration}: Formatter, day: PeriodSummary): string {
  const category = getDayCategory(day);
  return category === 'noData' || category === 'rest' || category === 'unknown'
    ? t(`calendar.dayCategories.${category}`)
    : t('calendar.drivingTime', {duration: formatDuration(day.totals.minutes.driving)});
}

/** An axis label for `hour` from 0 to 24: `06` or `6 am`. */
export function formatAxisHour({t, uses24HourClock}: Formatter, hour: number): string {
  if (uses24HourClock) {
    return String(hour).padStart(2, '0');
  }
  const suffix = hour % 24 < 12 ? t('formats.beforeNoon') : t('formats.afterNoon');
  return `${hour % 12 || 12}\u00a0${suffix}`;
}
