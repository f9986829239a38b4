import {MISSING_VALUE, type Formatter} from '../../i18n/formatter';
import type {Concern, RankedHolder} from '../../rules/holderUrgency';
import {getLocalDate} from '../../timeline/localDates';
import {convertSecondsToTime} from '../../timeline/time';
import type {CardHolder, EpochMinute} from '../../timeline/types';

/** In UTC: many cards expire at 23:59:59, where a local date would differ from the printed one. */
export function formatExpiryDate({formatDate}: Formatter, {expirySeconds}: CardHolder): string {
  return expirySeconds === null
    ? MISSING_VALUE
    : formatDate(getLocalDate(convertSecondsToTime(expirySeconds), 'UTC'));
}

export function formatConcern(
  formatter: Formatter,
  concern: Concern,
  {holder, warningCount}: RankedHolder,
): string {
  const {t} = formatter;
  switch (concern) {
    case 'cardExpiring':
      return t('holders.concerns.cardExpiring', {date: formatExpiryDate(formatter, holder)});
    case 'warnings':
      return t('holders.concerns.warnings', {count: warningCount ?? 0});
    default:
      return t(`holders.concerns.${concern}`);
  }
}

/** Up to when the holder's data runs, and when the next download is due. */
export function formatDataStatus(
  {t, formatRelativeDate}: Formatter,
  {holder, reminders}: RankedHolder,
  currentTime: EpochMinute,
): string {
  if (!holder.dataPeriod || !reminders.download) {
    return t('empty.noDays.title');
  }
  return [
    t('holders.dataUpTo', {date: formatRelativeDate(holder.dataPeriod.endTime, currentTime)}),
    t('holders.downloadBy', {date: formatRelativeDate(reminders.download.time, currentTime)}),
  ].join('\n');
}
