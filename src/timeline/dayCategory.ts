import type {ActivityCategory, PeriodSummary} from './totals';

export type DayCategory = Exclude<ActivityCategory, 'break'> | 'noData';

/** What characterises a day: any driving, else any duty, else the longer of rest and unknown time. */
export function getDayCategory({hasData, totals: {minutes}}: PeriodSummary): DayCategory {
  if (!hasData) {
    return 'noData';
  }
  if (minutes.driving > 0) {
    return 'driving';
  }
  if (minutes.work + minutes.availability > 0) {
    return minutes.work >= minutes.availability ? 'work' : 'availability';
  }
  return minutes.unknown > minutes.rest + minutes.break ? 'unknown' : 'rest';
}
