/** The mapping from world units to the screen, in dp. */
import {getBoundingBox, getBoxCenter} from './geometry';
import type {Box, Point} from './types';

/** screen = world × `scale` + (`x`, `y`). */
export interface Transform extends Point {
  scale: number;
}

export const MIN_SCALE = 0.012;
/** The bundled outlines have no detail beyond this scale. */
export const MAX_SCALE = 2;
/** A short route is shown with about 100 km of its surroundings. */
const MAX_FIT_SCALE = 0.7;

export function applyTransform({scale, x, y}: Transform, worldPoint: Point): Point {
  return {x: worldPoint.x * scale + x, y: worldPoint.y * scale + y};
}

export function invertTransform({scale, x, y}: Transform, screenPoint: Point): Point {
  return {x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale};
}

export function getWorldBox(transform: Transform, screenBox: Box): Box {
  return getBoundingBox([
    invertTransform(transform, {x: screenBox.left, y: screenBox.top}),
    invertTransform(transform, {x: screenBox.right, y: screenBox.bottom}),
  ]);
}

/** Shows `worldPoint` in the centre of `screenBox`. */
export function centerPoint(worldPoint: Point, scale: number, screenBox: Box): Transform {
  const center = getBoxCenter(screenBox);
  return {scale, x: center.x - worldPoint.x * scale, y: center.y - worldPoint.y * scale};
}

/** Shows all of `worldPoints`, which must not be empty, inside `screenBox`. */
export function fitPoints(
  worldPoints: readonly Point[],
  screenBox: Box,
  maxScale = MAX_FIT_SCALE,
): Transform {
  const worldBox = getBoundingBox(worldPoints);
  const scale = Math.min(
    (screenBox.right - screenBox.left) / Math.max(1, worldBox.right - worldBox.left),
    (screenBox.bottom - screenBox.top) / Math.max(1, worldBox.bottom - worldBox.top),
    maxScale,
  );
  return centerPoint(getBoxCenter(worldBox), Math.max(MIN_SCALE, scale), screenBox);
}

/** Multiplies the scale by `factor`, within the limits, and keeps `focalPoint` in place. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focalPoint: Point,
  maxScale: number,
): Transform {
  'worklet';
  const scale = Math.max(MIN_SCALE, Math.min(maxScale, transform.scale * factor));
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
  };
}
