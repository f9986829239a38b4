import {getEventCodeKey} from '../../src/card/eventCodes';
import {getNationCode, getRegionName} from '../../src/card/nations';

test.each([
  [0x00, null],
  [0x01, 'AT'],
  [0x0d, 'DE'],
  [0x15, 'GB'],
  [0x27, 'PT'],
  [0x34, 'ME'],
  [0x39, 'IL'],
  [0x3a, null],
  [0xfd, 'EC'],
  [0xfe, 'EUR'],
  [0xff, 'WLD'],
])('nation %i is %s', (numericCode, expected) => {
  expect(getNationCode(numericCode)).toBe(expected);
});

test.each([
  [0x00, null],
  [0x01, 'Andalucía'],
  [0x11, 'País Vasco'],
  [0x13, 'Melilla'],
  [0x14, null],
  [null, null],
])('region %s is %s', (regionCode, expected) => {
  expect(getRegionName(regionCode)).toBe(expected);
});

test.each([
  [0x00, '00'],
  [0x1c, '1C'],
  [0x1d, 'reserved'],
  [0x40, '40'],
  [0x7f, 'reserved'],
  [0x80, 'manufacturer'],
])('event code %i has the key %s', (code, expected) => {
  expect(getEventCodeKey(code)).toBe(expected);
});
