import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {buildShiftCard, SIX_HOUR_SHIFT} from '../support/shiftCards';

describe('acceptance check 8: compliance panel', () => {
  it.each([
    ['just after the download', '2026-06-25T12:50:00Z'],
    ['months after the download', '2026-10-01T12:00:00Z'],
  ])('shows 1 h 30 min of driving left before the next break %s', async (_name, now) => {
    await renderApp({cards: [buildShiftCard(SIX_HOUR_SHIFT)], now});

    expect(await screen.findByLabelText('Before break: 1 h 30 min')).toHaveTextContent(
      /1 h 30 min/,
    );
  });
});
