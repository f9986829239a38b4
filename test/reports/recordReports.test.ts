import type {VehicleUse} from '../../src/card/types';
import {parseSeconds} from '../support/times';
import {buildTestReport, repeatLawfulDay} from './reportFixtures';

const activities = repeatLawfulDay(4);

function createUse(
  day: number,
  odometerBeginKm: number,
  odometerEndKm: number,
): Partial<VehicleUse> {
  return {
    registration: 'AA-11-BB',
    firstUseSeconds: parseSeconds(`2026-06-${day}T06:00:00Z`),
    lastUseSeconds: parseSeconds(`2026-06-${day}T23:59:00Z`),
    odometerBeginKm,
    odometerEndKm,
  };
}

describe('vehicle use report', () => {
  const vehicleUses = [
    createUse(15, 1000, 1600),
    createUse(16, 1600, 900),
    createUse(17, 900, 1000),
  ];

  it('shows a dash for a negative distance', async () => {
    const {rows} = await buildTestReport('vehicles', {activities, vehicleUses});

    expect(rows.map(row => row.Distance)).toEqual(['600 km', '—', '100 km']);
  });

  it('totals the valid distances of each vehicle', async () => {
    const {overviewRows} = await buildTestReport('vehicles', {activities, vehicleUses});

    expect(overviewRows[0]).toMatchObject({Vehicle: 'AA-11-BB', Days: '3', Distance: '700 km'});
  });

  it('leaves out a use that started before the range', async () => {
    const range = {firstDate: '2026-06-17', lastDate: '2026-06-17'};
    const {rows} = await buildTestReport(
      'vehicles',
      {activities, vehicleUses},
      {range, timeZone: 'Europe/Madrid'},
    );

    expect(rows.map(row => row.Distance)).toEqual(['100 km']);
  });

  it('names the dates that the records cover when they are fewer than the range', async () => {
    const {notesText} = await buildTestReport('vehicles', {
      activities,
      vehicleUses: vehicleUses.slice(2),
    });

    expect(notesText).toContain('cover only part of these dates: 17 Jun – 19 Jun 2026');
  });

  it('has no coverage note when the records cover the range', async () => {
    const {report} = await buildTestReport('vehicles', {activities, vehicleUses});

    expect(report.notes.filter(note => note.tone === 'caution')).toEqual([]);
  });
});

describe('countries report', () => {
  it('lists the countries of places and border crossings', async () => {
    const {overviewRows} = await buildTestReport('countries', {
      places: [
        {type: 'begin', country: 'PT'},
        {
          type: 'border',
          countryLeft: 'ES',
          country: 'FR',
          timeSeconds: parseSeconds('2026-06-15T12:00:00Z'),
        },
      ],
    });

    expect(overviewRows.map(row => [row.Country, row['Times entered']])).toEqual([
      ['Portugal', '0'],
      ['Spain', '0'],
      ['France', '1'],
    ]);
  });

  it('says that a first-generation card records no crossings', async () => {
    const {notesText} = await buildTestReport('countries', {format: 'gen1'});

    expect(notesText).toContain('does not record border crossings');
  });

  it('says when no place record covers the range', async () => {
    const {notesText} = await buildTestReport('countries', {places: []});

    expect(notesText).toContain('hold no place records for these dates');
  });
});

describe('event list', () => {
  it('describes events and faults in time order', async () => {
    const {rows} = await buildTestReport('events', {
      events: [
        {kind: 'fault', code: 0x35, beginSeconds: parseSeconds('2026-06-15T07:00:00Z')},
        {kind: 'event', code: 0x08, beginSeconds: parseSeconds('2026-06-15T09:00:00Z')},
      ],
    });

    expect(rows).toMatchObject([
      {Kind: 'Fault', Description: 'Sensor fault'},
      {Kind: 'Event', Description: 'Power supply interrupted'},
    ]);
  });
});
