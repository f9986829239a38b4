import {screen} from '@testing-library/react-native';
import {MORNING_SHIFT_CARD, openTuesday} from '../support/calendar';

describe('acceptance check 7: break warning', () => {
  it('lists a break warning for 5 h of continuous driving', async () => {
    await openTuesday({...MORNING_SHIFT_CARD, activities: [['driving', 300]]});

    expect(screen.getByRole('button', {name: /Break taken 30 min late/})).toBeOnTheScreen();
  });

  it('lists none for 4 h 30 min', async () => {
    await openTuesday(MORNING_SHIFT_CARD);

    expect(screen.getByLabelText('Driving: 4 h 30 min')).toBeOnTheScreen();
    expect(screen.queryByText(/Break taken/)).not.toBeOnTheScreen();
  });
});
