import {getTimelineEntry, MORNING_SHIFT_CARD, openTuesday} from '../support/calendar';

describe('acceptance check 6: daylight saving time', () => {
  it('shows driving from 08:00 UTC at 09:00 in Lisbon in summer', async () => {
    await openTuesday(MORNING_SHIFT_CARD, {timeZone: 'Europe/Lisbon'});

    expect(getTimelineEntry('Driving')).toHaveTextContent(/09:00 – 13:30/);
  });
});
