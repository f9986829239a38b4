import {View} from 'react-native';
import type {TileMapProps} from '../../src/services/tileMap';

export function FakeTileMap(_props: TileMapProps) {
  return <View testID="tile-map" />;
}
