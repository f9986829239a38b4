/**
 * Upper bounds for the size of text. The phone's font is not known, so the widths are those of
 * DejaVu Sans, which is about 15 % wider than Roboto and San Francisco.
 */
import {escapeHtml, type Block} from './html';
import {TEXT_STYLES, type TextStyleName} from './styles';

const NARROW_CHARACTERS = " \u00a0ijlłI.,:;'’/·";
const MEDIUM_CHARACTERS = 'frtțJ-()!';
const WIDE_CHARACTERS = 'mwæœMWÆŒ@%&#+=<>~^';
const NARROW_PUNCTUATION = '–•';
/** From here on (Greek, Cyrillic, symbols) every character counts as wide. */
const FIRST_NON_LATIN_CHARACTER = '\u0370';
const MAX_CHARACTER_WIDTH_EM = 1.05;
const BOLD_FACTOR = 1.15;

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.34;
  }
  if (MEDIUM_CHARACTERS.includes(character)) {
    return 0.42;
  }
  const isNonLatin =
    character >= FIRST_NON_LATIN_CHARACTER && !NARROW_PUNCTUATION.includes(character);
  if (isNonLatin || WIDE_CHARACTERS.includes(character)) {
    return MAX_CHARACTER_WIDTH_EM;
  }
  return character === character.toLowerCase() ? 0.64 : 0.79;
}

const characterWidthsEm = new Map<string, number>();

export function measureWidth(text: string, styleName: TextStyleName): number {
  let widthEm = 0;
  for (const character of text) {
    let characterWidthEm = characterWidthsEm.get(character);
    if (characterWidthEm === undefined) {
      characterWidthEm = getCharacterWidthEm(character);
      characterWidthsEm.set(character, characterWidthEm);
    }
    widthEm += characterWidthEm;
  }
  const {fontSize, isBold} = TEXT_STYLES[styleName];
  return widthEm * fontSize * (isBold ? BOLD_FACTOR : 1);
}

export function measureLongestWord(text: string, styleName: TextStyleName): number {
  return Math.max(...text.split(' ').map(word => measureWidth(word, styleName)));
}

/** The height of `text` wrapped at spaces. A word that is wider than `width` is broken. */
export function measureHeight(text: string, styleName: TextStyleName, width: number): number {
  const {fontSize, lineHeight} = TEXT_STYLES[styleName];
  if (text.length * MAX_CHARACTER_WIDTH_EM * BOLD_FACTOR * fontSize <= width) {
    return lineHeight;
  }
  const spaceWidth = measureWidth(' ', styleName);
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = measureWidth(word, styleName);
    if (spaceWidth + wordWidth <= remainingWidth) {
      remainingWidth -= spaceWidth + wordWidth;
    } else {
      // Each line of a broken word can end up to one character short.
      lineCount +=
        wordWidth <= width ? 1 : Math.ceil(wordWidth / Math.max(fontSize, width - fontSize));
      remainingWidth = width - wordWidth;
    }
  }
  return lineCount * lineHeight;
}

/** A paragraph that is at most `width` wide. */
export function createTextBlock(
  text: string,
  styleName: TextStyleName,
  width: number,
  className = '',
): Block {
  return {
    html: `<p class="${styleName} ${className}">${escapeHtml(text)}</p>`,
    height: measureHeight(text, styleName, width),
  };
}
