import {useGetCardHoldersQuery} from '../../redux/api';
import {getCardName, getDisplayName} from '../../timeline/cardHolder';
import {getResultHolderId} from '../../transfer/results';
import type {FileResult} from '../../transfer/types';

/** The holder list is reloaded only after a batch, so until then the file supplies the name. */
export function useHolderName(result: FileResult): string {
  const {currentData: holders} = useGetCardHoldersQuery();
  const holderId = getResultHolderId(result);
  const holder = holders?.find(({id}) => id === holderId);
  if (holder) {
    return getDisplayName(holder);
  }
  return 'summary' in result ? getCardName(result.summary.identification) : '';
}
