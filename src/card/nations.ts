/** NationNumeric (Annex IC, Appendix 1, 2.101) and RegionNumeric (2.122), from the JRC lists. */
import type {NationCode} from './types';

/** The nations with the numeric codes 0x01 to 0x39, in that order. */
const CONSECUTIVE_NATIONS = (
  'AT AL AD AM AZ BE BG BA BY CH CY CZ DE DK ES EE FR FI LI FO GB GE GR HU HR IT IE IS KZ ' +
  'LU LT LV MT MC MD MK NO NL PT PL RO SM RU SE SK SI TM TR UA VA YU ME RS UZ TJ KG IL'
).split(' ');

/** Nation codes by numeric code. 0x00 means that no nation is recorded. */
export const NATION_CODES: Readonly<Record<number, NationCode>> = {
  ...Object.fromEntries(CONSECUTIVE_NATIONS.map((nation, index) => [index + 1, nation])),
  0xfd: 'EC',
  0xfe: 'EUR',
  0xff: 'WLD',
};

/** The Spanish regions with the codes 0x01 to 0x13, in that order. */
const REGION_NAMES = [
  'Andalucía',
  'Aragón',
  'Asturias',
  'Cantabria',
  'Cataluña',
  'Castilla y León',
  'Castilla-La Mancha',
  'Valencia',
  'Extremadura',
  'Galicia',
  'Baleares',
  'Canarias',
  'La Rioja',
  'Madrid',
  'Murcia',
  'Navarra',
  'País Vasco',
  'Ceuta',
  'Melilla',
];

/** Null for 0x00 and for an unassigned `numericCode`. */
export function getNationCode(numericCode: number): NationCode | null {
  return NATION_CODES[numericCode] ?? null;
}

/** The Spanish name of a region; null if `regionCode` is null or unassigned. */
export function getRegionName(regionCode: number | null): string | null {
  return regionCode === null ? null : (REGION_NAMES[regionCode - 1] ?? null);
}
