/** Deadlines that concern the card itself, not the driving. */
import {convertSecondsToTime, MINUTES_PER_DAY} from '../timeline/time';
import type {CardHolder, EpochMinute} from '../timeline/types';

/** Regulation 581/2010, Art. 1(3). Calendar days are never later than the days with activity. */
const DOWNLOAD_INTERVAL_MINUTES = 28 * MINUTES_PER_DAY;
const DOWNLOAD_NOTICE_MINUTES = 7 * MINUTES_PER_DAY;
const EXPIRY_NOTICE_MINUTES = 60 * MINUTES_PER_DAY;

export interface Deadline {
  time: EpochMinute;
  state: 'passed' | 'near' | 'distant';
}

export interface Reminders {
  /** Null if the holder has no days. */
  download: Deadline | null;
  /** Null if the card records no expiry. */
  expiry: Deadline | null;
}

function createDeadline(
  time: EpochMinute,
  currentTime: EpochMinute,
  noticeMinutes: number,
): Deadline {
  if (time < currentTime) {
    return {time, state: 'passed'};
  }
  return {time, state: time - currentTime <= noticeMinutes ? 'near' : 'distant'};
}

export function getReminders(
  {dataPeriod, expirySeconds}: Pick<CardHolder, 'dataPeriod' | 'expirySeconds'>,
  currentTime: EpochMinute,
): Reminders {
  return {
    download:
      dataPeriod &&
      createDeadline(
        dataPeriod.endTime + DOWNLOAD_INTERVAL_MINUTES,
        currentTime,
        DOWNLOAD_NOTICE_MINUTES,
      ),
    expiry:
      expirySeconds === null
        ? null
        : createDeadline(convertSecondsToTime(expirySeconds), currentTime, EXPIRY_NOTICE_MINUTES),
  };
}
