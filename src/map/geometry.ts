import type {Box, Point} from './types';

/** `points` must not be empty. */
export function getBoundingBox(points: readonly Point[]): Box {
  const box = {left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity};
  for (const {x, y} of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function createBox({x, y}: Point, width: number, height: number): Box {
  return {left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2};
}

/** A negative `margin` shrinks the box. */
export function expandBox({left, top, right, bottom}: Box, margin: number): Box {
  return {left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin};
}

export function getBoxCenter({left, top, right, bottom}: Box): Point {
  return {x: (left + right) / 2, y: (top + bottom) / 2};
}

export function containsPoint({left, top, right, bottom}: Box, {x, y}: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function intersectsAnyBox(box: Box, otherBoxes: readonly Box[]): boolean {
  return otherBoxes.some(otherBox => intersectsBox(box, otherBox));
}

export function isWithinDistance(first: Point, second: Point, distance: number): boolean {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < distance ** 2;
}
