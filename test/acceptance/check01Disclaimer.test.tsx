import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/fakeServices';
import {launchApp, pressControl} from '../support/renderApp';

describe('acceptance check 1: disclaimer on first launch', () => {
  it('shows the disclaimer on a fresh install', async () => {
    await launchApp(await createFakeServices());

    expect(await screen.findByText(/does not replace official equipment/)).toBeOnTheScreen();
  });

  it('shows the empty home with an Import button once the disclaimer is accepted', async () => {
    await launchApp(await createFakeServices());

    await pressControl('I understand');

    expect(await screen.findByText('No card data yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import DDD file'})).toBeOnTheScreen();
  });

  it('does not ask again after a restart', async () => {
    const phone = await launchApp(await createFakeServices());
    await pressControl('I understand');

    screen.unmount();
    await launchApp(phone);

    expect(await screen.findByText('No card data yet')).toBeOnTheScreen();
  });
});
