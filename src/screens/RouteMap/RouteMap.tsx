import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {RouteView} from '../../database/views/loadRoute';
import type {Pin} from '../../map/pins';
import {MAX_SCALE} from '../../map/transform';
import type {Size} from '../../map/types';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme/tokens';
import {MapControls} from './MapControls';
import {useMapPalette} from './mapPalette';
import {MapView} from './MapView';
import {PlaceList, type Selection} from './PlaceList';
import {RouteSheet, SNAP_INDEX} from './RouteSheet';
import {useMapCamera} from './useMapCamera';
import {useMapChoice} from './useMapChoice';
import {useMapLayout} from './useMapLayout';

/** In dp, until the sheet's header is measured. */
const ESTIMATED_HEADER_HEIGHT = 99;
/** About street level. */
const MAX_TILE_MAP_SCALE = 512;

/** The map, its buttons and the sheet of places. `route` must have at least one point. */
export function RouteMap({route}: {route: RouteView}): ReactElement {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const palette = useMapPalette();
  const choice = useMapChoice();
  const [size, setSize] = useState<Size>(windowSize);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEX.half);
  const [selection, setSelection] = useState<Selection | null>(null);
  const {snapPoints, visibleBox, fitBox} = useMapLayout(size, headerHeight, snapIndex);
  const maxScale = choice.kind === 'tileMap' ? MAX_TILE_MAP_SCALE : MAX_SCALE;
  const {camera, ...cameraActions} = useMapCamera(route.points, fitBox, maxScale);

  function selectRow(placeIndex: number): void {
    setSelection({placeIndex, source: 'list'});
    setSnapIndex(SNAP_INDEX.half);
    const point = route.points.find(candidate => candidate.placeIndex === placeIndex);
    if (point) {
      cameraActions.revealPoint(point);
    }
  }

  function selectPin(pin: Pin): void {
    setSelection({placeIndex: pin.anchor.placeIndex, source: 'map'});
    if (pin.locationCount > 1) {
      cameraActions.zoomToPoints(pin.points);
    }
  }

  // The list is as tall as the expanded sheet, so part of it can be below the screen.
  const hiddenListHeight = snapPoints[SNAP_INDEX.expanded] - snapPoints[snapIndex];
  return (
    <View
      style={[styles.screen, {backgroundColor: palette.water}]}
      // A screen that another one covers can be laid out with no size.
      onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setSize(layout)}>
      <MapView
        kind={choice.kind}
        route={route}
        size={size}
        visibleBox={visibleBox}
        camera={camera}
        selectedPlaceIndex={selection?.placeIndex ?? null}
        onTransformChange={cameraActions.reportTransform}
        onPinPress={selectPin}
      />
      <MapControls choice={choice} onZoom={cameraActions.zoomBy} onFit={cameraActions.fitRoute} />
      <RouteSheet
        route={route}
        noticeKind={choice.noticeKind}
        snapPoints={snapPoints}
        snapIndex={snapIndex}
        horizontalMargin={Math.max(insets.left, insets.right, (size.width - MAX_CONTENT_WIDTH) / 2)}
        onSnapIndexChange={setSnapIndex}
        onHeaderHeightChange={setHeaderHeight}>
        <PlaceList
          route={route}
          selection={selection}
          bottomPadding={hiddenListHeight + insets.bottom + SPACING.margin}
          onSelect={selectRow}
        />
      </RouteSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
