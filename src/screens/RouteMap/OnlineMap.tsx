import {Suspense, useMemo, useState, type ComponentType, type ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {expandBox} from '../../map/geometry';
import {getCrossingText} from '../../map/pinLabels';
import {groupPins, type Pin} from '../../map/pins';
import {projectCoordinate, unprojectPoint, WORLD_SIZE} from '../../map/projection';
import {centerPoint, getWorldBox, type Transform} from '../../map/transform';
import type {Box, Coordinate} from '../../map/types';
import type {TileMapMarker, TileMapProps, TileMapRegion} from '../../services/tileMap';
import {useTheme} from '../../theme/ThemeProvider';
import {TILE_MARKER_COLORS, useMapPalette} from './mapPalette';
import type {MapProps} from './mapProps';
import {usePinTitle} from './usePinTitle';

/** In dp: how far beyond each edge markers are mounted for a pan. */
const MARKER_OVERSCAN = 300;

function getBounds(transform: Transform, visibleBox: Box): Coordinate[] {
  const {left, top, right, bottom} = getWorldBox(transform, visibleBox);
  return [unprojectPoint({x: left, y: top}), unprojectPoint({x: right, y: bottom})];
}

/** Translates between the route model and the platform's tile map. */
export function OnlineMap(props: MapProps & {TileMap: ComponentType<TileMapProps>}): ReactElement {
  const {TileMap, route, size, visibleBox, camera, selectedPlaceIndex} = props;
  const {transform} = camera;
  const {isDark} = useTheme();
  const palette = useMapPalette();
  const isMotionReduced = useReducedMotion();
  const getPinTitle = usePinTitle(route.places);

  const [target, setTarget] = useState({camera, bounds: getBounds(transform, visibleBox)});
  if (!camera.isReported && camera !== target.camera) {
    setTarget({camera, bounds: getBounds(transform, visibleBox)});
  }

  const path = useMemo(
    () => route.points.map(({latitude, longitude}) => ({latitude, longitude})),
    [route],
  );
  const worldBox = getWorldBox(transform, expandBox(visibleBox, MARKER_OVERSCAN));
  // Stock pins are large, so a periodic position shows only as a corner of the line.
  const pins = groupPins(route.points, transform.scale, worldBox, selectedPlaceIndex).filter(
    ({anchor}) =>
      anchor.kind !== 'position' || anchor.placeIndex === selectedPlaceIndex || path.length === 1,
  );

  function createMarker(pin: Pin): TileMapMarker {
    const {placeIndex, latitude, longitude, kind} = pin.anchor;
    const isSelected = placeIndex === selectedPlaceIndex;
    const colorName = kind === 'origin' || kind === 'border' ? kind : 'other';
    return {
      id: placeIndex,
      coordinate: {latitude, longitude},
      color: TILE_MARKER_COLORS[isSelected ? 'selected' : colorName],
      title: getPinTitle(pin),
      label: getCrossingText(pin, route.places),
      isSelected,
    };
  }

  function handleMarkerPress(id: number): void {
    const pin = pins.find(({anchor}) => anchor.placeIndex === id);
    if (pin) {
      props.onPinPress(pin);
    }
  }

  function handleRegionChange(region: TileMapRegion): void {
    const scale = size.width / ((region.longitudeDelta / 360) * WORLD_SIZE);
    props.onTransformChange(centerPoint(projectCoordinate(region), scale, visibleBox));
  }

  return (
    <Suspense>
      <TileMap
        path={path}
        pathColor={palette.route}
        markers={pins.map(createMarker)}
        targetBounds={target.bounds}
        padding={{top: visibleBox.top, bottom: size.height - visibleBox.bottom}}
        isDark={isDark}
        isAnimated={!isMotionReduced}
        onMarkerPress={handleMarkerPress}
        onRegionChange={handleRegionChange}
      />
    </Suspense>
  );
}
