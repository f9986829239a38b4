import type {DayEntry, DayView} from '../../database/views/loadDay';
import {getTimeZoneCity, type Formatter} from '../../i18n/formatter';
import type {ClassifiedRest} from '../../rules/restTypes';

/** The activity, or the classification of the rest that a recorded break belongs to. */
export function getEntryTitle({t}: Formatter, {activity, category, rest}: DayEntry): string {
  if (activity !== 'break' || !rest) {
    return t(`activities.${category}`);
  }
  return rest.weeklyKind
    ? t(`restKinds.weekly.${rest.weeklyKind}`)
    : t(`restKinds.daily.${rest.dailyKind}`);
}

/** A rest that extends beyond the data has only a lower bound. */
export function formatRestDuration({t, formatDuration}: Formatter, rest: ClassifiedRest): string {
  const duration = formatDuration(rest.durationMinutes);
  return rest.isStartCut || rest.isEndCut ? t('day.atLeast', {duration}) : duration;
}

/** The display time zone and the day's vehicles. */
export function getDaySubtitle({t, timeZone}: Formatter, day: DayView | undefined): string {
  const registrations = new Set(day?.vehicleUses.map(use => use.registration));
  return joinDetails([t('day.timeZone', {city: getTimeZoneCity(timeZone)}), ...registrations]);
}

/** Joins the details that are present into one line. */
export function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
