import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {PLOT_LEFT, PLOT_RIGHT_MARGIN} from '../../src/screens/DayDetail/graphGeometry';
import {
  getTimelineEntry,
  MORNING_SHIFT_CARD,
  openCalendar,
  openTuesday,
  pressDayCell,
} from '../support/calendar';
import {flushUpdates, pressControl} from '../support/renderApp';

const PLOT_WIDTH = 288;

async function tapGraph(widthFraction: number) {
  const layout = {width: PLOT_LEFT + PLOT_WIDTH + PLOT_RIGHT_MARGIN};
  fireEvent(screen.getByRole('img', {name: /^Graph/}), 'layout', {nativeEvent: {layout}});
  await flushUpdates();
  const point = {state: State.ACTIVE, x: PLOT_LEFT + widthFraction * PLOT_WIDTH, y: 0};
  act(() => fireGestureHandler(getByGestureTestId('graph-tap'), [point]));
}

function getReadout() {
  return screen.getByTestId('graph-readout');
}

function listAxisLabels() {
  return screen.root
    .findAll(node => String(node.type) === 'RNSVGTSpan')
    .map(node => node.props.content);
}

describe('the day graph', () => {
  it('reads out the tapped segment', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    await tapGraph(10 / 24);

    expect(getReadout()).toHaveTextContent('Driving08:00 – 12:304 h 30 min');
  });

  it('selects the tapped segment in the timeline', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    await tapGraph(10 / 24);

    expect(getTimelineEntry('Driving')).toBeSelected();
  });

  it('reads out the segment that is pressed in the timeline', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    await pressControl(/12:30 – 13:15/);

    expect(getReadout()).toHaveTextContent('Break12:30 – 13:1545 min');
  });

  it('steps through the segments with buttons', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    await pressControl('Next activity');
    await pressControl('Next activity');

    expect(getReadout()).toHaveTextContent(/^Driving/);
  });

  it('zooms until a tap beside the centre of a one-minute segment selects it', async () => {
    await openTuesday({
      ...MORNING_SHIFT_CARD,
      activities: [
        ['driving', 240],
        ['work', 1],
        ['driving', 20],
      ],
    });

    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await pressControl('Zoom in');
    }
    await tapGraph(0.54);

    expect(getReadout()).toHaveTextContent('Other work12:00 – 12:011 min');
  });

  it('marks the period of a warning', async () => {
    await openTuesday({...MORNING_SHIFT_CARD, activities: [['driving', 300]]});

    expect(
      screen.getByTestId('graph-warning-period', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('labels the axis in the 12-hour clock', async () => {
    await openTuesday(MORNING_SHIFT_CARD, {settings: {uses24HourClock: false}});

    expect(listAxisLabels()).toEqual(expect.arrayContaining(['6\u00a0am', '12\u00a0pm']));
  });

  it('says that a day has 25 hours', async () => {
    await openCalendar(
      {...MORNING_SHIFT_CARD, startTime: '2025-10-26T08:00Z'},
      {timeZone: 'Europe/Lisbon'},
    );

    await pressDayCell('Sunday 26 October 2025');

    expect(screen.getByText('The clocks changed: this day has 25 h.')).toBeOnTheScreen();
  });
});
