import {panViewport, revealPeriod, zoomViewport} from '../../src/screens/DayDetail/viewport';

const DAY = {startTime: 0, endTime: 1440};
const MORNING = {startTime: 360, endTime: 480};

describe('the viewport of the day graph', () => {
  it('keeps the time under the fingers in position while zooming', () => {
    expect(zoomViewport(DAY, 2, 0.25, DAY)).toEqual({startTime: 180, endTime: 900});
  });

  it('zooms out no further than the day', () => {
    expect(zoomViewport(MORNING, 0.01, 0.5, DAY)).toEqual(DAY);
  });

  it('zooms in no further than 20 minutes', () => {
    expect(zoomViewport(MORNING, 100, 0.5, DAY)).toEqual({startTime: 410, endTime: 430});
  });

  it('stops panning at the end of the day', () => {
    expect(panViewport(MORNING, 20, DAY)).toEqual({startTime: 1320, endTime: 1440});
  });

  it('moves to a selection outside it', () => {
    const selection = {startTime: 600, endTime: 620};

    expect(revealPeriod(MORNING, selection, DAY)).toEqual({startTime: 550, endTime: 670});
  });

  it('stays in position for a visible selection', () => {
    expect(revealPeriod(MORNING, {startTime: 470, endTime: 620}, DAY)).toBe(MORNING);
  });
});
