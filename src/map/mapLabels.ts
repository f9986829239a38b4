/** Chooses the country and town names that fit on the offline map without overlapping. */
import outlineData from '../assets/map/outlines.json';
import type {NationCode} from '../card/types';
import {containsPoint, createBox, expandBox, intersectsAnyBox} from './geometry';
import {projectCoordinate, unprojectPoint} from './projection';
import {TOWNS, type Town} from './towns';
import {applyTransform, getWorldBox, type Transform} from './transform';
import type {Box, Point} from './types';

/** All in dp. Text is not measured, so its width is estimated. */
const LINE_HEIGHT = 14;
const COUNTRY_CHARACTER_WIDTH = 9;
const COUNTRY_OFFSETS = [0, 22, -22];
const TOWN_CHARACTER_WIDTH = 6.3;
const TOWN_SPACING = 15;
const TOWN_DOT_GAP = 6;
/** A name beside a pin leaves out its dot, which the pin covers. */
const TOWN_PIN_GAP = 22;

const MAX_COUNTRY_LABEL_SCALE = 0.3;
/** Times the square of the scale, the number of largest towns that may be named. */
const TOWN_COUNT_FACTOR = 90_000;
/** The towns in this share of that number are emphasised. */
const MAJOR_TOWN_SHARE = 0.12;
const MAX_CANDIDATE_COUNT = 220;

/** `x` and `y` are screen coordinates. */
export interface MapLabel extends Point {
  text: string;
}

export interface TownLabel extends MapLabel {
  /** From the town to the near edge of its name; negative if the name is on the left. */
  textOffset: number;
  hasDot: boolean;
  isMajor: boolean;
}

interface LabelOptions {
  transform: Transform;
  canvasBox: Box;
  /** The pins and their labels. */
  occupiedBoxes: readonly Box[];
  getCountryName: (code: NationCode) => string;
}

function layOutCountries(options: LabelOptions, labelBoxes: Box[]): MapLabel[] {
  const {transform, canvasBox, occupiedBoxes, getCountryName} = options;
  return outlineData.countryAnchors.flatMap(anchor => {
    const {x, y} = applyTransform(transform, anchor);
    if (transform.scale > MAX_COUNTRY_LABEL_SCALE || !containsPoint(canvasBox, {x, y})) {
      return [];
    }
    const text = getCountryName(anchor.code).toUpperCase();
    const box = COUNTRY_OFFSETS.map(offset =>
      createBox({x, y: y + offset}, text.length * COUNTRY_CHARACTER_WIDTH, LINE_HEIGHT),
    ).find(candidate => !intersectsAnyBox(candidate, [...occupiedBoxes, ...labelBoxes]));
    if (!box) {
      return [];
    }
    labelBoxes.push(box);
    return [{text, x, y: box.top + LINE_HEIGHT / 2}];
  });
}

function listCandidateTowns({transform, canvasBox}: LabelOptions): (Town & {isMajor: boolean})[] {
  const worldBox = getWorldBox(transform, canvasBox);
  const northWest = unprojectPoint({x: worldBox.left, y: worldBox.top});
  const southEast = unprojectPoint({x: worldBox.right, y: worldBox.bottom});
  const townCount = TOWN_COUNT_FACTOR * transform.scale ** 2;
  const majorTownCount = Math.min(townCount, TOWNS.length) * MAJOR_TOWN_SHARE;
  return TOWNS.slice(0, townCount)
    .flatMap((town, rank) =>
      town.longitude > northWest.longitude &&
      town.longitude < southEast.longitude &&
      town.latitude > southEast.latitude &&
      town.latitude < northWest.latitude
        ? {...town, isMajor: rank < majorTownCount}
        : [],
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

function layOutTowns(options: LabelOptions, labelBoxes: Box[]): TownLabel[] {
  const {transform, occupiedBoxes} = options;
  return listCandidateTowns(options).flatMap(town => {
    const {x, y} = applyTransform(transform, projectCoordinate(town));
    const hasDot = !intersectsAnyBox(createBox({x, y}, 2, 2), occupiedBoxes);
    const gap = hasDot ? TOWN_DOT_GAP : TOWN_PIN_GAP;
    const width = town.name.length * TOWN_CHARACTER_WIDTH;
    for (const direction of [1, -1]) {
      const box = createBox({x: x + direction * (gap + width / 2), y}, width, LINE_HEIGHT);
      if (
        !intersectsAnyBox(expandBox(box, TOWN_SPACING), labelBoxes) &&
        !intersectsAnyBox(box, occupiedBoxes)
      ) {
        labelBoxes.push(box);
        return [
          {text: town.name, x, y, textOffset: direction * gap, hasDot, isMajor: town.isMajor},
        ];
      }
    }
    return [];
  });
}

export function layOutMapLabels(options: LabelOptions): {
  countries: MapLabel[];
  towns: TownLabel[];
} {
  const labelBoxes: Box[] = [];
  return {countries: layOutCountries(options, labelBoxes), towns: layOutTowns(options, labelBoxes)};
}
