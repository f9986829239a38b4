import type {Place} from '../card/types';

/** Decimal degrees. */
export interface Coordinate {
  latitude: number;
  longitude: number;
}

export type OptionalCoordinate = Pick<Place, 'latitude' | 'longitude'>;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Edge coordinates; y increases downwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
