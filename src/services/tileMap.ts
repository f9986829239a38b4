import type {Coordinate} from '../map/types';

export interface TileMapMarker {
  id: number;
  coordinate: Coordinate;
  color: string;
  /** The callout text and the accessible name. */
  title: string;
  /** Text that the marker carries in place of a stock pin, such as `PT › ES`. */
  label: string | null;
  isSelected: boolean;
}

/** The area that `padding` leaves free. */
export interface TileMapRegion extends Coordinate {
  longitudeDelta: number;
}

export interface TileMapProps {
  path: Coordinate[];
  pathColor: string;
  markers: TileMapMarker[];
  /** Two opposite corners. The map moves there when it is ready and on each new array. */
  targetBounds: Coordinate[];
  /** In dp: the parts of the map that other views cover. */
  padding: {top: number; bottom: number};
  isDark: boolean;
  isAnimated: boolean;
  onMarkerPress: (id: number) => void;
  onRegionChange: (region: TileMapRegion) => void;
}
