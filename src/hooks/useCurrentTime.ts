import {useAppSelector} from '../redux/hooks';
import type {EpochMinute} from '../timeline/types';

/** The phone's clock. The component renders again each minute. */
export function useCurrentTime(): EpochMinute {
  return useAppSelector(state => state.device.currentTime);
}
