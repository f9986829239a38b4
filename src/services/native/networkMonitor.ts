import {addEventListener, configure} from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../types';

/** Reports the operating system's connection state and sends no request. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google host to test reachability.
  configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener => addEventListener(state => listener(state.isConnected === true)),
  };
}
