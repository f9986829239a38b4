import {screen} from '@testing-library/react-native';
import {MORNING_SHIFT_CARD, openTuesday} from '../support/calendar';

describe('acceptance check 5: day detail totals', () => {
  it('totals 4 h 30 min of driving and 45 min of break', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    expect(screen.getByLabelText('Driving: 4 h 30 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Breaks: 45 min')).toBeOnTheScreen();
  });

  it('shows the same figures in the graph', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    expect(
      screen.getByRole('img', {name: /^Graph of the day. Driving: 4 h 30 min.*Breaks: 45 min/}),
    ).toBeOnTheScreen();
  });
});
