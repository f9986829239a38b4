import {FILE_ID} from '../../src/card/blocks';
import type {CardEvent, Place, VehicleUse} from '../../src/card/types';
import {FIRST_SECONDS, listIndexes, parseBuiltCard, parseEditedCard} from './fixtures';

describe('vehicle uses', () => {
  const use: VehicleUse = {
    firstUseSeconds: FIRST_SECONDS,
    lastUseSeconds: FIRST_SECONDS + 3600,
    odometerBeginKm: 1_446_700,
    odometerEndKm: 1_446_768,
    registration: 'СА 1234 ВХ',
    registrationNation: 'BG',
    vin: 'YV2RT40A5RB000471',
    occurrenceIndex: 0,
  };
  const openUse = {...use, lastUseSeconds: null, odometerEndKm: null};

  test('a smart card gives one record, with the VIN', () => {
    expect(parseBuiltCard({vehicleUses: [use]}).vehicleUses).toEqual([use]);
  });

  test('the first generation has no VIN', () => {
    const {vehicleUses} = parseBuiltCard({format: 'gen1', vehicleUses: [use]});
    expect(vehicleUses).toEqual([{...use, vin: null}]);
  });

  test('an open record has no last use and no end odometer', () => {
    expect(parseBuiltCard({vehicleUses: [openUse]}).vehicleUses).toEqual([openUse]);
  });

  test('a record that only the first generation closed is closed', () => {
    const card = parseBuiltCard({vehicleUses: [use], generation2: {vehicleUses: [openUse]}});
    expect(card.vehicleUses).toEqual([use]);
  });

  test('each record has its own registration', () => {
    const registrations = ['AA-1', 'AA-1', 'AA-2', 'AA-1'];
    const card = parseBuiltCard({vehicleUses: registrations.map(registration => ({registration}))});
    expect(card.vehicleUses.map(({registration}) => registration)).toEqual(registrations);
  });

  test('records with one time keep their write order across the end of the file', () => {
    const vehicleUses = listIndexes(230).map(odometerBeginKm => ({odometerBeginKm}));
    const card = parseBuiltCard({vehicleUses});
    expect(
      card.vehicleUses.map(record => [record.odometerBeginKm, record.occurrenceIndex]),
    ).toEqual(listIndexes(200).map(index => [index + 30, index]));
  });
});

describe('places', () => {
  const position: Place = {
    timeSeconds: FIRST_SECONDS,
    type: 'position',
    country: null,
    countryLeft: null,
    regionCode: null,
    latitude: 41.5,
    longitude: -8.25,
    odometerKm: 184_230,
    occurrenceIndex: 0,
  };

  function parseCoordinates(bytes: number[]) {
    const edit = {fileId: FILE_ID.gnssPlaces, appendix: 2, offset: 11, bytes};
    const [{latitude, longitude}] = parseEditedCard({places: [position]}, edit).places;
    return [latitude, longitude];
  }

  test.each<Partial<Place>>([
    {type: 'begin', country: 'ES', regionCode: 5},
    {type: 'end', country: 'PT'},
    {type: 'position'},
    {type: 'border', country: 'WLD', countryLeft: 'FR'},
    {type: 'border', latitude: null, longitude: null, odometerKm: null},
    {type: 'load'},
    {type: 'unload'},
    {type: 'loadUnload'},
  ])('reads %j', fields => {
    const place = {...position, ...fields};
    expect(parseBuiltCard({places: [place]}).places).toEqual([place]);
  });

  test('the first generation has no coordinates', () => {
    const {places} = parseBuiltCard({format: 'gen1', places: [{...position, type: 'end'}]});
    expect(places).toMatchObject([{type: 'end', latitude: null, odometerKm: 184_230}]);
  });

  test('an odd entry type is an end', () => {
    const edit = {fileId: FILE_ID.places, offset: 5, bytes: [3]};
    expect(parseEditedCard({format: 'gen1', places: [{}]}, edit).places[0].type).toBe('end');
  });

  test.each([
    ['degrees and minutes', [0x00, 0xc1, 0x84, 0xff, 0x3e, 0x7c], [49.9, -49.9]],
    ['60.0 minutes', [0x00, 0xc1, 0xc0, 0x00, 0x00, 0x00], [50, 0]],
    ['an unknown latitude', [0x7f, 0xff, 0xff, 0x00, 0xc1, 0x84], [null, null]],
    ['a latitude above 90', [0x01, 0x63, 0x78, 0x00, 0xc1, 0x84], [null, null]],
    ['a longitude above 180', [0x00, 0xc1, 0x84, 0x02, 0xc3, 0x08], [null, null]],
    ['zeros', [0, 0, 0, 0, 0, 0], [null, null]],
  ])('coordinates with %s', (_, bytes, expected) => {
    expect(parseCoordinates(bytes)).toEqual(expected);
  });

  test('places of all files are sorted by time', () => {
    const {places} = parseBuiltCard({
      places: [
        {type: 'end', timeSeconds: FIRST_SECONDS + 2},
        {type: 'begin', timeSeconds: FIRST_SECONDS},
        {type: 'border', timeSeconds: FIRST_SECONDS + 1},
      ],
    });
    expect(places.map(place => place.type)).toEqual(['begin', 'border', 'end']);
  });

  test('a key that one application repeats is kept as often', () => {
    const card = parseBuiltCard({generation1: {places: [{}, {}]}, generation2: {places: [{}]}});
    expect(card.places.map(place => place.occurrenceIndex).sort()).toEqual([0, 1]);
  });
});

describe('events and faults', () => {
  const event: CardEvent = {
    kind: 'event',
    code: 0,
    beginSeconds: FIRST_SECONDS,
    endSeconds: FIRST_SECONDS + 90,
    vehicleRegistration: 'BC-47-TL',
    occurrenceIndex: 0,
  };

  test.each<Partial<CardEvent>>([
    {code: 0},
    {kind: 'fault', code: 0x35},
    {code: 3, endSeconds: FIRST_SECONDS - 240},
    {endSeconds: null, vehicleRegistration: null},
  ])('reads %j', fields => {
    const record = {...event, ...fields};
    expect(parseBuiltCard({events: [record]}).events).toEqual([record]);
  });

  test('each application adds the events that the other lacks', () => {
    const card = parseBuiltCard({
      generation1: {events: [{code: 1}, {code: 2}]},
      generation2: {events: [{code: 2}, {code: 3}]},
    });
    expect(card.events.map(({code}) => code)).toEqual([1, 2, 3]);
  });

  test('absurd times affect neither the days nor the damage', () => {
    const card = parseBuiltCard({
      events: [{beginSeconds: 0xfffffffe}, {beginSeconds: 1}, {beginSeconds: 0xffffffff}],
      vehicleUses: [{firstUseSeconds: 0xfffffffe}],
    });
    expect(card.events.map(({beginSeconds}) => beginSeconds)).toEqual([1, 0xfffffffe]);
    expect(card).toMatchObject({days: parseBuiltCard({}).days, damage: null});
  });
});

describe('specific conditions', () => {
  const activities = [
    ['driving', 10, {outOfScope: true}],
    ['break', 600, {ferry: true}],
  ] as const;

  test.each([
    ['gen1', ['outOfScopeBegin', 'ferryInstant', 'outOfScopeEnd']],
    ['gen2v1', ['outOfScopeBegin', 'ferryBegin', 'outOfScopeEnd', 'ferryEnd']],
  ] as const)('%s gives %j', (format, expected) => {
    const {conditions} = parseBuiltCard({format, activities});
    expect(conditions.map(({type}) => type)).toEqual(expected);
  });

  test('a reserved code is skipped', () => {
    const edit = {fileId: FILE_ID.specificConditions, offset: 4, bytes: [9]};
    expect(parseEditedCard({format: 'gen1', conditions: [{}]}, edit).conditions).toEqual([]);
  });
});
