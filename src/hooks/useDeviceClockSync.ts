import {useEffect} from 'react';
import {AppState} from 'react-native';
import {readDeviceClock, updateDevice} from '../redux/deviceSlice';
import {useAppDispatch} from '../redux/hooks';
import {useServices} from './useServices';

const POLL_INTERVAL_MILLISECONDS = 5000;

/** Keeps the store's current time and device zone up to date. Neither has a change event. */
export function useDeviceClockSync(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  useEffect(() => {
    function syncClock(): void {
      dispatch(updateDevice(readDeviceClock(services)));
    }
    const interval = setInterval(syncClock, POLL_INTERVAL_MILLISECONDS);
    const subscription = AppState.addEventListener('change', syncClock);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [dispatch, services]);
}
