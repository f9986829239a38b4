import {lazy} from 'react';
import {Platform} from 'react-native';
import {Config} from 'react-native-config';
import type {AppServices} from '../types';

const LazyTileMap = lazy(async () => {
  const {NativeTileMap} = await import('./NativeTileMap');
  return {default: NativeTileMap};
});

/** Apple Maps needs no key. Google Maps crashes natively if it mounts without one. */
export function selectTileMap(): AppServices['TileMap'] {
  const lacksApiKey = Platform.OS === 'android' && !Config.GOOGLE_MAPS_API_KEY?.trim();
  return lacksApiKey ? null : LazyTileMap;
}
