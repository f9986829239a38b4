import type {SqlDatabase} from '../../services/types';
import type {Timeline} from '../../timeline/types';
import {findCardHolder} from '../cardHolders';
import {loadHistory} from '../loadHistory';

/** What the planner needs up to the data end; null for a holder who has no days or was deleted. */
export async function loadLatestTimeline(
  database: SqlDatabase,
  {holderId}: {holderId: string},
): Promise<Timeline | null> {
  const holder = await findCardHolder(database, holderId);
  if (!holder?.dataPeriod) {
    return null;
  }
  const {endTime} = holder.dataPeriod;
  const period = {startTime: endTime - 1, endTime: endTime + 1};
  return (await loadHistory(database, holderId, period)).timeline;
}
