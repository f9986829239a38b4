import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Box, Size} from '../../map/types';
import {SPACING} from '../../theme/tokens';
import {CONTROLS_HEIGHT} from './MapControls';
import {SNAP_INDEX} from './RouteSheet';

const HALF_SHEET_SHARE = 0.44;
/** In dp: room for the pins at the edges of a fitted route, and for their labels. */
const FIT_MARGIN = {top: 46, side: 44, bottom: 30};

interface MapLayout {
  /** The sheet's heights, in the order of `SNAP_INDEX`. */
  snapPoints: number[];
  /** The part of the map between the status bar and the sheet. */
  visibleBox: Box;
  /** The part of `visibleBox` to which the route is fitted. */
  fitBox: Box;
}

/** An expanded sheet hides the map, which then keeps the layout that it has at half height. */
export function useMapLayout(
  {width, height}: Size,
  headerHeight: number,
  snapIndex: number,
): MapLayout {
  const {top, left, right, bottom} = useSafeAreaInsets();
  const mapSnapIndex = Math.min(snapIndex, SNAP_INDEX.half);
  return useMemo(() => {
    const collapsedHeight = Math.round(headerHeight + bottom);
    // The sheet needs ascending snap points, even in a window that is barely taller than its header.
    const halfHeight = Math.max(collapsedHeight + 1, Math.round(height * HALF_SHEET_SHARE));
    const expandedHeight = Math.max(halfHeight + 1, height - top - CONTROLS_HEIGHT - SPACING.small);
    const snapPoints = [collapsedHeight, halfHeight, expandedHeight];
    const sheetTop = height - snapPoints[mapSnapIndex];
    return {
      snapPoints,
      visibleBox: {left: 0, top, right: width, bottom: sheetTop},
      fitBox: {
        left: left + FIT_MARGIN.side,
        top: top + CONTROLS_HEIGHT + FIT_MARGIN.top,
        right: width - right - FIT_MARGIN.side,
        bottom: sheetTop - FIT_MARGIN.bottom,
      },
    };
  }, [width, height, top, left, right, bottom, headerHeight, mapSnapIndex]);
}
