import outlineData from '../assets/map/outlines.json';
import {expandBox, getBoundingBox, intersectsBox} from './geometry';
import type {Route} from './route';
import {buildSvgPath} from './svgPath';
import {getWorldBox, type Transform} from './transform';
import type {Box, Point} from './types';

/** In dp. Keeps the shortcuts that `buildSvgPath` takes outside the canvas a stroke width away. */
const CLIP_MARGIN = 12;
/** In dp. Smaller islands would only speckle the coast. */
const MIN_ISLAND_SIZE = 4;

interface Outline {
  points: Point[];
  box: Box;
}

/** SVG path data in screen coordinates. */
export interface MapPaths {
  land: string;
  borders: string;
  route: string;
}

/** `differences` alternates x and y in world units, each relative to the previous point. */
function decodeOutline(differences: number[]): Outline {
  const points: Point[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < differences.length; index += 2) {
    x += differences[index];
    y += differences[index + 1];
    points.push({x, y});
  }
  return {points, box: getBoundingBox(points)};
}

const LAND_RINGS = outlineData.land.map(decodeOutline);
const BORDER_LINES = outlineData.borders.map(decodeOutline);

export function buildMapPaths(route: Route, transform: Transform, canvasBox: Box): MapPaths {
  const screenBox = expandBox(canvasBox, CLIP_MARGIN);
  const worldBox = getWorldBox(transform, screenBox);

  function buildOutlinePaths(outlines: Outline[]): string[] {
    return outlines
      .filter(({box}) => intersectsBox(box, worldBox))
      .map(({points}) => buildSvgPath(points, transform, screenBox))
      .filter(path => path !== '');
  }

  const largeRings = LAND_RINGS.filter(
    ({box}) =>
      Math.max(box.right - box.left, box.bottom - box.top) * transform.scale > MIN_ISLAND_SIZE,
  );
  return {
    land: buildOutlinePaths(largeRings)
      .map(path => `${path}Z`)
      .join(''),
    borders: buildOutlinePaths(BORDER_LINES).join(''),
    route: buildSvgPath(route.points, transform, screenBox),
  };
}
