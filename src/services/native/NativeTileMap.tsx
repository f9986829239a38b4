import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Polyline} from 'react-native-maps';
import type {TileMapProps} from '../tileMap';

export function NativeTileMap({path}: TileMapProps): ReactElement {
  return (
    <MapView style={StyleSheet.absoluteFill}>
      <Polyline coordinates={path} strokeWidth={4} />
    </MapView>
  );
}
