/** Turns figures into text for screens and reports alike. */
import type {TFunction} from 'i18next';
import moment from 'moment';
import {getEventCodeKey} from '../card/eventCodes';
import type {DriverCard, NationCode} from '../card/types';
import {
  countDaysBetween,
  getLocalDate,
  getLocalMinuteOfDay,
  getPeriodRange,
} from '../timeline/localDates';
import {MINUTES_PER_HOUR} from '../timeline/time';
import type {DateRange, EpochMinute, LocalDate, Period} from '../timeline/types';
import type english from './languages/en.json';

/** Shown for a value that the card does not record. */
export const MISSING_VALUE = '—';

/** Beyond this many days from today, a weekday alone would be ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

export type DateStyle = keyof typeof english.formats.date;

export interface FormatterOptions {
  t: TFunction;
  /** BCP 47 tag of the language of `t`. */
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
}

export interface Formatter extends FormatterOptions {
  /** `11,406`, or `7.50` with two `fractionDigitCount`. */
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** `742 km`. */
  formatDistance(distanceKm: number | null): string;
  /** `4 h 30 min`, `4 h` or `45 min`. */
  formatDuration(minutes: number): string;
  /** `4h30`, for a cell. */
  formatCompactDuration(minutes: number): string;
  /** `13:30` or `1:30 pm`. */
  formatTime(time: EpochMinute): string;
  /** `06:00 – 13:30`. On the 24-hour clock, an end at midnight is `24:00`. */
  formatTimeRange(period: Period): string;
  /** The patterns are under `formats.date` in the language files. */
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** `15 Jun – 21 Jun 2026`. */
  formatDateRange(range: DateRange): string;
  /** `23 Jun 2026, 13:30`. */
  formatDateTime(time: EpochMinute, style?: DateStyle): string;
  /** `today`, `tomorrow`, `yesterday`, `Sun` for the coming days, `Sun 24 May` or `24 May 2025`. */
  formatRelativeDate(time: EpochMinute, currentTime: EpochMinute): string;
  /** `today, 19:00` and so on. Pass it to `capitalizeText` where it stands alone. */
  formatRelativeTime(time: EpochMinute, currentTime: EpochMinute): string;
  /** A sentence that names the dates from the first to the last of the UTC days `lostPeriods`. */
  formatLostDays(lostPeriods: Period[]): string;
  formatCountry(code: NationCode | null): string;
  formatEventCode(code: number): string;
  formatGeneration(card: Pick<DriverCard, 'generation' | 'version'>): string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `Europe/Isle_of_Man` gives `Isle of Man`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function createFormatter(options: FormatterOptions): Formatter {
  const {t, languageTag, timeZone, uses24HourClock} = options;
  // A report formats thousands of values, so the texts are read once and not through `t` each time.
  const formats = t('formats', {returnObjects: true});
  const countryNames: Partial<Record<NationCode, string>> = t('countries', {returnObjects: true});
  const dateTexts = new Map<string, string>();

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const [integerDigits, fractionDigits] = value.toFixed(fractionDigitCount).split('.');
    const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, formats.groupSeparator);
    return fractionDigits
      ? groupedDigits + formats.decimalSeparator + fractionDigits
      : groupedDigits;
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const minuteText = `${minutes}\u00a0${formats.minuteUnit}`;
    if (hours === 0) {
      return minuteText;
    }
    const hourText = `${hours}\u00a0${formats.hourUnit}`;
    return minutes === 0 ? hourText : `${hourText}\u00a0${minuteText}`;
  }

  function formatTime(time: EpochMinute): string {
    const minuteOfDay = getLocalMinuteOfDay(time, timeZone);
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minuteText = padTwoDigits(minuteOfDay % MINUTES_PER_HOUR);
    if (uses24HourClock) {
      return `${padTwoDigits(hour)}:${minuteText}`;
    }
    return `${hour % 12 || 12}:${minuteText}\u00a0${hour < 12 ? formats.beforeNoon : formats.afterNoon}`;
  }

  function formatTimeRange({startTime, endTime}: Period): string {
    const endsAtMidnight = endTime > startTime && getLocalMinuteOfDay(endTime, timeZone) === 0;
    const endText = endsAtMidnight && uses24HourClock ? '24:00' : formatTime(endTime);
    return `${formatTime(startTime)} – ${endText}`;
  }

  function formatDate(date: LocalDate, style: DateStyle = 'medium'): string {
    const key = date + style;
    const text =
      dateTexts.get(key) ??
      moment.utc(Date.parse(date)).locale(languageTag.split('-')[0]).format(formats.date[style]);
    dateTexts.set(key, text);
    return text;
  }

  function formatDateRange({firstDate, lastDate}: DateRange): string {
    if (firstDate === lastDate) {
      return formatDate(firstDate);
    }
    const firstStyle = hasSameYear(firstDate, lastDate) ? 'dayMonth' : 'medium';
    return `${formatDate(firstDate, firstStyle)} – ${formatDate(lastDate)}`;
  }

  function formatRelativeDate(time: EpochMinute, currentTime: EpochMinute): string {
    const date = getLocalDate(time, timeZone);
    const today = getLocalDate(currentTime, timeZone);
    const dayOffset = countDaysBetween(today, date);
    if (Math.abs(dayOffset) <= 1) {
      return [formats.yesterday, formats.today, formats.tomorrow][dayOffset + 1];
    }
    if (dayOffset > 0 && dayOffset <= MAX_WEEKDAY_DISTANCE_DAYS) {
      return formatDate(date, 'weekday');
    }
    return formatDate(date, hasSameYear(date, today) ? 'weekdayDayMonth' : 'medium');
  }

  function formatLostDays(lostPeriods: Period[]): string {
    const span = {
      startTime: lostPeriods[0].startTime,
      endTime: lostPeriods[lostPeriods.length - 1].endTime,
    };
    return t('common.lostDays', {dates: formatDateRange(getPeriodRange(span, 'UTC'))});
  }

  function formatEventCode(code: number): string {
    const key = getEventCodeKey(code);
    return key === 'reserved' || key === 'manufacturer'
      ? t(`eventCodes.${key}`, {code: code.toString(16).toUpperCase()})
      : t(`eventCodes.x${key}`);
  }

  return {
    ...options,
    formatNumber,
    formatDuration,
    formatTime,
    formatTimeRange,
    formatDate,
    formatDateRange,
    formatRelativeDate,
    formatLostDays,
    formatEventCode,
    formatDistance: distanceKm =>
      distanceKm === null
        ? MISSING_VALUE
        : `${formatNumber(distanceKm)}\u00a0${formats.kilometreUnit}`,
    formatCompactDuration: minutes =>
      Math.floor(minutes / MINUTES_PER_HOUR) +
      formats.compactHourUnit +
      padTwoDigits(minutes % MINUTES_PER_HOUR),
    formatDateTime: (time, style) =>
      `${formatDate(getLocalDate(time, timeZone), style)}, ${formatTime(time)}`,
    formatRelativeTime: (time, currentTime) =>
      `${formatRelativeDate(time, currentTime)}, ${formatTime(time)}`,
    formatCountry: code => (code && countryNames[code]) ?? t('common.unknownCountry'),
    formatGeneration: ({generation, version}) =>
      generation === 1 ? t('card.generation1') : t(`card.generation2Version${version}`),
  };
}

function hasSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
