import slugify from 'slugify';

const MAX_PART_LENGTH = 60;
const MAX_EXTENSION_LENGTH = 8;
const DEFAULT_NAME = 'Tacholine';

function convertToAscii(text: string, maxLength: number): string {
  return slugify(text, {remove: /[^\w\s]/g})
    .slice(0, maxLength)
    .replace(/^-+|-+$/g, '');
}

/**
 * Joins `parts` into a name of ASCII letters, digits, `-` and `_`. Card text and labels can hold
 * path separators, and Android reads `#`, `?` and `%` in a path as URI syntax.
 */
export function createSafeFileName(parts: string[], extension: string): string {
  const name = parts
    .map(part => convertToAscii(part, MAX_PART_LENGTH))
    .filter(Boolean)
    .join('_');
  return `${name || DEFAULT_NAME}.${convertToAscii(extension, MAX_EXTENSION_LENGTH)}`;
}
