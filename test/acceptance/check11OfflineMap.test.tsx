import {screen} from '@testing-library/react-native';
import {createTripPhone, openRouteMap} from '../support/routeMap';

describe('acceptance check 11: offline map', () => {
  beforeEach(async () => {
    await openRouteMap(await createTripPhone({}, false));
  });

  it('shows a pin with country codes for each crossing', () => {
    for (const codes of ['PT › ES', 'ES › FR']) {
      expect(screen.getByRole('button', {name: `Border crossing ${codes}`})).toBeOnTheScreen();
      expect(screen.getByText(codes, {includeHiddenElements: true})).toBeOnTheScreen();
    }
  });

  it('lists the places and crossings with time, country and odometer', () => {
    expect(screen.getByRole('button', {name: /Start · near Porto/})).toHaveTextContent(
      /06:00.*Portugal/,
    );
    expect(screen.getByRole('button', {name: /Portugal › Spain/})).toHaveTextContent(
      /08:30.*Odometer: 412,310\skm/,
    );
  });

  it('says that the phone is offline and mounts no tile map', () => {
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-map')).toBeNull();
  });
});
