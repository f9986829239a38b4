import {DARK_COLORS, LIGHT_COLORS, TONES, type ColorName} from '../../src/theme/tokens';
import {getContrastRatio} from '../support/contrast';

const SURFACES: ColorName[] = ['background', 'card'];
const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'accent', 'error', 'caution', 'success'];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...SURFACES.flatMap(surface =>
    TEXT_COLORS.map((text): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(TONES).flatMap(({foreground, background}): [ColorName, ColorName][] => [
    [foreground, background],
    ['textMuted', background],
  ]),
  ['text', 'checkedSegment'],
  ['onStrong', 'button'],
  ['onStrong', 'dangerButton'],
  ['onStrongMuted', 'overviewCard'],
  ['onStrongAccent', 'overviewCard'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['driving', 'work', 'availability', 'rest', 'unknown'] as const)(
    'gives the %s graphics a contrast of 3 on a card',
    activity => {
      expect(getContrastRatio(colors[activity], colors.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
