import {useGetCardHoldersQuery} from '../redux/api';
import {useAppSelector} from '../redux/hooks';
import type {CardHolder} from '../timeline/types';

/** The chosen card holder; the first one if the chosen one was deleted; null if there is none. */
export function useActiveHolder(): CardHolder | null {
  const activeId = useAppSelector(state => state.settings.activeCardHolderId);
  const {data: holders = []} = useGetCardHoldersQuery();
  return holders.find(holder => holder.id === activeId) ?? holders.at(0) ?? null;
}
