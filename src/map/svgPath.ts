import type {Transform} from './transform';
import type {Box, Point} from './types';

/** In dp. A point nearer than this to the previous one adds nothing visible. */
const MIN_SEGMENT_LENGTH = 1.5;

/** The Cohen-Sutherland outcode: one bit for each edge of `box` that the point lies beyond. */
function getOutcode(x: number, y: number, box: Box): number {
  return (
    (x < box.left ? 1 : 0) |
    (x > box.right ? 2 : 0) |
    (y < box.top ? 4 : 0) |
    (y > box.bottom ? 8 : 0)
  );
}

/**
 * SVG path data for a line of `worldPoints`, without the points that change nothing inside
 * `screenBox`. A ring stays valid for filling. The result is empty if less than two points remain.
 */
export function buildSvgPath(
  worldPoints: readonly Point[],
  {scale, x: offsetX, y: offsetY}: Transform,
  screenBox: Box,
): string {
  const vertices: string[] = [];
  let previousX = Infinity;
  let previousY = Infinity;
  let previousOutcode = 0;
  for (let index = 0; index < worldPoints.length; index++) {
    const x = worldPoints[index].x * scale + offsetX;
    const y = worldPoints[index].y * scale + offsetY;
    const next = worldPoints[index + 1];
    if (next && Math.abs(x - previousX) + Math.abs(y - previousY) < MIN_SEGMENT_LENGTH) {
      continue;
    }
    const outcode = getOutcode(x, y, screenBox);
    const sharedOutcode = previousOutcode & outcode;
    const isHidden =
      next &&
      sharedOutcode !== 0 &&
      (sharedOutcode &
        getOutcode(next.x * scale + offsetX, next.y * scale + offsetY, screenBox)) !==
        0;
    if (!isHidden) {
      vertices.push(`${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
      previousX = x;
      previousY = y;
      previousOutcode = outcode;
    }
  }
  return vertices.length < 2 ? '' : `M${vertices.join('L')}`;
}
