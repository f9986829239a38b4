import {act, screen} from '@testing-library/react-native';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {createIncomingFile} from '../support/incomingFile';
import {openTab, pressControl, renderApp} from '../support/renderApp';

describe('an open sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderApp();
    await openTab('Settings');

    await pressControl(/Appearance/);

    expect(screen.queryByText('Distance unit')).toBeNull();
  });

  it('does not cover the import of a file that arrives from another app', async () => {
    const {device} = await renderApp();
    await openTab('Settings');
    await pressControl(/Appearance/);

    act(() => device.openWithApp([createIncomingFile('card.ddd', buildCardFile())]));

    expect(await screen.findByText('Card imported')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: 'Dark'})).toBeNull();
  });
});
