/** Chooses the country and town names that fit on the offline map without overlapping. */
import outlineData from '../assets/map/outlines.json';
import type {NationCode} from '../card/types';
import {containsPoint, createBox, expandBox, intersectsAnyBox, isWithinDistance} from './geometry';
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
const SUBURB_DISTANCE = 26;
const TEXT_OFFSETS_FROM_DOT = [6, -6];
/** A name beside a pin leaves out its dot, which the pin covers. */
const TEXT_OFFSETS_FROM_PIN = [10, -10, 17, -17, 23, -23];

const MAX_COUNTRY_LABEL_SCALE = 0.3;
/** How many times wider than its country a name may be. */
const MAX_COUNTRY_OVERHANG = 1.4;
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
    const width = text.length * COUNTRY_CHARACTER_WIDTH;
    const box = COUNTRY_OFFSETS.map(offset =>
      createBox({x, y: y + offset}, width, LINE_HEIGHT),
    ).find(candidate => !intersectsAnyBox(candidate, [...occupiedBoxes, ...labelBoxes]));
    if (!box || width > anchor.width * transform.scale * MAX_COUNTRY_OVERHANG) {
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
  const townCount = Math.min(TOWN_COUNT_FACTOR * transform.scale ** 2, TOWNS.length);
  const candidates = [];
  for (let rank = 0; rank < townCount && candidates.length < MAX_CANDIDATE_COUNT; rank++) {
    const {name, latitude, longitude} = TOWNS[rank];
    if (
      longitude > northWest.longitude &&
      longitude < southEast.longitude &&
      latitude > southEast.latitude &&
      latitude < northWest.latitude
    ) {
      candidates.push({name, latitude, longitude, isMajor: rank < townCount * MAJOR_TOWN_SHARE});
    }
  }
  return candidates;
}

function layOutTowns(options: LabelOptions, labelBoxes: Box[]): TownLabel[] {
  const {transform, occupiedBoxes} = options;
  const largerTownPoints: Point[] = [];
  return listCandidateTowns(options).flatMap(({name, isMajor, ...coordinate}) => {
    const {x, y} = applyTransform(transform, projectCoordinate(coordinate));
    // A suburb must not be named in place of a city whose own name did not fit.
    if (largerTownPoints.some(point => isWithinDistance(point, {x, y}, SUBURB_DISTANCE))) {
      return [];
    }
    largerTownPoints.push({x, y});
    const hasDot = !intersectsAnyBox(createBox({x, y}, 8, 8), occupiedBoxes);
    const width = name.length * TOWN_CHARACTER_WIDTH;
    for (const textOffset of hasDot ? TEXT_OFFSETS_FROM_DOT : TEXT_OFFSETS_FROM_PIN) {
      const centerX = x + textOffset + (Math.sign(textOffset) * width) / 2;
      const box = createBox({x: centerX, y}, width, LINE_HEIGHT);
      if (
        !intersectsAnyBox(expandBox(box, TOWN_SPACING), labelBoxes) &&
        !intersectsAnyBox(box, occupiedBoxes)
      ) {
        labelBoxes.push(box);
        return [{text: name, x, y, textOffset, hasDot, isMajor}];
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
