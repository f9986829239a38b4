import type {ReactElement} from 'react';
import {useServices} from '../../hooks/useServices';
import type {MapProps} from './mapProps';
import {OfflineMap} from './OfflineMap';
import {OnlineMap} from './OnlineMap';
import type {MapKind} from './useMapChoice';

/** Draws the route on the map that `useMapChoice` selected. */
export function MapView({kind, ...mapProps}: MapProps & {kind: MapKind}): ReactElement {
  const {TileMap} = useServices();
  return kind === 'tileMap' && TileMap ? (
    <OnlineMap {...mapProps} TileMap={TileMap} />
  ) : (
    <OfflineMap {...mapProps} />
  );
}
