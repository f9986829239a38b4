import {screen} from '@testing-library/react-native';
import german from '../../src/i18n/languages/de.json';
import romanian from '../../src/i18n/languages/ro.json';
import {createFakeServices} from '../support/fakeServices';
import {launchApp, pressControl} from '../support/renderApp';

describe('Welcome screen', () => {
  it('starts in the device language', async () => {
    await launchApp(await createFakeServices({languageTags: ['ro-RO']}));

    expect(await screen.findByText(romanian.welcome.accept)).toBeOnTheScreen();
  });

  it('changes the language before the disclaimer is accepted', async () => {
    await launchApp(await createFakeServices());

    await pressControl('Language: English');
    await pressControl('Deutsch', 'radio');

    expect(await screen.findByText(german.welcome.accept)).toBeOnTheScreen();
  });
});
