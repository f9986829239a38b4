export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface TileMapProps {
  path: Coordinate[];
}
