import {Pressable, Text, View} from 'react-native';
import type {TileMapProps} from '../../src/services/tileMap';

/** Tests read its props from `screen.getByTestId('tile-map')`. Each marker is a button. */
export function FakeTileMap(props: TileMapProps) {
  return (
    <View testID="tile-map" {...props}>
      {props.markers.map(({id, title, label, isSelected}) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          aria-selected={isSelected}
          onPress={() => props.onMarkerPress(id)}>
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
