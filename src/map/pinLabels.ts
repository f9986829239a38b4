import type {Place} from '../card/types';
import {createBox, intersectsAnyBox} from './geometry';
import type {Pin} from './pins';
import {formatCrossingCodes} from './route';
import {applyTransform, type Transform} from './transform';
import type {Box, Point} from './types';

/** All in dp. Text is not measured, so its width is estimated. */
const PIN_SIZE = 22;
const CHARACTER_WIDTH = 6.4;
const LABEL_PADDING = 18;
export const PIN_LABEL_HEIGHT = 24;
/** From the centre of the pin to the centre of its label. */
export const PIN_LABEL_OFFSET = 29;

const LABEL_SIDES = ['above', 'below'] as const;

export interface PinLabel {
  text: string;
  side: (typeof LABEL_SIDES)[number];
}

/** `x` and `y` are screen coordinates. */
export interface PositionedPin extends Pin, Point {
  label: PinLabel | null;
}

/** The codes of the pin's first crossing, such as `PT › ES`, and `+2` if it holds two more. */
export function getCrossingText(pin: Pin, places: readonly Place[]): string | null {
  const crossings = pin.points.filter(point => point.kind === 'border');
  if (crossings.length === 0) {
    return null;
  }
  const codes = formatCrossingCodes(places[crossings[0].placeIndex]);
  return crossings.length === 1 ? codes : `${codes} +${crossings.length - 1}`;
}

function getLabelBox({x, y}: Point, {text, side}: PinLabel): Box {
  const center = {x, y: side === 'above' ? y - PIN_LABEL_OFFSET : y + PIN_LABEL_OFFSET};
  return createBox(center, text.length * CHARACTER_WIDTH + LABEL_PADDING, PIN_LABEL_HEIGHT);
}

/**
 * Puts each label above or below its pin. It may cover a pin if both sides would, but never another
 * label: the label of the less important pin is then left out.
 */
export function layOutPins(
  pins: readonly Pin[],
  transform: Transform,
  getLabelText: (pin: Pin) => string | null,
): {pins: PositionedPin[]; occupiedBoxes: Box[]} {
  const centers = pins.map(pin => applyTransform(transform, pin.anchor));
  const pinBoxes = centers.map(center => createBox(center, PIN_SIZE, PIN_SIZE));
  const majorPinBoxes = pinBoxes.filter((_, index) => pins[index].anchor.kind !== 'position');
  const labelBoxes: Box[] = [];

  function reserveLabel(center: Point, text: string): PinLabel | null {
    const candidates = LABEL_SIDES.map(side => ({text, side})).filter(
      candidate => !intersectsAnyBox(getLabelBox(center, candidate), labelBoxes),
    );
    const label =
      candidates.find(
        candidate => !intersectsAnyBox(getLabelBox(center, candidate), majorPinBoxes),
      ) ?? candidates.at(0);
    if (label) {
      labelBoxes.push(getLabelBox(center, label));
    }
    return label ?? null;
  }

  const positionedPins = pins.map((pin, index) => {
    const text = getLabelText(pin);
    return {...pin, ...centers[index], label: text ? reserveLabel(centers[index], text) : null};
  });
  return {pins: positionedPins, occupiedBoxes: [...pinBoxes, ...labelBoxes]};
}
