import {useMemo} from 'react';
import {matchesSearch} from '../i18n/search';
import {useGetCardHoldersQuery} from '../redux/api';
import {useGetRecentWarningCountsQuery} from '../redux/holdersApi';
import {rankHoldersByUrgency, type RankedHolder} from '../rules/holderUrgency';
import {getCardName} from '../timeline/cardHolder';
import {useCurrentTime} from './useCurrentTime';

interface RankedHolders {
  /** The holders that match the search, most urgent first. */
  matches: RankedHolder[];
  totalCount: number;
  attentionCount: number;
}

/** The list shows at once; the warning counts fill in when they have been computed. */
export function useRankedHolders(searchText: string): RankedHolders {
  const {data: holders} = useGetCardHoldersQuery();
  const {data: warningCounts} = useGetRecentWarningCountsQuery();
  const currentTime = useCurrentTime();
  const entries = useMemo(
    () => rankHoldersByUrgency(holders ?? [], warningCounts ?? {}, currentTime),
    [holders, warningCounts, currentTime],
  );
  return {
    matches: entries.filter(({holder}) =>
      matchesSearch(
        `${holder.label ?? ''} ${getCardName(holder)} ${holder.cardNumber}`,
        searchText,
      ),
    ),
    totalCount: entries.length,
    attentionCount: entries.filter(entry => entry.concerns.length > 0).length,
  };
}
