import {useCallback, useMemo, useState} from 'react';
import {containsPoint, expandBox, getBoxCenter} from '../../map/geometry';
import {
  applyTransform,
  centerPoint,
  fitPoints,
  zoomTransform,
  type Transform,
} from '../../map/transform';
import type {Box, Point} from '../../map/types';
import type {Camera} from './mapProps';

interface MapCamera {
  camera: Camera;
  reportTransform: (transform: Transform) => void;
  fitRoute: () => void;
  zoomBy: (factor: number) => void;
  zoomToPoints: (points: Point[]) => void;
  /** Centres `point` unless it is in view already. */
  revealPoint: (point: Point) => void;
}

/** Until the user moves the map, it keeps `routePoints` fitted to `fitBox`. */
export function useMapCamera(routePoints: Point[], fitBox: Box, maxScale: number): MapCamera {
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const fittedCamera = useMemo(
    () => ({transform: fitPoints(routePoints, fitBox), isReported: false}),
    [routePoints, fitBox],
  );
  const camera = useMemo(() => {
    const {transform, isReported} = movedCamera ?? fittedCamera;
    // The built-in map can take over from a tile map that was zoomed in further than it allows.
    return transform.scale > maxScale
      ? {transform: zoomTransform(transform, 1, getBoxCenter(fitBox), maxScale), isReported: false}
      : {transform, isReported};
  }, [movedCamera, fittedCamera, fitBox, maxScale]);
  const reportTransform = useCallback(
    (transform: Transform) => setMovedCamera({transform, isReported: true}),
    [],
  );

  function moveCamera(transform: Transform): void {
    setMovedCamera({transform, isReported: false});
  }

  return {
    camera,
    reportTransform,
    fitRoute: () => setMovedCamera(null),
    zoomBy: factor =>
      moveCamera(zoomTransform(camera.transform, factor, getBoxCenter(fitBox), maxScale)),
    zoomToPoints: points => moveCamera(fitPoints(points, fitBox, maxScale)),
    revealPoint(point) {
      // A fitted route touches the edges of `fitBox`, so rounding must not count as outside.
      if (!containsPoint(expandBox(fitBox, 1), applyTransform(camera.transform, point))) {
        moveCamera(centerPoint(point, camera.transform.scale, fitBox));
      }
    },
  };
}
