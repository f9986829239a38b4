import {intersectPeriods} from '../../rules/periods';
import type {SqlDatabase} from '../../services/types';
import {convertSecondsToTime, MINUTES_PER_WEEK} from '../../timeline/time';
import {summarizePeriod, type PeriodSummary} from '../../timeline/totals';
import type {EpochMinute, Period} from '../../timeline/types';
import {loadHistory} from '../loadHistory';

const UNCLOSED_SESSION_EVENT_CODE = 0x06;
/** The event begins with the card's insertion, which can precede the period that it affects. */
const EVENT_LOOKBACK_MINUTES = MINUTES_PER_WEEK;

export interface WarningContextArguments {
  holderId: string;
  period: Period;
}

export interface WarningContext {
  /** The part of the warning's period that lies inside the data. */
  summary: PeriodSummary;
  /** The begin of the first "card session not closed" event that overlaps the period. */
  unclosedSessionTime: EpochMinute | null;
}

export async function loadWarningContext(
  database: SqlDatabase,
  {holderId, period}: WarningContextArguments,
): Promise<WarningContext> {
  const history = await loadHistory(database, holderId, {
    startTime: period.startTime - EVENT_LOOKBACK_MINUTES,
    endTime: period.endTime,
  });
  const {dataStartTime, dataEndTime} = history.timeline;
  const event = history.events.find(
    ({code, beginSeconds, endSeconds}) =>
      code === UNCLOSED_SESSION_EVENT_CODE &&
      convertSecondsToTime(Math.max(beginSeconds, endSeconds ?? 0)) >= period.startTime,
  );
  return {
    summary: summarizePeriod(
      history,
      intersectPeriods(period, {startTime: dataStartTime, endTime: dataEndTime}),
    ),
    unclosedSessionTime: event ? convertSecondsToTime(event.beginSeconds) : null,
  };
}
