import {screen} from '@testing-library/react-native';
import {
  getTimelineEntry,
  MORNING_SHIFT_CARD,
  openCalendar,
  openTuesday,
  pressDayCell,
} from '../support/calendar';
import type {ActivityEntry, CardOptions} from '../support/cardBuilder/types';
import {pressControl} from '../support/renderApp';
import {parseSeconds} from '../support/times';

function createCard(...activities: ActivityEntry[]): CardOptions {
  return {...MORNING_SHIFT_CARD, activities};
}

const TWO_DAY_CARD = createCard(['driving', 240], ['break', 1200], ['driving', 60]);

describe('the timeline', () => {
  it('marks a manual entry', async () => {
    await openTuesday(createCard(['work', 20, {manualEntry: true}], ['driving', 60]));

    expect(getTimelineEntry('Other work')).toHaveTextContent(/Manual entry.*card out/);
  });

  it('names the slot and the crew', async () => {
    await openTuesday(createCard(['availability', 90, {crew: true, coDriver: true}]));

    expect(getTimelineEntry('Availability')).toHaveTextContent(/Crew.*second driver slot/);
  });

  it.each([
    ['Ferry/train', ['break', 60, {ferry: true}]],
    ['OUT', ['driving', 60, {outOfScope: true}]],
  ] as const)('marks only the segment under a %s condition', async (mark, entry) => {
    await openTuesday(createCard(['work', 30], entry, ['work', 30]));

    expect(screen.getAllByText(mark)).toHaveLength(1);
    expect(getTimelineEntry(mark)).toHaveTextContent(/08:30 – 09:30/);
  });

  it('classifies a rest by its whole length across midnight', async () => {
    await openTuesday(createCard(['work', 780], ['break', 570], ['work', 60]));

    expect(getTimelineEntry(/21:00 – 24:00/)).toHaveTextContent(
      /Reduced daily rest3 h.*Whole rest: 9 h 30 min/,
    );
  });

  it('shows the driving past a limit on its segment', async () => {
    await openTuesday(createCard(['driving', 200], ['work', 10], ['driving', 100]));

    expect(getTimelineEntry('30 min over')).toHaveTextContent(/11:30 – 13:10/);
  });

  it('names the activity that was running at the data end', async () => {
    await openTuesday({...MORNING_SHIFT_CARD, runningActivity: 'driving'});

    expect(screen.getByText('The card data ends here: 13:15')).toBeOnTheScreen();
    expect(screen.getByText('Still running at the download: Driving')).toBeOnTheScreen();
  });

  it('renders only the first rows of 300 segments', async () => {
    const activities = Array.from({length: 300}, (_, index): ActivityEntry => [
      index % 2 === 0 ? 'work' : 'driving',
      1,
    ]);
    await openTuesday(createCard(...activities));

    expect(screen.getAllByTestId('timeline-entry').length).toBeLessThan(50);
  });
});

describe('vehicles, places and events', () => {
  it('lists a vehicle with its distance', async () => {
    const vehicleUse = {
      registration: 'AB-12-CD',
      lastUseSeconds: parseSeconds('2026-06-23T13:15Z'),
      odometerBeginKm: 1000,
      odometerEndKm: 1342,
    };
    await openTuesday({...MORNING_SHIFT_CARD, vehicleUses: [vehicleUse]});

    await pressControl('Vehicles and places', 'radio');

    expect(screen.getByText('AB-12-CD')).toBeOnTheScreen();
    expect(screen.getByText('342 km')).toBeOnTheScreen();
  });

  it('omits the previous UTC day’s record of the same vehicle', async () => {
    const vehicleUses = [22, 23].map(day => ({
      registration: 'AB-12-CD',
      firstUseSeconds: parseSeconds(`2026-06-${day}T00:00:00Z`),
      lastUseSeconds: parseSeconds(`2026-06-${day}T23:59:59Z`),
    }));
    await openTuesday({...TWO_DAY_CARD, vehicleUses}, {timeZone: 'Europe/Lisbon'});

    await pressControl('Vehicles and places', 'radio');

    expect(screen.getAllByText('AB-12-CD')).toHaveLength(1);
  });

  it('names the country and the Spanish region of a place', async () => {
    await openTuesday({
      ...MORNING_SHIFT_CARD,
      places: [{type: 'begin', country: 'ES', regionCode: 1, latitude: null, longitude: null}],
    });

    await pressControl('Vehicles and places', 'radio');

    expect(screen.getByText(/Spain · Andalucía/)).toBeOnTheScreen();
  });

  it('names the town near a position', async () => {
    await openTuesday({
      ...MORNING_SHIFT_CARD,
      places: [{type: 'position', country: null, latitude: 42.35, longitude: -3.7}],
    });

    await pressControl('Vehicles and places', 'radio');

    expect(await screen.findByText(/near Burgos/)).toBeOnTheScreen();
  });

  it('says that the files hold no place records before the oldest one', async () => {
    await openTuesday({
      ...TWO_DAY_CARD,
      places: [{timeSeconds: parseSeconds('2026-06-24T08:00Z')}],
    });

    await pressControl('Vehicles and places', 'radio');

    expect(screen.getByText(/hold no place records for this day/)).toBeOnTheScreen();
  });

  it('lists the events of the day', async () => {
    await openTuesday({...MORNING_SHIFT_CARD, events: [{kind: 'event', code: 0x05}]});

    await pressControl('Events', 'radio');

    expect(screen.getByText('Card inserted while driving')).toBeOnTheScreen();
  });
});

describe('moving between days', () => {
  it('opens the next day', async () => {
    await openTuesday(TWO_DAY_CARD);

    await pressControl('Next day');

    expect(screen.getByRole('heading', {name: 'Wednesday 24 June'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Driving: 1 h')).toBeOnTheScreen();
  });

  it('stops at the first day of the data', async () => {
    await openTuesday(TWO_DAY_CARD);

    expect(screen.getByRole('button', {name: 'Previous day'})).toBeDisabled();
  });

  it.each([
    ['Monday 1 June 2026', 'Before the imported data'],
    ['Tuesday 30 June 2026', 'After the last download'],
  ])('says why %s has no data', async (fullDate, title) => {
    await openCalendar(TWO_DAY_CARD);

    await pressDayCell(fullDate);

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  });
});

describe('the header actions', () => {
  it.each([
    ['Daily report', 'Daily report'],
    ['Route map', 'Route'],
  ])('opens the %s', async (actionName, screenTitle) => {
    await openTuesday(MORNING_SHIFT_CARD);

    await pressControl(actionName);

    expect(await screen.findByRole('heading', {name: screenTitle})).toBeOnTheScreen();
  });
});
