import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/fakeServices';
import {launchApp, pressControl} from '../support/renderApp';

describe('Welcome screen', () => {
  it('changes the language before the disclaimer is accepted', async () => {
    await launchApp(await createFakeServices());

    await pressControl('Language: English');
    await pressControl('Deutsch', 'radio');

    expect(await screen.findByText('Deutsch')).toBeOnTheScreen();
    expect(screen.queryByText('Polski')).toBeNull();
  });
});
