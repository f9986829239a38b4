/**
 * The app icon: a steering wheel inside a tachograph chart's ring of activities. Coordinates are
 * those of an Android adaptive icon, 108 units wide, with the origin at the centre. The mark stays
 * inside the safe zone, a circle of radius 33.
 */
export type IconVariant = 'square' | 'rounded' | 'foreground' | 'monochrome';

const NAVY = '#152D5E';
const WHITE = '#FFFFFF';
const DRIVING = '#60A5FA';
const WORK = '#FBBF24';
const REST = '#34D399';

const CANVAS_SIZE = 108;
/** The part of the canvas that an icon without a launcher mask shows. */
const VISIBLE_SIZE = 76;
const RING_RADIUS = 26.5;

/** Degrees clockwise from the top. */
const ACTIVITY_ARCS = [
  {startAngle: -112, endAngle: -8, color: DRIVING},
  {startAngle: 8, endAngle: 26, color: WORK},
  {startAngle: 42, endAngle: 112, color: DRIVING},
  {startAngle: 128, endAngle: 232, color: REST},
];

/** Three spokes around a hub, with a hole for the horn. */
const WHEEL_SPOKES_PATH = [
  'M-17 -3.4 Q-9 -3.6 -5.5 -5.2 Q0 -7.4 5.5 -5.2 Q9 -3.6 17 -3.4 V1.8',
  'Q2.7 1.8 2.7 17 H-2.7 Q-2.7 1.8 -17 1.8 Z',
  'M-2.7 0.2 a2.7 2.7 0 1 0 5.4 0 a2.7 2.7 0 1 0 -5.4 0 Z',
].join(' ');

export function drawIcon(variant: IconVariant): string {
  const hasBackground = variant === 'square' || variant === 'rounded';
  const size = hasBackground ? VISIBLE_SIZE : CANVAS_SIZE;
  const origin = -size / 2;
  const cornerRadius = variant === 'rounded' ? size * 0.225 : 0;
  const background = `<rect x="${origin}" y="${origin}" width="${size}" height="${size}"
    rx="${cornerRadius}" fill="${NAVY}"/>`;
  const arcs = ACTIVITY_ARCS.map(({startAngle, endAngle, color}) =>
    drawArc(startAngle, endAngle, variant === 'monochrome' ? WHITE : color),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">
    ${hasBackground ? background : ''}
    ${arcs.join('')}
    <circle r="17.4" fill="none" stroke="${WHITE}" stroke-width="4.2"/>
    <path d="${WHEEL_SPOKES_PATH}" fill="${WHITE}" fill-rule="evenodd"/>
  </svg>`;
}

function drawArc(startAngle: number, endAngle: number, color: string): string {
  const path = `M${formatRingPoint(startAngle)}
    A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${formatRingPoint(endAngle)}`;
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="4.6"
    stroke-linecap="round"/>`;
}

function formatRingPoint(angle: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${RING_RADIUS * Math.sin(radians)} ${-RING_RADIUS * Math.cos(radians)}`;
}
