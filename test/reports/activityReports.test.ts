import {summarizeDays, sumTotals} from '../../src/timeline/totals';
import {buildTestReport, repeatLawfulDay} from './reportFixtures';

describe('daily report', () => {
  it('lists the timeline in local time', async () => {
    const {rows} = await buildTestReport('daily', {}, {timeZone: 'Europe/Lisbon'});

    expect(rows.find(row => row.Activity === 'Driving')).toMatchObject({
      Time: '07:15 – 11:15',
      Slot: 'Driver',
      Duration: '4h00',
    });
  });

  it('marks a manual entry', async () => {
    const {rows} = await buildTestReport('daily', {
      activities: [['work', 30, {manualEntry: true}]],
    });

    expect(rows.at(-1)).toMatchObject({Activity: 'Other work', Details: 'Manual entry'});
  });

  it('has no section for a date outside the data, and says where the data ends', async () => {
    const {report, notesText} = await buildTestReport('daily', {});

    expect(report.sections.map(section => section.day?.date)).toEqual(['2026-06-15', '2026-06-16']);
    expect(notesText).toContain('Data up to: 16 Jun 2026, 06:00');
  });

  it('lists a warning under its day', async () => {
    const {report} = await buildTestReport('daily', {activities: [['driving', 300]]});

    expect(report.sections[0].notes).toEqual([
      {tone: 'error', text: expect.stringContaining('Driving without a break')},
    ]);
  });
});

describe('weekly summary', () => {
  const card = {startTime: '2026-06-18T06:00:00Z', activities: repeatLawfulDay(6)};

  it('totals each week and the range', async () => {
    const {overviewRows} = await buildTestReport('weekly', card);

    expect(overviewRows).toMatchObject([
      {Week: '25', Driving: '32h00'},
      {Week: '26', Driving: '16h00'},
      {Week: 'Total', Driving: '48h00'},
    ]);
  });

  it('states the whole legal week when the range holds only a part of it', async () => {
    const range = {firstDate: '2026-06-23', lastDate: '2026-06-23'};
    const {notesText} = await buildTestReport('weekly', card, {range});

    expect(notesText).toContain('16 h of 56 h. With the week before: 48 h of 90 h');
  });
});

describe('timesheet', () => {
  it('lists a shift across midnight once, under the date of its start', async () => {
    const {rows} = await buildTestReport('timesheet', {startTime: '2026-06-15T20:00:00Z'});

    expect(rows).toMatchObject([
      {
        Date: 'Mon 15 Jun',
        'Start and end': '20:00 – 05:00 (+1)',
        'Working time': '8h15',
        Breaks: '0h45',
      },
    ]);
  });

  it('counts the working time from 22:00 to 06:00 local time as night hours', async () => {
    const card = {startTime: '2026-06-15T19:00:00Z'};
    const {rows, notesText} = await buildTestReport('timesheet', card, {timeZone: 'Europe/Berlin'});

    expect(rows[0]['Night hours']).toBe('7h15');
    expect(notesText).toContain('from 22:00 to 06:00');
  });

  it('counts nine night hours in the night that the clock goes back', async () => {
    const {rows} = await buildTestReport(
      'timesheet',
      {startTime: '2025-10-25T19:00:00Z', activities: [['work', 720]]},
      {timeZone: 'Europe/Berlin', range: {firstDate: '2025-10-25', lastDate: '2025-10-26'}},
    );

    expect(rows[0]['Night hours']).toBe('9h00');
  });

  it('splits a shift at the end of the week', async () => {
    const {rows} = await buildTestReport('timesheet', {startTime: '2026-06-21T20:00:00Z'});

    expect(rows).toMatchObject([
      {'Start and end': '20:00 – 24:00', Notes: 'This shift goes on after midnight.'},
      {'Start and end': '00:00 – 05:00', Notes: 'This shift began the day before.'},
    ]);
  });

  it('counts unknown time inside a shift, but not between shifts', async () => {
    const {rows} = await buildTestReport('timesheet', {
      activities: [
        ['driving', 60],
        ['unknown', 90],
        ['driving', 60],
        ['unknown', 720],
        ['work', 30],
      ],
    });

    expect(rows.map(row => row.Unknown)).toEqual(['1h30', '0h00']);
  });

  it('has the calendar’s totals for a range that cuts a shift at each end', async () => {
    const range = {firstDate: '2026-06-19', lastDate: '2026-06-23'};
    const card = {startTime: '2026-06-18T20:00:00Z', activities: repeatLawfulDay(7)};
    const {report, source} = await buildTestReport('timesheet', card, {range});

    const {minutes, distanceKm} = sumTotals(summarizeDays(source.history, range, 'UTC'));
    expect(
      Object.fromEntries(report.figures.map(({label, cell}) => [label, cell.value])),
    ).toMatchObject({
      Driving: minutes.driving,
      'Other work': minutes.work,
      Distance: distanceKm,
    });
  });

  it('gives a shift the country that was entered just before it', async () => {
    const {rows} = await buildTestReport('timesheet', {
      places: [{type: 'begin', country: 'FR', timeSeconds: Date.parse('2026-06-15T05:58Z') / 1000}],
    });

    expect(rows[0].Countries).toBe('FR');
  });
});

describe('warnings report', () => {
  it('states the period, value, limit, seriousness and article', async () => {
    const {rows} = await buildTestReport('warnings', {activities: [['driving', 330]]});

    expect(rows).toMatchObject([
      {
        Rule: 'Driving without a break',
        Start: '15 Jun 2026, 06:00',
        End: '15 Jun 2026, 11:30',
        Actual: '5h30',
        Limit: '4h30',
        Seriousness: 'Serious',
        Article: '7',
      },
    ]);
  });

  it('says so when there are none', async () => {
    const {notesText} = await buildTestReport('warnings', {});

    expect(notesText).toContain('No possible infringements were found');
  });
});

describe('rest periods report', () => {
  it('classifies each daily rest', async () => {
    const {rows} = await buildTestReport('rests', {
      activities: [
        ['work', 480],
        ['break', 660],
        ['work', 480],
        ['break', 540],
        ['work', 480],
      ],
    });

    expect(rows).toMatchObject([
      {Kind: 'Regular daily rest', Duration: '11h00'},
      {Kind: 'Reduced daily rest', Duration: '9h00'},
    ]);
  });

  it('lists the compensation that a reduced weekly rest owes', async () => {
    const {overviewRows} = await buildTestReport('rests', {
      startTime: '2026-06-01T00:00:00Z',
      activities: [['break', 2880], ...repeatLawfulDay(5), ['break', 900], ...repeatLawfulDay(5)],
    });

    expect(overviewRows).toMatchObject([{Owed: '15h00'}]);
  });
});
