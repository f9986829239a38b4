import {findWarnings} from '../../rules/findWarnings';
import type {SqlDatabase} from '../../services/types';
import {yieldToEventLoop} from '../../services/yieldToEventLoop';
import {MINUTES_PER_DAY} from '../../timeline/time';
import {listCardHolders} from '../cardHolders';
import {loadHistory} from '../loadHistory';

const RECENT_MINUTES = 28 * MINUTES_PER_DAY;

/** The number of warnings in each holder's last 28 days of data, by holder id. */
export async function countRecentWarnings(database: SqlDatabase): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const {id, dataPeriod} of await listCardHolders(database)) {
    if (dataPeriod) {
      await yieldToEventLoop();
      const period = {startTime: dataPeriod.endTime - RECENT_MINUTES, endTime: dataPeriod.endTime};
      const {timeline} = await loadHistory(database, id, period);
      counts[id] = findWarnings(timeline, period).length;
    }
  }
  return counts;
}
