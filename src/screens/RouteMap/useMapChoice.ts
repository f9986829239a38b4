import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';

export type MapKind = 'tileMap' | 'builtInMap';

/** The key of the sentence about network use that is true for what the screen shows. */
export type NetworkNoticeKind = MapKind | 'offline' | 'noMap';

export interface MapChoice {
  kind: MapKind;
  noticeKind: NetworkNoticeKind;
  /** False where only the built-in map can be shown. */
  canChoose: boolean;
  chooseKind: (kind: MapKind) => void;
}

/** The tile map is shown only where it can run, and once the device is known to be online. */
export function useMapChoice(): MapChoice {
  const {network, TileMap} = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  const [preferredKind, chooseKind] = useState<MapKind>('tileMap');
  useEffect(() => network.subscribe(setIsOnline), [network]);

  const canChoose = TileMap !== null && isOnline === true;
  const kind = canChoose ? preferredKind : 'builtInMap';
  return {kind, noticeKind: isOnline === false ? 'offline' : kind, canChoose, chooseKind};
}
