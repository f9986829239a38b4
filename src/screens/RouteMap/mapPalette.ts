import type {PointKind} from '../../map/route';
import {useTheme} from '../../theme/ThemeProvider';

const LIGHT_PALETTE = {
  water: '#CFE1F6',
  land: '#FBFCFD',
  coast: '#B4C9E3',
  border: '#A9B5C8',
  countryLabel: '#66748A',
  townLabel: '#5B6779',
  majorTownLabel: '#273449',
  route: '#2563EB',
  /** The outline of the route and of each pin. */
  casing: '#FFFFFF',
  /** Text and icons on a pin. */
  onPin: '#FFFFFF',
  originPin: '#047857',
  destinationPin: '#0F172A',
  borderPin: '#152D5E',
  cargoPin: '#B45309',
  stopPin: '#2563EB',
};

export type MapPalette = Record<keyof typeof LIGHT_PALETTE, string>;

const DARK_PALETTE: MapPalette = {
  water: '#08111F',
  land: '#162134',
  coast: '#2C3E5C',
  border: '#475876',
  countryLabel: '#8494AD',
  townLabel: '#9CAABE',
  majorTownLabel: '#D9E1EE',
  route: '#60A5FA',
  casing: '#0B1320',
  onPin: '#0B1320',
  originPin: '#34D399',
  destinationPin: '#F8FAFC',
  borderPin: '#C7DBFF',
  cargoPin: '#FBBF24',
  stopPin: '#60A5FA',
};

/** Google Maps uses only the hue of a stock pin's colour, and makes black red. */
export const TILE_MARKER_COLORS = {
  origin: '#047857',
  border: '#152D5E',
  selected: '#7C3AED',
  other: '#2563EB',
};

export const PIN_COLORS: Record<PointKind, keyof MapPalette> = {
  origin: 'originPin',
  destination: 'destinationPin',
  border: 'borderPin',
  load: 'cargoPin',
  unload: 'cargoPin',
  loadUnload: 'cargoPin',
  begin: 'stopPin',
  end: 'stopPin',
  position: 'stopPin',
};

export function useMapPalette(): MapPalette {
  return useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
